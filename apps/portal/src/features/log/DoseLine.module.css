.chart {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  place-items: center;
  height: 10rem;
  font: var(--type-fine);
}

.chart * {
  outline: 0;
}

.tooltip {
  padding: var(--space-sm) var(--space-md);
  border: 1px solid var(--hairline);
  border-radius: var(--radius-chip);
  background: var(--card);
  box-shadow: 0 4px 12px var(--shadow);
}
