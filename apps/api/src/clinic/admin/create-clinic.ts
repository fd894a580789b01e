import {
  RECORD_FORMAT,
  STANDARD_ACTION_PLAN,
  STANDARD_PROTOCOL,
  standardStepNumber,
  type ClinicContact,
  type NewClinic,
  type Protocol,
} from '@smidgen/core';
import type { Queryable } from '../../db/database';
import { clinicContact, clinics, templates } from '../../db/schema';
import { ApiError } from '../../errors';

/** A clinic's steps count from 1. Without step 0, each keeps the number that is on its pack. */
const STANDARD_TEMPLATE: Protocol = {
  ...STANDARD_PROTOCOL,
  steps: STANDARD_PROTOCOL.steps.filter((_step, index) => standardStepNumber(index) !== 0),
};

/** A clinic starts with its own copies of the standard protocol and action plan. */
export async function createClinic(
  transaction: Queryable,
  details: NewClinic,
  now: Date,
): Promise<ClinicContact> {
  const [clinic] = await transaction
    .insert(clinics)
    .values({ ...details, createdAt: now.toISOString() })
    .onConflictDoNothing()
    .returning(clinicContact);
  if (!clinic) {
    throw new ApiError(409, 'npi_taken', 'A clinic with this NPI already exists.', 'npi');
  }

  const template = { clinicId: clinic.id, format: RECORD_FORMAT, updatedAt: now.toISOString() };
  await transaction.insert(templates).values([
    { ...template, kind: 'protocol', content: STANDARD_TEMPLATE },
    { ...template, kind: 'action_plan', content: STANDARD_ACTION_PLAN },
  ]);
  return clinic;
}
