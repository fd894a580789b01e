@import '@fontsource/work-sans/400.css';
@import '@fontsource/work-sans/500.css';
@import '@fontsource/work-sans/600.css';
@import '@fontsource/work-sans/700.css';

*,
*::before,
*::after {
  box-sizing: border-box;
  margin: 0;
  /* Work Sans kerns its usual figures so tightly that 0.1 can read as 01. */
  font-variant-numeric: tabular-nums !important;
}

html {
  /* Keeps a focused field clear of an editor's save bar. */
  scroll-padding-block: 4rem 9rem;
}

body {
  background: var(--page);
  color: var(--text);
  font: var(--type-body);
  font-size: 0.9375rem;
  overflow-wrap: break-word;
  text-wrap: pretty;
  -webkit-font-smoothing: antialiased;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

ol,
ul {
  padding: 0;
  list-style: none;
}

a {
  color: var(--action);
  text-underline-offset: 0.2em;
}

strong {
  font-weight: 600;
}

svg {
  flex: none;
}

:focus-visible {
  outline: 2px solid var(--action);
  outline-offset: 2px;
}

.one-line {
  white-space: nowrap;
}

/* A table cell whose longest word must not push the other columns out of view. */
.long-text {
  min-width: 9rem;
  max-width: 18rem;
  overflow-wrap: anywhere;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
