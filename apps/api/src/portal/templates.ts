import { randomUUID } from 'node:crypto';
import { TEMPLATES_PER_KIND, type ActionPlan, type Protocol, type Template } from '@smidgen/core';
import { and, eq, type SQL } from 'drizzle-orm';
import { inTransaction } from '../db/database';
import { templates } from '../db/schema';
import { ApiError, notFound } from '../errors';
import { audit } from './audit';
import { withLockedClinic } from './clinic/lock-clinic';
import type { StaffContext } from './context';
import { staleSave } from './refusals';

export type TemplateKind = typeof templates.$inferSelect.kind;
export type TemplateContent = Protocol | ActionPlan;
type AnyTemplate = Template<TemplateContent>;

interface TemplateKey {
  kind: TemplateKind;
  id: string;
}

const NO_SUCH_TEMPLATE = 'This template no longer exists.';

const templateFields = {
  id: templates.id,
  version: templates.version,
  updatedAt: templates.updatedAt,
  content: templates.content,
};

function ofKind({ clinic }: StaffContext, kind: TemplateKind): SQL | undefined {
  return and(eq(templates.clinicId, clinic.id), eq(templates.kind, kind));
}

function withKey(context: StaffContext, { kind, id }: TemplateKey): SQL | undefined {
  return and(ofKind(context, kind), eq(templates.id, id));
}

export async function listTemplates(
  context: StaffContext,
  kind: TemplateKind,
): Promise<AnyTemplate[]> {
  const found = await context.database
    .select(templateFields)
    .from(templates)
    .where(ofKind(context, kind));
  return found.sort((a, b) => a.content.name.localeCompare(b.content.name, 'en'));
}

export async function readTemplate(context: StaffContext, key: TemplateKey): Promise<AnyTemplate> {
  const [found] = await context.database
    .select(templateFields)
    .from(templates)
    .where(withKey(context, key));
  if (!found) throw notFound(NO_SUCH_TEMPLATE);
  return found;
}

export function addTemplate(
  context: StaffContext,
  kind: TemplateKind,
  content: TemplateContent,
): Promise<AnyTemplate> {
  const { clinic, clock } = context;
  const template = { id: randomUUID(), version: 1, updatedAt: clock.now().toISOString(), content };

  return withLockedClinic(context, async (transaction) => {
    if ((await transaction.$count(templates, ofKind(context, kind))) >= TEMPLATES_PER_KIND) {
      const message = `A clinic keeps at most ${TEMPLATES_PER_KIND} of these. Delete one first.`;
      throw new ApiError(409, 'too_many_templates', message);
    }
    await transaction.insert(templates).values({ ...template, kind, clinicId: clinic.id });
    await audit(transaction, context, { action: 'created_template', subject: content.name });
    return template;
  });
}

export async function saveTemplate(
  context: StaffContext,
  key: TemplateKey,
  { version, content }: Pick<AnyTemplate, 'version' | 'content'>,
): Promise<AnyTemplate> {
  const { id } = await readTemplate(context, key);

  return inTransaction(context.database, async (transaction) => {
    const [saved] = await transaction
      .update(templates)
      .set({ content, version: version + 1, updatedAt: context.clock.now().toISOString() })
      .where(and(eq(templates.id, id), eq(templates.version, version)))
      .returning(templateFields);
    if (!saved) throw staleSave('this template');

    await audit(transaction, context, { action: 'changed_template', subject: content.name });
    return saved;
  });
}

export function deleteTemplate(context: StaffContext, key: TemplateKey): Promise<void> {
  return inTransaction(context.database, async (transaction) => {
    const [deleted] = await transaction.delete(templates).where(withKey(context, key)).returning();
    if (!deleted) throw notFound(NO_SUCH_TEMPLATE);
    await audit(transaction, context, {
      action: 'deleted_template',
      subject: deleted.content.name,
    });
  });
}
