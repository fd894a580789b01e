.scrim {
  position: fixed;
  inset: 0;
  z-index: 10;
  display: grid;
  /* A centred dialog would move its fields each time that it grew. */
  place-items: start center;
  overflow-y: auto;
  scroll-padding-bottom: 7rem;
  padding: var(--space-xl);
  background: var(--scrim);
}

.dialog {
  display: flex;
  flex-direction: column;
  gap: var(--space-gutter);
  width: min(32rem, 100%);
  margin-top: 10vh;
  padding: var(--space-xl);
  border: 1px solid var(--hairline);
  border-radius: var(--radius-sheet);
  outline: 0;
  background: var(--card);
  box-shadow: 0 16px 48px var(--shadow);
  animation: rise 160ms ease-out;
}

.wide {
  width: min(44rem, 100%);
  margin-top: 0;
}

.title {
  font: var(--type-title);
}

.description {
  color: var(--quiet);
}

@keyframes rise {
  from {
    translate: 0 0.5rem;
  }
}

/* An open dialog prints alone. */
@media print {
  body:has(.dialog) > :not(.scrim) {
    display: none;
  }

  .scrim {
    position: static;
    background: none;
  }

  .dialog {
    box-shadow: none;
  }
}
