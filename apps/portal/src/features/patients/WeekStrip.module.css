.week {
  display: flex;
  gap: 3px;
}

.day {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 1.25rem;
  aspect-ratio: 1;
  border-radius: 50%;
  font-size: 0.8125rem;
}

.open {
  border: 1.5px dashed var(--outline);
}

@media (width < 1280px) {
  .week {
    gap: 2px;
  }

  .day {
    width: 1.0625rem;
  }
}
