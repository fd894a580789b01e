.symptoms {
  columns: 30rem;
  column-gap: var(--space-xxl);
}

.symptom {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-md);
  padding-block: var(--space-sm);
  border-top: 1px solid var(--hairline);
  break-inside: avoid;
}

.tiers {
  display: flex;
  flex: none;
  background: var(--page);
  box-shadow: inset 0 0 0 1px var(--hairline);
  border-radius: var(--radius-control);
  color: var(--quiet);
}

.tier {
  position: relative;
  padding: 0.78rem var(--space-md);
  border-radius: inherit;
  font: var(--type-label);
}

.tier input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.tier input:checked {
  box-shadow: inset 0 0 0 1.5px;
}
