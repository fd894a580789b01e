.overview {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(min-content, max(19rem, 28%));
  gap: var(--space-lg);
}
