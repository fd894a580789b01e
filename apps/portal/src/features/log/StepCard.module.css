.card {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  padding: var(--space-gutter);
  border: 1px solid var(--tint-edge);
  border-radius: var(--radius-card);
  background: var(--tint);
}

.amount {
  font: var(--type-card-title);
  white-space: nowrap;
}

.figure {
  font: var(--type-figure);
  letter-spacing: -0.02em;
}

.ring circle {
  fill: none;
  stroke-width: 9;
}

.ring text {
  text-anchor: middle;
}

.step {
  fill: var(--text);
  font: var(--type-strong);
}

.total {
  fill: var(--quiet);
  font: var(--type-fine);
}
