.preview {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  padding: var(--space-lg);
  border-radius: var(--radius-hero);
  background: var(--tint);
}

.title {
  font: var(--type-card-title);
}

.preview ol {
  padding-inline: var(--space-md);
  border-radius: var(--radius-control);
  background: var(--card);
}

.preview li {
  display: grid;
  grid-auto-flow: column;
  grid-template-columns: minmax(0, 1fr);
  align-items: center;
  gap: var(--space-sm);
  padding-block: 0.625rem;
  white-space: pre-line;
}

.preview li + li {
  border-top: 1px solid var(--hairline);
}
