.menu {
  z-index: 5;
  min-width: 13rem;
  padding: 0.375rem;
  border: 1px solid var(--hairline);
  border-radius: var(--radius-card);
  outline: 0;
  background: var(--card);
  box-shadow: 0 8px 24px var(--shadow);
}

.item {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--target-least);
  padding-inline: var(--space-md);
  border-radius: var(--radius-inner);
  outline-offset: -2px;
  font-weight: 500;
  cursor: pointer;
}

.item svg {
  font-size: 1.125rem;
}

.item[data-highlighted] {
  background: var(--tint);
}

.destructive {
  color: var(--danger);
}
