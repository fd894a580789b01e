import { useEffect, useState } from 'react';
import { NavigationType, useNavigationType } from 'react-router';

// A name stays out of the address and the browser's history, so it is remembered here.
let lastSearch = '';

/** The search of the Patients page. Back brings it back, and a fresh visit starts with none. */
export function useSearch(): [search: string, setSearch: (text: string) => void] {
  const isBack = useNavigationType() === NavigationType.Pop;
  const [search, setSearch] = useState(isBack ? lastSearch : '');
  useEffect(() => {
    lastSearch = search;
  }, [search]);
  return [search, setSearch];
}
