.fact {
  display: flex;
  justify-content: space-between;
  gap: var(--space-md);
  padding-block: var(--space-md);
  border-top: 1px solid var(--hairline);
}

.fact:last-child {
  padding-bottom: 0;
}

.fact dd {
  font-weight: 600;
  text-align: right;
}
