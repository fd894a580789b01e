import { TZDate } from '@date-fns/tz';
import type { Database } from '@smidgen/api/src/db/database';
import { clinicContact, clinics, linkCodes } from '@smidgen/api/src/db/schema';
import type { StaffContext } from '@smidgen/api/src/clinic/context';
import { newCodeRow, randomCode } from '@smidgen/api/src/clinic/link-codes';
import { markReviewed } from '@smidgen/api/src/clinic/patients/mark-reviewed';
import { addStaffNote } from '@smidgen/api/src/clinic/patients/staff-notes';
import { addTemplate } from '@smidgen/api/src/clinic/templates';
import type { Services } from '@smidgen/api/src/services';
import {
  dayOf,
  firstName,
  foldName,
  instantOf,
  latestDose,
  shiftDay,
  type PatientChart,
} from '@smidgen/core';
import { addMinutes, subDays } from 'date-fns';
import { and, eq, isNull } from 'drizzle-orm';
import { pushEdit } from '../local-api/seed-charts';
import { addClinic, addLink, addStaff } from '../local-api/seed-clinic';
import { resetAccount } from './accounts';
import { CLINIC_PATIENTS } from './clinic-patients';
import { demoCodes } from './codes';
import { demoFamilyCharts } from './family';
import { DEMO_LOGINS } from './logins';
import {
  CANADIAN_LADDER,
  PEANUT_LADDER,
  SUBLINGUAL_PEANUT,
  THREE_FOODS,
  ladderOf,
} from './protocols';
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
  for (const protocol of [
    PEANUT_LADDER,
    CANADIAN_LADDER,
    SUBLINGUAL_PEANUT,
    THREE_FOODS,
    ladderOf('Milk'),
  ]) {
    await addTemplate(admin, 'protocol', protocol);
  }
  return admin;
}

async function reviewReactions(nurse: StaffContext, { clinicPlan }: PatientChart): Promise<void> {
  if (!clinicPlan) return;
  await markReviewed(nurse, clinicPlan.linkId, [['reaction', Number.MAX_SAFE_INTEGER]]);
}

async function noteCall(
  nurse: StaffContext,
  { clinicPlan }: PatientChart,
  now: Date,
): Promise<void> {
  if (!clinicPlan) return;
  const note = {
    text: 'Reached Dana. Itch lasts 10 minutes.',
    followUpOn: shiftDay(dayOf(now), 4),
  };
  await addStaffNote(nurse, clinicPlan.linkId, note, 'demo-call');
}

/** So that the portal has an earlier version to show. */
async function editLatestDose(
  services: Services,
  accountId: string,
  chart: PatientChart,
  now: Date,
): Promise<void> {
  const dose = latestDose(chart.entries, now);
  if (!dose) return;
  const editedAt = instantOf(addMinutes(dose.createdAt, 20));
  const data = { ...dose, note: `${dose.note}, after dinner`, editedAt };
  await pushEdit(services, accountId, data);
}

async function seedFamily(nurse: StaffContext, now: Date, timeZone: string): Promise<void> {
  const { maya, theo, iris } = demoFamilyCharts(now, nurse.clinic);
  const accountId = await resetAccount(nurse, DEMO_LOGINS.family.email, [maya, theo, iris], {
    timeZone,
  });
  const parent = { parentName: 'Dana Ellis', parentPhone: '(202) 555-0117' };
  await addLink(nurse, accountId, maya, { ...parent, chartNumber: '20417' });
  await addLink(nurse, accountId, iris, { ...parent, chartNumber: '19862' });
  await reviewReactions(nurse, maya);
  await reviewReactions(nurse, iris);
  await noteCall(nurse, maya, now);
  await editLatestDose(nurse, accountId, maya, now);

  const { sessions } = nurse.repositories;
  const [seededPhone] = await sessions.list(accountId);
  if (seededPhone) await sessions.rename({ accountId, sessionId: seededPhone.id }, 'Dad');
}

async function seedClinicPatients(nurse: StaffContext, now: Date, timeZone: string): Promise<void> {
  for (const [index, story] of CLINIC_PATIENTS.entries()) {
    const chart = linkedChart(story, nurse.clinic, now);
    const email = `${foldName(firstName(story.name))}@smidgen.example`;
    const lastSyncAt = instantOf(subDays(now, story.daysSinceSync));
    const accountId = await resetAccount(nurse, email, [chart], { timeZone, lastSyncAt });
    const contact = {
      chartNumber: `${20500 + index * 37}`,
      parentPhone: `(202) 555-0${120 + index}`,
    };
    await addLink(nurse, accountId, chart, contact);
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
