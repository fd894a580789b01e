.page {
  display: grid;
  place-content: center;
  min-height: 100dvh;
  padding: var(--space-xl);
  background: var(--page);
}

.card {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(20rem, 100%), 1fr));
  width: min(56rem, 100vw - 3rem);
  padding: var(--space-sm);
  border: 1px solid var(--hairline);
  border-radius: calc(var(--radius-hero) + var(--space-sm));
  background: var(--card);
}

/* The hills stay on the ground, however tall the form beside them is. */
.card > :first-child {
  align-content: space-between;
}

.name {
  font: var(--type-display);
  letter-spacing: -0.02em;
}

.form {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: var(--space-gutter);
  padding: var(--space-xxl);
}

.title {
  font: var(--type-page-title);
  letter-spacing: -0.015em;
}

.cover {
  position: fixed;
  inset: 0;
  z-index: 20;
  overflow-y: auto;
}
