import {
  RECORD_FORMAT,
  actionPlanSchema,
  clinicPlanSchema,
  entrySchema,
  patientSchema,
  protocolSchema,
  startingPlanSchema,
  syncRecordSchema,
  upgradeProtocol,
  upgradeRecord,
  type ActionPlan,
  type ClinicPlan,
  type Entry,
  type Patient,
  type Protocol,
  type StartingPlan,
  type SyncRecord,
} from '@smidgen/core';
import { z } from 'zod';
import { serverOutdated } from '../errors';
import type { linkCodes, templates } from './schema';

// A row keeps the format that it was written in. These upgrade its JSON, and then parse it.

interface StoredData {
  format: number;
  data: unknown;
}

const withProtocolSchema = z.looseObject({ protocol: z.unknown() });

// One request can parse thousands of entries, which compiled schemas do several times faster.
const withDataSchema = z.compile(z.object({ data: z.unknown() }));
const storedRecordSchema = z.compile(syncRecordSchema);
const storedEntrySchema = z.compile(entrySchema);

/** Refuses what a newer release wrote, which this one could misread. */
export function checkFormat(format: number): void {
  if (format > RECORD_FORMAT) throw serverOutdated();
}

function upgradeData(type: string, { format, data }: StoredData): unknown {
  checkFormat(format);
  return withDataSchema.parse(upgradeRecord({ type, data }, format)).data;
}

export function parseRecord(
  row: StoredData & { type: string; revision: number | null; edits: unknown },
): SyncRecord {
  const { type, revision, edits } = row;
  const record = { type, revision, data: upgradeData(type, row) };
  return storedRecordSchema.parse(edits ? { ...record, edits } : record);
}

export function parseEntry(row: StoredData): Entry {
  return storedEntrySchema.parse(upgradeData('entry', row));
}

export function parsePatient(row: StoredData): Patient {
  return patientSchema.parse(upgradeData('patient', row));
}

export function parseClinicPlan(row: StoredData): ClinicPlan {
  return clinicPlanSchema.parse(upgradeData('clinicPlan', row));
}

export function parseTemplateContent({
  kind,
  format,
  content,
}: typeof templates.$inferSelect): Protocol | ActionPlan {
  checkFormat(format);
  if (kind === 'action_plan') return actionPlanSchema.parse(content);
  return protocolSchema.parse(upgradeProtocol(content, format));
}

export function parseStartingPlan({
  format,
  startingPlan,
}: typeof linkCodes.$inferSelect): StartingPlan {
  checkFormat(format);
  const plan = withProtocolSchema.parse(startingPlan);
  return startingPlanSchema.parse({ ...plan, protocol: upgradeProtocol(plan.protocol, format) });
}
