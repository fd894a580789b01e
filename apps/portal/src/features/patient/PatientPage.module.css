.avatar {
  display: grid;
  place-items: center;
  width: var(--target-least);
  height: var(--target-least);
  border-radius: 50%;
  background: var(--action);
  color: var(--on-action);
  font: var(--type-strong);
}
