.field {
  display: flex;
  flex-direction: column;
  gap: 0.375rem;
  min-width: 0;
}

.label {
  font: var(--type-label);
}

.box {
  display: flex;
  align-items: center;
  border: 1px solid var(--outline);
  border-radius: var(--radius-control);
  background: var(--card);
}

.box:focus-within {
  border-color: var(--action);
  outline: 1px solid var(--action);
}

.box:has([aria-invalid='true']) {
  border-color: var(--warning);
  outline-color: var(--warning);
}

.box :is(input, select, textarea) {
  width: 100%;
  min-width: 0;
  min-height: calc(var(--target-least) - 2px);
  padding: 0 var(--space-md);
  border: 0;
  border-radius: inherit;
  outline: 0;
  background: var(--card);
  text-overflow: ellipsis;
}

.box select {
  padding-right: 1.75rem;
  appearance: none;
  background: var(--card) url('chevron.svg') no-repeat right 0.625rem center / 0.75rem;
  cursor: pointer;
}

.box input:read-only {
  background: var(--tint);
}

.box textarea {
  padding-block: 0.625rem;
  field-sizing: content;
  resize: none;
}

.box ::placeholder {
  color: var(--quiet);
}

.box ::-webkit-search-cancel-button {
  filter: grayscale(1);
}

.box > svg {
  margin: 0 calc(-1 * var(--space-xs)) 0 var(--space-md);
  color: var(--quiet);
  font-size: 1.125rem;
  isolation: isolate;
}

/* A unit that is picked beside its number. */
.box input + select {
  flex: none;
  width: auto;
  padding-left: var(--space-sm);
  border-end-start-radius: 0;
  border-start-start-radius: 0;
  background-color: var(--tint);
  font-weight: 600;
}

.box input + select:focus-visible {
  outline: 2px solid var(--action);
}

.box input:has(+ *) {
  padding-right: var(--space-xs);
}

.suffix {
  flex: none;
  padding-right: var(--space-md);
  color: var(--quiet);
}

.error {
  color: var(--warning);
  font: var(--type-hint);
}
