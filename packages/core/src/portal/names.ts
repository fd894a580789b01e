import deburr from 'lodash/deburr.js';

/** A name without case, accents or extra spaces, for comparing and searching. */
export function foldName(name: string): string {
  return deburr(name.normalize('NFKD'))
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[\s,.-]+/g, ' ')
    .trim();
}

/** A patient matches a search if each of these is part of their `searchText`, in any order. */
export function searchWords(search: string): string[] {
  return foldName(search).split(' ').filter(Boolean);
}

/** Case, accents and the order of the words make no difference. */
export function isSameName(a: string, b: string): boolean {
  const sortedWords = (name: string): string => searchWords(name).sort().join(' ');
  return sortedWords(a) === sortedWords(b);
}
