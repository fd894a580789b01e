import type { ActionPlan, Protocol, Template } from '@smidgen/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { thenReload } from './query-client';
import { request, send } from './request';

/** Each name is the path of both the API's routes and the portal's pages. */
export interface Libraries {
  protocols: Protocol;
  'action-plans': ActionPlan;
}
export type Library = keyof Libraries;

export function useTemplates<Name extends Library>(
  library: Name,
): UseQueryResult<Template<Libraries[Name]>[]> {
  return useQuery({
    queryKey: [library],
    queryFn: () => request<Template<Libraries[Name]>[]>('GET', `/${library}`),
  });
}

export function createTemplate<Name extends Library>(
  library: Name,
  content: Libraries[Name],
): Promise<Template<Libraries[Name]>> {
  return thenReload(request('POST', `/${library}`, { content }), [library]);
}

export function saveTemplate<Name extends Library>(
  library: Name,
  id: string,
  save: { version: number; content: Libraries[Name] },
): Promise<Template<Libraries[Name]>> {
  return thenReload(request('PUT', `/${library}/${id}`, save), [library]);
}

export async function deleteTemplate(library: Library, id: string): Promise<void> {
  await thenReload(send('DELETE', `/${library}/${id}`), [library]);
}
