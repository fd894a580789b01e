.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--target-least);
  padding: var(--space-sm) var(--space-lg);
  border-radius: var(--radius-control);
  font-weight: 600;
  text-decoration: none;
  transition:
    filter 120ms,
    background-color 120ms;
}

.button svg {
  font-size: 1.125rem;
}

.button:hover {
  filter: brightness(0.96);
}

.button:active {
  filter: brightness(0.9);
}

.button[aria-disabled='true'] {
  opacity: 0.45;
  box-shadow: none;
  cursor: not-allowed;
}

.main {
  background: var(--action);
  box-shadow: 0 2px 5px var(--shadow);
  color: var(--on-action);
}

.tinted {
  background: var(--tint);
  color: var(--action);
}

.outlined {
  border: 1px solid var(--outline);
  background: var(--card);
  color: var(--text);
}

.danger {
  background: var(--emergency);
  color: var(--on-action);
}

.plain {
  padding: 0 var(--space-md);
  color: var(--action);
}

/* For a line of text. The margins keep its full-size target from making the line taller. */
.link {
  margin-block: calc(-1 * var(--space-md));
  padding: 0;
  color: var(--action);
  font-weight: inherit;
  text-align: inherit;
  text-decoration: underline;
  text-underline-offset: 0.2em;
}

.iconOnly {
  width: var(--target-least);
  padding: 0;
  color: var(--quiet);
}

.plain:hover,
.iconOnly:hover {
  background: var(--tint);
  filter: none;
}
