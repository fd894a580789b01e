import { QueryClient } from '@tanstack/react-query';

// By default, a request made while the browser is offline waits and shows no error.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

/** Reloads what a change touched. It does so after a refusal too, which a stale page often causes. */
export function thenReload<Result>(change: Promise<Result>, queryKey: string[]): Promise<Result> {
  return change.finally(() => queryClient.invalidateQueries({ queryKey }));
}
