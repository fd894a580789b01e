.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--target-button);
  height: var(--target-button);
  border-radius: 50%;
  font: var(--type-card-title);
}
