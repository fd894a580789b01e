.chips {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}

.chip {
  min-width: var(--target-least);
  min-height: var(--target-least);
  padding: 0 var(--space-md);
  border: 1px solid var(--outline);
  border-radius: var(--radius-chip);
  background: var(--card);
  font-weight: 500;
}

.chip:hover {
  background: var(--tint);
}

.chip[aria-pressed='true'] {
  border-color: var(--action);
  background: var(--tint);
  box-shadow: inset 0 0 0 1px var(--action);
  font-weight: 600;
}
