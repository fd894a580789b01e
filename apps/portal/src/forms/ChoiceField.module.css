.options {
  display: grid;
  grid-auto-flow: column;
  gap: var(--space-sm);
}

.option {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--target-least);
  padding-inline: var(--space-md);
  border: 1px solid var(--outline);
  border-radius: var(--radius-control);
  font-weight: 500;
  cursor: pointer;
}

.options[aria-invalid='true'] .option {
  border-color: var(--warning);
}

.option:hover,
.option:has(:checked) {
  background: var(--tint);
}

.option:has(:checked) {
  border-color: var(--action);
  font-weight: 600;
}

.option:has(:focus-visible) {
  outline: 2px solid var(--action);
}

.option input {
  width: 1.125rem;
  height: 1.125rem;
  outline: 0;
  accent-color: var(--action);
}
