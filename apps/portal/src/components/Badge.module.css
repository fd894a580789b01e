.badge {
  display: inline-flex;
  padding: var(--space-xs) var(--space-sm);
  border-radius: var(--radius-badge);
  font: var(--type-fine);
  font-weight: 600;
}
