.hint {
  color: var(--quiet);
  font: var(--type-hint);
}

.groupLabel {
  color: var(--quiet);
  font: var(--type-group-label);
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
