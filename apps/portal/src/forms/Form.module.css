.form {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
}
