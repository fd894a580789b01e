.chart {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  place-items: center;
  height: 11rem;
  font: var(--type-fine);
}

.chart * {
  outline: 0;
}

.legend {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs) var(--space-lg);
  color: var(--quiet);
  font: var(--type-hint);
}

.legend span {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
}

.tooltip {
  padding: var(--space-sm) var(--space-md);
  border: 1px solid var(--hairline);
  border-radius: var(--radius-inner);
  background: var(--card);
  box-shadow: 0 4px 12px var(--shadow);
}
