import { pageQuerySchema } from '@smidgen/core';
import { useSearchParams } from 'react-router';

interface ListParams {
  params: Partial<Record<string, string>>;
  page: number;
  /** Goes back to the first page, unless the change names another. An empty value is dropped. */
  change: (changes: Record<string, string | number>) => void;
}

/** A list's filters and page live in the address, so that Back returns to the same view. */
export function useListParams(): ListParams {
  const [searchParams, setSearchParams] = useSearchParams();
  const params = Object.fromEntries(searchParams);

  function change(changes: Record<string, string | number>): void {
    const next = new URLSearchParams();
    for (const [name, value] of Object.entries({ ...params, page: '', ...changes })) {
      if (value) next.set(name, String(value));
    }
    setSearchParams(next, { replace: true, preventScrollReset: true, flushSync: true });
  }

  return { params, page: pageQuerySchema.safeParse(params).data?.page ?? 1, change };
}
