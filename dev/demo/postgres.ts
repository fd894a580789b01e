import { TZDate } from '@date-fns/tz';
import type { Database } from '@smidgen/api/src/db/database';
import { clinicContact, clinics, linkCodes } from '@smidgen/api/src/db/schema';
import type { StaffContext } from '@smidgen/api/src/portal/context';
import { newCodeRow, randomCode } from '@smidgen/api/src/portal/link-codes';
import { markReviewed } from '@smidgen/api/src/portal/patients/mark-reviewed';
import { addTemplate } from '@smidgen/api/src/portal/templates';
import type { Services } from '@smidgen/api/src/services/services';
import { push } from '@smidgen/api/src/services/sync/push';
import { firstName, foldName, instantOf, latestDose, type Chart } from '@smidgen/core';
import { addMinutes, subDays } from 'date-fns';
import { and, eq, isNull } from 'drizzle-orm';
import { addClinic, addLink, addStaff } from '../local-api/seed-clinic';
import { resetAccount } from './accounts';
import { CLINIC_PATIENTS } from './clinic-patients';
import { demoCodes } from './codes';
import { demoFamilyCharts } from './family';
import { DEMO_LOGINS } from './logins';
import { CANADIAN_LADDER, PEANUT_LADDER, SUBLINGUAL_PEANUT } from './protocols';
import { linkedChart } from './stories';

const DEMO_NPI = '1234567893';
const ADMIN = { name: 'Dr. Asha Rao', email: DEMO_LOGINS.admin.email, role: 'admin' } as const;
const NURSE = { name: 'Nina Park', email: DEMO_LOGINS.nurse.email };

/** The clinic is kept from start to start, with the templates and links that a developer made. */
async function findOrAddClinic(services: Services, database: Database): Promise<StaffContext> {
  const [clinic] = await database
    .select(clinicContact)
    .from(clinics)
    .where(eq(clinics.npi, DEMO_NPI));
  if (clinic) return addStaff({ ...services, database, clinic }, ADMIN);

  const admin = await addClinic(services, database, { npi: DEMO_NPI, admin: ADMIN });
  for (const protocol of [PEANUT_LADDER, CANADIAN_LADDER, SUBLINGUAL_PEANUT]) {
    await addTemplate(admin, 'protocol', protocol);
  }
  return admin;
}

async function reviewReactions(nurse: StaffContext, { clinicPlan }: Chart): Promise<void> {
  if (!clinicPlan) return;
  await markReviewed(nurse, clinicPlan.linkId, [['reaction', Number.MAX_SAFE_INTEGER]]);
}

/** So that the portal has an earlier version to show. */
async function editLatestDose(
  services: Services,
  accountId: string,
  chart: Chart,
  now: Date,
): Promise<void> {
  const dose = latestDose(chart.entries, now);
  if (!dose) return;
  const editedAt = instantOf(addMinutes(dose.createdAt, 20));
  const data = { ...dose, note: `${dose.note}, after dinner`, editedAt };
  await push(services, accountId, [{ type: 'entry', revision: 2, data }]);
}

async function seedFamily(nurse: StaffContext, now: Date, timeZone: string): Promise<void> {
  const { maya, theo } = demoFamilyCharts(now, nurse.clinic);
  const accountId = await resetAccount(nurse, DEMO_LOGINS.family.email, [maya, theo], { timeZone });
  await addLink(nurse, accountId, maya);
  await reviewReactions(nurse, maya);
  await editLatestDose(nurse, accountId, maya, now);
}

async function seedClinicPatients(nurse: StaffContext, now: Date, timeZone: string): Promise<void> {
  for (const story of CLINIC_PATIENTS) {
    const chart = linkedChart(story, nurse.clinic, now);
    const email = `${foldName(firstName(story.name))}@smidgen.example`;
    const lastSyncAt = instantOf(subDays(now, story.daysSinceSync));
    const accountId = await resetAccount(nurse, email, [chart], { timeZone, lastSyncAt });
    await addLink(nurse, accountId, chart);
  }
}

async function seedCodes({ database, clinic, clock }: StaffContext): Promise<void> {
  for (const { code, madeAt, ...content } of demoCodes(clock.now())) {
    await database.delete(linkCodes).where(and(eq(linkCodes.code, code), isNull(linkCodes.usedAt)));
    // A developer's patient who used the code keeps their link, under other letters.
    await database.update(linkCodes).set({ code: randomCode() }).where(eq(linkCodes.code, code));
    await database.insert(linkCodes).values({ ...newCodeRow(clinic.id, content, madeAt), code });
  }
}

/** Writes the demo accounts afresh, dated from today. It touches no other account. */
export async function seedDemo(
  services: Services,
  database: Database,
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
): Promise<void> {
  const now = new TZDate(services.clock.now(), timeZone);
  const nurse = await addStaff(await findOrAddClinic(services, database), NURSE);
  await seedFamily(nurse, now, timeZone);
  await seedClinicPatients(nurse, now, timeZone);
  await seedCodes(nurse);
}
