.identity {
  display: flex;
  flex-wrap: wrap;
  column-gap: var(--space-sm);
}

/* Room for a food and its amount on one line. */
.step {
  width: 9rem;
}

.foods {
  display: flex;
}

.today {
  min-width: 5.75rem;
}

@media (width >= 1280px) {
  .identity {
    min-width: 10.5rem;
  }

  .step {
    width: 12rem;
  }

  .today {
    white-space: nowrap;
  }
}
