.stack {
  display: flex;
  flex-direction: column;
  min-width: 0;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
}

.columns {
  display: grid;
  align-items: start;
  gap: var(--space-md);
}

.withAside {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--space-lg);
}

@media (width >= 1280px) {
  .withAside {
    grid-template-columns: minmax(0, 1fr) 21rem;
  }

  .aside {
    position: sticky;
    top: var(--space-lg);
  }
}
