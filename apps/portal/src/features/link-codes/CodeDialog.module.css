.code {
  padding: var(--space-gutter);
  border: 1px solid var(--tint-edge);
  border-radius: var(--radius-card);
  background: var(--tint);
  font: var(--type-figure);
  letter-spacing: 0.08em;
  text-align: center;
  user-select: all;
}

.steps {
  display: grid;
  gap: var(--space-xs);
  padding-left: var(--space-gutter);
  list-style: decimal;
}

.letterhead {
  display: none;
}

@media print {
  .letterhead {
    display: block;
    order: -1;
  }

  .buttons {
    display: none;
  }
}
