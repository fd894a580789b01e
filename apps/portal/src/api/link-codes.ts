import type { IssuedLinkCode, NewLinkCode, Paged } from '@smidgen/core';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { thenReload } from './query-client';
import { request, send, withQuery } from './request';

const LINK_CODES_KEY = ['link-codes'];

export function useLinkCodes(page: number): UseQueryResult<Paged<IssuedLinkCode>> {
  return useQuery({
    queryKey: [...LINK_CODES_KEY, page],
    queryFn: () => request<Paged<IssuedLinkCode>>('GET', withQuery('/link-codes', { page })),
    placeholderData: keepPreviousData,
  });
}

export function createLinkCode(code: NewLinkCode): Promise<IssuedLinkCode> {
  return thenReload(request('POST', '/link-codes', code), LINK_CODES_KEY);
}

export async function revokeLinkCode(id: string): Promise<void> {
  await thenReload(send('POST', `/link-codes/${id}/revoke`), LINK_CODES_KEY);
}
