.comparison {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto minmax(0, 1fr);
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-lg);
  border: 1px solid var(--tint-edge);
  border-radius: var(--radius-card);
  background: var(--tint);
  text-align: center;
}

.amount {
  font: var(--type-page-title);
}
