.notice {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-card);
}

.notice > svg {
  font-size: 1.25rem;
}

.words {
  flex: 1;
  min-width: 0;
}

.title + .message {
  color: var(--text);
}

.title {
  font-weight: 600;
}
