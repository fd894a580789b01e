.toast {
  position: fixed;
  top: var(--space-lg);
  left: 50%;
  z-index: 5;
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--text);
  box-shadow: 0 8px 24px var(--shadow);
  color: var(--page);
  font-weight: 500;
  pointer-events: none;
  translate: -50%;
}
