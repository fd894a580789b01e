/** A name without case, accents or extra spaces, for comparing and searching. */
export function foldName(name: string): string {
  const withoutAccents = name.normalize('NFD').replace(/[\u0300-\u036F]/g, '');
  return withoutAccents
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[\s,-]+/g, ' ')
    .trim();
}

/** Every word that was typed is part of the name, in any order. */
export function nameMatchesSearch(name: string, search: string): boolean {
  const folded = foldName(name);
  return foldName(search)
    .split(' ')
    .every((word) => folded.includes(word));
}
