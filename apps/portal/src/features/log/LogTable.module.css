.row {
  font: var(--type-hint);
  vertical-align: baseline;
}

table:has(.row) :is(th, td) {
  padding-inline: var(--space-sm);
}

/* Wide enough for one line. They give way only when the details would be too narrow. */
.when {
  width: 10.5rem;
}

.label {
  width: 8.75rem;
}

.amounts {
  width: 11rem;
}

.details {
  min-width: 10rem;
  overflow-wrap: anywhere;
}

.author {
  width: 5.5rem;
}

.note {
  white-space: pre-wrap;
}

.removed {
  color: var(--quiet);
  text-decoration: line-through;
}

.more summary {
  width: fit-content;
  padding-block: var(--space-xs);
  color: var(--quiet);
  font: var(--type-hint);
  cursor: pointer;
}

.more summary:hover {
  color: var(--text);
}

.more li {
  padding: var(--space-xs) 0 var(--space-xs) var(--space-md);
  border-left: 2px solid var(--tint-edge);
  font: var(--type-hint);
}
