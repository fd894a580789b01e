.overview,
.side {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-lg);
}

/* The side cards stand above the log, with the tall one beside the other two. */
@media (width < 1280px) {
  .side {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .side > :nth-child(2) {
    grid-row: span 2;
  }
}

@media (width >= 1280px) {
  .overview {
    grid-template-columns: minmax(0, 1fr) 20rem;
    align-items: start;
  }

  .side {
    order: 1;
  }
}
