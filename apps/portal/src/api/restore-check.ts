import type { RestoreCheck } from '@smidgen/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { thenReload } from './query-client';
import { request, send } from './request';

const RESTORE_CHECK_KEY = ['restore-check'];

export function useRestoreCheck(): UseQueryResult<RestoreCheck> {
  return useQuery({
    queryKey: RESTORE_CHECK_KEY,
    queryFn: () => request<RestoreCheck>('GET', '/restore-check'),
  });
}

export async function finishRestoreCheck(): Promise<void> {
  await thenReload(send('POST', '/restore-check/done'), RESTORE_CHECK_KEY);
}
