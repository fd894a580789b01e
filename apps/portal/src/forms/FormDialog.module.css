/* Keeps Save, and why it failed, in view in a dialog that is taller than the window. */
.footer {
  position: sticky;
  bottom: calc(-1 * var(--space-xl));
  display: grid;
  gap: var(--space-md);
  margin: 0 calc(-1 * var(--space-xl)) calc(-1 * var(--space-xl));
  padding: var(--space-md) var(--space-xl);
  border-top: 1px solid var(--hairline);
  border-radius: 0 0 var(--radius-sheet) var(--radius-sheet);
  background: var(--card);
}
