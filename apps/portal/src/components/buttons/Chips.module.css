.chips {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}

.chip {
  min-width: var(--target-least);
  min-height: var(--target-least);
  padding: 0 var(--space-lg);
  border: 1px solid var(--outline);
  border-radius: var(--radius-pill);
  background: var(--card);
  font-weight: 500;
}

.chip:hover {
  background: var(--tint);
}

.chip[aria-pressed='true'] {
  border-color: var(--action);
  background: var(--action);
  color: var(--on-action);
}

.count {
  margin-left: var(--space-xs);
  font-weight: 700;
}

@media (width < 1280px) {
  .chip {
    padding: 0 var(--space-md);
    font-size: 0.875rem;
  }
}
