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
  box-shadow: 0 3px 8px var(--shadow);
  color: var(--on-action);
}

.tinted {
  background: var(--tint);
  color: var(--text);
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
