.medication {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding-block: var(--space-md);
  border-top: 1px solid var(--hairline);
}

.medication:last-child {
  padding-bottom: 0;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: var(--radius-pill);
  background: var(--tint);
  color: var(--action);
  font-size: 1.25rem;
}

.words {
  flex: 1;
  min-width: 0;
}
