.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--target-least);
}

.titles {
  display: flex;
  flex: 1 1 14rem;
  flex-direction: column;
  gap: 2px;
  min-width: 0;
}

.title {
  font: var(--type-page-title);
  letter-spacing: -0.015em;
}

.back {
  display: grid;
  place-items: center;
  width: var(--target-least);
  height: var(--target-least);
  border-radius: 50%;
  background: var(--tint);
  color: var(--text);
  font-size: 1.25rem;
}

.back:hover {
  background: var(--tint-edge);
}
