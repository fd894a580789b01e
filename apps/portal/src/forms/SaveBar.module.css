.bar {
  position: sticky;
  bottom: var(--space-lg);
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  padding: var(--space-md);
  border: 1px solid var(--tint-edge);
  border-radius: var(--radius-card);
  background: var(--card);
  box-shadow: 0 6px 24px var(--shadow);
}

.status {
  flex: 1;
  padding-left: var(--space-sm);
  color: var(--quiet);
}

.invalid {
  color: var(--warning);
}
