.empty {
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  padding: 3.5rem var(--space-xl);
  border: 1px solid var(--hairline);
  border-radius: var(--radius-card);
  background: var(--card);
  text-align: center;
}

.title {
  margin-top: var(--space-xs);
  font: var(--type-card-title);
}

.message {
  max-width: 27rem;
  margin-bottom: var(--space-sm);
  color: var(--quiet);
}
