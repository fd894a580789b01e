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
  justify-content: space-between;
  gap: var(--space-lg);
}

.title {
  font: var(--type-card-title);
}
