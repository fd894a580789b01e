.hero {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  padding: var(--space-gutter);
  border-radius: var(--radius-hero);
}

.amount {
  color: var(--text);
  font: var(--type-title);
  font-weight: 600;
  white-space: nowrap;
}

.number {
  font: var(--type-display);
}

.landscape {
  display: grid;
  overflow: hidden;
  border-radius: var(--radius-hero);
  background: var(--tint);
}

/* Percentages are of the width, as the drawing is, so the text clears the sprout and the slope. */
.sky {
  margin-bottom: -16%;
  padding: var(--space-xl) 30% 0 var(--space-xl);
}
