.changes {
  padding-inline: var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--tint);
}

.food {
  display: grid;
  grid-auto-columns: 7.25rem;
  grid-auto-flow: column;
  grid-template-columns: minmax(0, 1fr) minmax(0, 1.2fr) auto minmax(0, 1.2fr);
  align-items: center;
  gap: var(--space-md);
  padding-block: var(--space-md);
}

.food + .food,
.changes > ul + * {
  border-top: 1px solid var(--tint-edge);
}

.food > svg {
  color: var(--quiet);
  font-size: 1.125rem;
}

.name {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  font-weight: 600;
  overflow-wrap: anywhere;
}

.oldAmount {
  font: var(--type-large);
}

.newAmount {
  font: var(--type-card-title);
  font-weight: 700;
}

.addButton {
  display: flex;
}

.addButton > button {
  padding-inline: 0;
}

.addFields {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 1fr) auto;
  align-items: end;
  gap: var(--space-sm) var(--space-md);
  padding-block: var(--space-md);
}

.addFields > :last-child {
  grid-column: 1 / -1;
}
