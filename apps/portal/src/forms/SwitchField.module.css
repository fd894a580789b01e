.field {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}

.field label {
  font-weight: 600;
}

.switch {
  flex: none;
  width: 3rem;
  height: 1.75rem;
  padding: 3px;
  border-radius: 1rem;
  appearance: none;
  background: var(--outline);
  cursor: pointer;
}

.switch::before {
  display: block;
  width: 1.375rem;
  height: 1.375rem;
  border-radius: 50%;
  background: var(--card);
  content: '';
  transition: translate 120ms;
}

.switch:checked {
  background: var(--action);
}

.switch:checked::before {
  translate: 1.25rem;
}
