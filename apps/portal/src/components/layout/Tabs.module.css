.bar {
  display: flex;
  flex-wrap: wrap-reverse;
  align-items: center;
  border-bottom: 1px solid var(--hairline);
}

.tabs {
  display: flex;
  gap: 1.75rem;
  margin: 0 auto -1px 0;
}

.tab {
  display: grid;
  place-items: center;
  min-height: 3rem;
  border-block: 3px solid transparent;
  color: var(--quiet);
  text-decoration: none;
}

.tab:hover {
  color: var(--text);
}

.tab[aria-current] {
  border-bottom-color: var(--action);
  color: var(--text);
  font-weight: 600;
}
