.frame {
  position: relative;
  overflow-x: auto;
  padding: 0 var(--space-md);
  border: 1px solid var(--hairline);
  border-radius: var(--radius-card);
  background: var(--card);
}

.table {
  width: 100%;
  border-collapse: collapse;
}

.table th,
.table td {
  padding: 0.625rem var(--space-md);
  font-weight: 400;
  text-align: left;
}

.table thead th {
  padding-block: 0.875rem var(--space-md);
  white-space: nowrap;
}

.table tbody tr {
  position: relative;
  border-top: 1px solid var(--hairline);
}

.table tbody tr:has(.rowLink):hover {
  background: var(--page);
}

.rowLink {
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}

/* The whole row opens the link, and the row's other controls lie above it. */
.rowLink::after {
  position: absolute;
  inset: 0;
  content: '';
}

.table tbody th {
  min-width: 7.5rem;
  max-width: 18rem;
  overflow-wrap: anywhere;
}

.actions {
  width: 0;
  white-space: nowrap;
}

.actions > div {
  position: relative;
  display: flex;
  justify-content: end;
}

@media (width < 1280px) {
  .table {
    font: var(--type-hint);
  }

  .table th,
  .table td {
    padding-inline: 0.375rem;
  }

  /* Buttons with words stack, which leaves their room to the other columns. */
  .actions > div:not(:has(svg)) {
    flex-direction: column;
    align-items: end;
  }
}
