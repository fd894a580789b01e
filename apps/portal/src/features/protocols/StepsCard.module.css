.steps {
  container-type: inline-size;
}

.fields {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 9.75rem 6.125rem 7.75rem;
  align-items: start;
  gap: var(--space-sm);
}

.fields > :nth-child(n + 5) {
  grid-column: span 2;
}

/* With room for a step on one line, the first step's labels head the columns. */
@container (width >= 62rem) {
  .fields {
    grid-template-columns: minmax(0, 4fr) 9.75rem 6.125rem 7.75rem minmax(8.5rem, 7fr) minmax(
        0,
        5fr
      );
  }

  .fields > :nth-child(n + 5) {
    grid-column: auto;
  }

  .steps > :not(:first-child) {
    --label-height: 0rem;
  }

  .steps > :not(:first-child) label {
    position: absolute;
    clip-path: inset(50%);
  }
}
