.item {
  display: grid;
  grid-template-columns: 1.75rem minmax(0, 1fr) auto;
  align-items: start;
  gap: var(--space-md);
  margin-inline: calc(-1 * var(--space-sm));
  padding: var(--space-md) 0 var(--space-md) var(--space-sm);
  border-top: 1px solid var(--hairline);
}

.highlighted {
  border-radius: var(--radius-control);
  background: var(--tint);
}

.highlighted,
.highlighted + .item {
  border-color: transparent;
}

/* The number and the buttons line up with the first line of fields, below its labels. */
.number,
.buttons {
  margin-top: var(--label-height, 1.5625rem);
}

.number {
  display: grid;
  place-items: center;
  height: var(--target-least);
  font-weight: 600;
}

.buttons {
  display: flex;
}

.buttons button {
  width: 2.25rem;
}
