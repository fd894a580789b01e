/* It waits before it shows, so that a quick answer does not flicker. */
.loading {
  width: 2rem;
  height: 2rem;
  margin: 4.5rem auto;
  border: 3px solid var(--tint-edge);
  border-top-color: var(--action);
  border-radius: 50%;
  animation:
    appear 200ms 200ms backwards,
    spin 800ms linear infinite;
}

@keyframes appear {
  from {
    opacity: 0;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
