.toast {
  position: fixed;
  top: var(--space-lg);
  left: 50%;
  z-index: 5;
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-lg);
  border: 1px solid var(--tint-edge);
  border-radius: var(--radius-card);
  background: var(--card);
  box-shadow: 0 8px 24px var(--shadow);
  font-weight: 500;
  pointer-events: none;
  translate: -50%;
}

.toast > svg {
  color: var(--action);
}
