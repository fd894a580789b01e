import type { Template } from '@smidgen/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Navigate, useParams, useSearchParams } from 'react-router';
import {
  createTemplate,
  saveTemplate,
  useTemplates,
  type TemplateContents,
  type TemplatePath,
} from '../../api/templates';
import { Loaded } from '../../components/feedback/Loaded';
import { NotFoundPage } from '../../components/feedback/NotFoundPage';
import { Notice } from '../../components/feedback/Notice';
import { BackLink, Page } from '../../components/layout/Page';

export const COPIES_HINT =
  'Each patient gets a copy, so a change here never reaches a patient who is already set up.';

interface Editing<Content> {
  /** Null for a new template that copies none. */
  content: Content | null;
  version: number;
  save: (content: Content, version: number) => Promise<Template<Content>>;
}

interface Props<Path extends TemplatePath> {
  path: Path;
  /** The "protocol" of "New protocol". */
  noun: string;
  children: (editing: Editing<TemplateContents[Path]>) => ReactNode;
}

/** The page at `/:templateId`, at `/new`, and at `/new?from=` for a duplicate. */
export function TemplatePage<Path extends TemplatePath>(props: Props<Path>): ReactElement {
  const { templateId } = useParams();
  return (
    <Loaded query={useTemplates(props.path)}>
      {(templates) => <LoadedPage key={templateId} {...props} templates={templates} />}
    </Loaded>
  );
}

function LoadedPage<Path extends TemplatePath>({
  path,
  noun,
  templates,
  children,
}: Props<Path> & { templates: Template<TemplateContents[Path]>[] }): ReactElement {
  const { templateId } = useParams();
  const [params] = useSearchParams();
  const stored = templates.find(({ id }) => id === templateId);
  const [opened] = useState(stored);
  const [wasCreated, setCreated] = useState(false);

  if (wasCreated) return <Navigate to={`/${path}`} replace />;
  const template = stored ?? opened;
  if (!template && templateId !== 'new') return <NotFoundPage />;

  const original = templates.find(({ id }) => id === params.get('from'));
  const duplicate = original ? { ...original.content, name: '' } : null;

  async function save(
    content: TemplateContents[Path],
    version: number,
  ): Promise<Template<TemplateContents[Path]>> {
    if (stored) return saveTemplate(path, stored.id, { version, content });
    const created = await createTemplate(path, content);
    setCreated(true);
    return created;
  }

  return (
    <Page
      title={template?.content.name ?? `New ${noun}`}
      subtitle={original && `Starting from ${original.content.name}`}
      leading={<BackLink to={`/${path}`} label={`Back to ${noun}s`} />}
    >
      {opened && !stored && (
        <Notice tone="caution">A colleague has deleted this {noun}. Saving adds it again.</Notice>
      )}
      {children({ content: template?.content ?? duplicate, version: template?.version ?? 0, save })}
    </Page>
  );
}
