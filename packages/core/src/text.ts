/** As "a, b and c". Hermes has no `Intl.ListFormat`. */
export function listText(items: string[]): string {
  return [...items.slice(0, -2), items.slice(-2).join(' and ')].join(', ');
}

/** As "Maya · Step 4". It leaves out the empty ones. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
