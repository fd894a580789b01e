.alerts {
  padding-inline: var(--space-gutter);
  border: 1px solid var(--hairline);
  border-radius: var(--radius-card);
  background: var(--card);
}

.alert {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: var(--space-md);
  min-height: 3.75rem;
  padding-block: var(--space-sm);
}

.alert + .alert {
  border-top: 1px solid var(--hairline);
}

.alert p {
  min-width: 0;
  white-space: pre-line;
}
