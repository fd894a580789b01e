.frame {
  display: grid;
  grid-template-columns: 14.5rem minmax(0, 1fr);
  min-height: 100dvh;
  box-shadow:
    inset 14.5rem 0 var(--card),
    inset calc(14.5rem + 1px) 0 var(--hairline);
}

.sidebar {
  position: sticky;
  top: 0;
  display: grid;
  grid-template: 'brand' auto 'links' 1fr 'account' auto / minmax(0, 1fr);
  gap: var(--space-xl);
  height: 100dvh;
  padding: var(--space-xl) 0.875rem var(--space-lg);
  background: var(--card);
}

.brand {
  grid-area: brand;
  padding-left: 0.375rem;
}

.links {
  display: flex;
  flex-direction: column;
  grid-area: links;
  gap: var(--space-xs);
}

.account {
  display: flex;
  flex-direction: column;
  grid-area: account;
  gap: var(--space-xs);
}

.account > p {
  overflow: hidden;
  max-width: 12.75rem;
  padding-inline: var(--space-md);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.link {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-height: var(--target-least);
  padding: 0 var(--space-md);
  border-radius: var(--radius-control);
  color: var(--quiet);
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
}

.link svg {
  font-size: 1.1875rem;
}

.link:hover {
  background: var(--page);
  color: var(--text);
}

.link[aria-current] {
  background: var(--tint);
  color: var(--action);
  font-weight: 600;
}

.main {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  max-width: 84rem;
  padding: var(--space-xl) var(--space-xxl) var(--space-xxl);
  outline: 0;
}

.skip {
  position: fixed;
  top: var(--space-sm);
  left: var(--space-sm);
  z-index: 1;
  padding: var(--space-md);
  border-radius: var(--radius-control);
  background: var(--card);
}

.skip:not(:focus) {
  translate: 0 -200%;
}

@media (width < 1080px) {
  .frame {
    display: block;
    box-shadow: none;
  }

  .sidebar {
    position: static;
    grid-template: 'brand account' auto 'links links' auto / minmax(0, 1fr) auto;
    gap: var(--space-sm);
    height: auto;
    padding: var(--space-md) var(--space-gutter) var(--space-sm);
    border-bottom: 1px solid var(--hairline);
  }

  .brand {
    padding: 0;
  }

  .links,
  .account {
    flex-flow: row wrap;
    align-items: center;
  }

  .main {
    padding: var(--space-gutter);
  }
}
