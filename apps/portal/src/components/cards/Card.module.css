.card {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  min-width: 0;
  padding: var(--space-gutter);
  border: 1px solid var(--hairline);
  border-radius: var(--radius-card);
  background: var(--card);
}

.header {
  display: flex;
  align-items: center;
  gap: var(--space-lg);
}

.header > :first-child {
  flex: 1;
}

.title {
  font: var(--type-card-title);
}
