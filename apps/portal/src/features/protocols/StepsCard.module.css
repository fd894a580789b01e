.steps {
  container-type: inline-size;
}

.fields {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  align-items: start;
  gap: var(--space-sm);
}

/* With room for a step on one line, the first step's labels head the columns. */
@container (width >= 62rem) {
  .fields {
    grid-template-columns: 5fr 9.75rem 6.625rem 7.75rem 7fr 6fr;
  }

  .steps > :not(:first-child) {
    --label-height: 0rem;
  }

  .steps > :not(:first-child) label {
    position: absolute;
    clip-path: inset(50%);
  }
}
