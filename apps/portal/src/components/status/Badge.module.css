.badge {
  display: inline-flex;
  padding: var(--space-xs) 0.625rem;
  border-radius: var(--radius-card);
  font: var(--type-fine);
  font-weight: 600;
  text-wrap: balance;
}
