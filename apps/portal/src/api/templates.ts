import type { ActionPlan, Protocol, Template } from '@smidgen/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { thenReload } from './query-client';
import { request, send } from './request';

/** Each key is the path of both the API's routes and the portal's pages. */
export interface TemplateContents {
  protocols: Protocol;
  'action-plans': ActionPlan;
}
export type TemplatePath = keyof TemplateContents;

export function useTemplates<Path extends TemplatePath>(
  path: Path,
): UseQueryResult<Template<TemplateContents[Path]>[]> {
  return useQuery({
    queryKey: [path],
    queryFn: () => request<Template<TemplateContents[Path]>[]>('GET', `/${path}`),
  });
}

export function createTemplate<Path extends TemplatePath>(
  path: Path,
  content: TemplateContents[Path],
): Promise<Template<TemplateContents[Path]>> {
  return thenReload(request('POST', `/${path}`, { content }), [path]);
}

export function saveTemplate<Path extends TemplatePath>(
  path: Path,
  id: string,
  save: { version: number; content: TemplateContents[Path] },
): Promise<Template<TemplateContents[Path]>> {
  return thenReload(request('PUT', `/${path}/${id}`, save), [path]);
}

export async function deleteTemplate(path: TemplatePath, id: string): Promise<void> {
  await thenReload(send('DELETE', `/${path}/${id}`), [path]);
}
