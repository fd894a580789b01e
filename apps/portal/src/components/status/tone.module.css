.action {
  background: var(--action);
  color: var(--on-action);
}

.tint {
  background: var(--tint);
  color: var(--text);
}

.good {
  background: var(--good-fill);
  color: var(--good);
}

.caution {
  background: var(--caution-fill);
  color: var(--caution);
}

.warning {
  background: var(--warning-fill);
  color: var(--warning);
}

.danger {
  background: var(--danger-fill);
  color: var(--danger);
}

.clinic {
  background: var(--clinic-fill);
  color: var(--clinic);
}

.neutral {
  background: var(--neutral-fill);
  color: var(--quiet);
}
