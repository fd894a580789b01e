.page {
  display: grid;
  place-content: center;
  gap: var(--space-xl);
  min-height: 100dvh;
  padding: var(--space-xl);
  background: var(--page);
}

.card {
  display: flex;
  flex-direction: column;
  gap: var(--space-gutter);
  width: min(26rem, 100vw - 3rem);
  padding: var(--space-xxl);
  border: 1px solid var(--hairline);
  border-radius: var(--radius-sheet);
  background: var(--card);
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
