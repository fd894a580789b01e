.brand {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-width: 0;
  overflow-wrap: anywhere;
}

.name {
  font: var(--type-card-title);
}
