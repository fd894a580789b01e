.row {
  vertical-align: baseline;
}

.details {
  width: 40%;
  overflow-wrap: anywhere;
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
