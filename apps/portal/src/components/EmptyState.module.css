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

.icon {
  box-sizing: content-box;
  margin-bottom: var(--space-xs);
  padding: var(--space-lg);
  border-radius: 50%;
  background: var(--tint);
  color: var(--action);
  font-size: 1.75rem;
  overflow: visible;
}

.title {
  font: var(--type-card-title);
}

.message {
  max-width: 27rem;
  margin-bottom: var(--space-sm);
  color: var(--quiet);
}
