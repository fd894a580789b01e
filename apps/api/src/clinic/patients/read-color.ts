import { familyColors, patientColor, type PatientColor } from '@smidgen/theme';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { patients } from '../../db/schema';
import type { Link } from './find-links';

/** The patient's colour on the phone. It depends on their siblings, whom the clinic must not see. */
export async function readColor(
  database: Queryable,
  { accountId, patient }: Link,
): Promise<PatientColor> {
  const family = await database
    .select({ id: patients.id, createdAt: sql<string>`${patients.data} ->> 'createdAt'` })
    .from(patients)
    .where(eq(patients.accountId, accountId));
  return familyColors(family).get(patient.id) ?? patientColor(patient.id);
}
