import { randomUUID } from 'node:crypto';
import {
  RECORD_FORMAT,
  foldName,
  isEqual,
  templateAuditDetail,
  STALE_SAVE,
  staleSaveMessage,
  TEMPLATES_PER_KIND,
  type ActionPlan,
  type Protocol,
  type Template,
} from '@smidgen/core';
import { and, eq, type SQL } from 'drizzle-orm';
import { inTransaction } from '../db/database';
import { templates } from '../db/schema';
import { parseTemplateContent } from '../db/stored-json';
import { ApiError, notFound } from '../errors';
import { audit } from './audit';
import { withLockedClinic, type StaffContext } from './context';

export type TemplateKind = typeof templates.$inferSelect.kind;
export type TemplateContent = Protocol | ActionPlan;
type AnyTemplate = Template<TemplateContent>;

interface TemplateKey {
  kind: TemplateKind;
  id: string;
}

const NO_SUCH_TEMPLATE = 'This template no longer exists.';

function toTemplate(row: typeof templates.$inferSelect): AnyTemplate {
  const { id, version, updatedAt } = row;
  return { id, version, updatedAt, content: parseTemplateContent(row) };
}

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
  const found = await context.database.select().from(templates).where(ofKind(context, kind));
  return found.map(toTemplate).sort((a, b) => a.content.name.localeCompare(b.content.name, 'en'));
}

export async function readTemplate(context: StaffContext, key: TemplateKey): Promise<AnyTemplate> {
  const [found] = await context.database.select().from(templates).where(withKey(context, key));
  if (!found) throw notFound(NO_SUCH_TEMPLATE);
  return toTemplate(found);
}

function hasSameName(a: TemplateContent, b: TemplateContent): boolean {
  return foldName(a.name) === foldName(b.name);
}

function nameTaken(): ApiError {
  const message = 'One with this name is already saved. Edit that one, or choose another name.';
  return new ApiError(409, 'name_taken', message, 'name');
}

export function addTemplate(
  context: StaffContext,
  kind: TemplateKind,
  content: TemplateContent,
): Promise<AnyTemplate> {
  const { clinic, clock } = context;
  const template = { id: randomUUID(), version: 1, updatedAt: clock.now().toISOString(), content };

  return withLockedClinic(context, async (transaction) => {
    const rows = await transaction.select().from(templates).where(ofKind(context, kind));
    const namesake = rows.map(toTemplate).find((it) => hasSameName(it.content, content));
    // The browser lost the reply to its first try.
    if (namesake && isEqual(namesake.content, content)) return namesake;
    if (namesake) throw nameTaken();
    if (rows.length >= TEMPLATES_PER_KIND) {
      const message = `A clinic keeps at most ${TEMPLATES_PER_KIND} of these. Delete one first.`;
      throw new ApiError(409, 'too_many_templates', message);
    }
    await transaction
      .insert(templates)
      .values({ ...template, kind, format: RECORD_FORMAT, clinicId: clinic.id });
    await audit(transaction, context, { action: 'created_template', subject: content.name });
    return template;
  });
}

export async function saveTemplate(
  context: StaffContext,
  key: TemplateKey,
  { version, content }: Pick<AnyTemplate, 'version' | 'content'>,
): Promise<AnyTemplate> {
  const { id, content: before } = await readTemplate(context, key);
  if (!hasSameName(before, content)) {
    const all = await listTemplates(context, key.kind);
    if (all.some((it) => hasSameName(it.content, content))) throw nameTaken();
  }

  return inTransaction(context.database, async (transaction) => {
    const [saved] = await transaction
      .update(templates)
      .set({
        format: RECORD_FORMAT,
        content,
        version: version + 1,
        updatedAt: context.clock.now().toISOString(),
      })
      .where(and(eq(templates.id, id), eq(templates.version, version)))
      .returning();
    if (!saved) throw new ApiError(409, STALE_SAVE, staleSaveMessage('this template'));

    const detail = templateAuditDetail(before, content);
    await audit(transaction, context, {
      action: 'changed_template',
      subject: content.name,
      detail,
    });
    return toTemplate(saved);
  });
}

export function deleteTemplate(context: StaffContext, key: TemplateKey): Promise<void> {
  return inTransaction(context.database, async (transaction) => {
    const [deleted] = await transaction.delete(templates).where(withKey(context, key)).returning();
    if (!deleted) throw notFound(NO_SUCH_TEMPLATE);
    await audit(transaction, context, {
      action: 'deleted_template',
      subject: parseTemplateContent(deleted).name,
    });
  });
}
