.step {
  container-type: inline-size;
  display: grid;
  gap: var(--space-md);
}

.food,
.details {
  display: grid;
  align-items: start;
  gap: var(--space-sm);
}

/* Two lines: the dose, and how the family measures it. */
.food {
  grid-template-columns: repeat(12, minmax(0, 1fr));
}

.food > * {
  grid-column: span 4;
}

.food > .quantity {
  grid-column: span 2;
}

.food > .measureText {
  grid-column: span 9;
}

.details {
  grid-template-columns: 6.625rem minmax(0, 1fr) auto;
}

/* A button lines up with the fields beside it, below their labels. */
.details > button {
  margin-top: 1.5625rem;
}

@container (width < 56rem) {
  .food + .food {
    padding-top: var(--space-md);
    border-top: 1px dashed var(--tint-edge);
  }
}

@container (width >= 56rem) {
  .food {
    grid-template-columns: 1fr 9rem 7.75rem 8.5rem 5.5rem 1.2fr 5.5rem;
  }

  .food > :nth-child(n) {
    grid-column: auto;
  }

  .food > .measureText {
    grid-column: span 3;
  }

  /* With each food on one line, the first one's labels head the columns. */
  .food + .food label {
    position: absolute;
    clip-path: inset(50%);
  }
}
