import { TZDate } from '@date-fns/tz';
import type { StaffContext } from '@smidgen/api/src/clinic/context';
import type { PullReport } from '@smidgen/api/src/db/repositories';
import { shiftDay, timeOnDay, type LinkedPatient, type NewLinkCode } from '@smidgen/core';
import { SEEDED_PASSWORD } from '@smidgen/dev/local-api/seed';
import { addClinic, addLinkedFamily, addStaff } from '@smidgen/dev/local-api/seed-clinic';
import {
  aChart,
  aClinicPlan,
  aProtocol,
  MAYA_ID,
  plain,
  type ChartFacts,
} from '@smidgen/dev/samples';
import request from 'supertest';
import { dataIn, phoneOf, post, START, type Phone, type TestApi } from '../harness';

export const TODAY = START.slice(0, 10);
export const UP_ONE_STEP = { version: 1, stepId: 'step-5', fromMg: 20, toMg: 40 };

/** In UTC, counted from the day on which each test starts. It starts at noon. */
export function daysAgo(days: number, timeOfDay = '09:00'): Date {
  return timeOnDay(shiftDay(TODAY, -days), timeOfDay, new TZDate(START, 'UTC'));
}

export function signIn(api: TestApi, email: string, password = SEEDED_PASSWORD) {
  return post(api, '/portal-api/session', { email, password });
}

/** A browser that keeps the cookie from this response. */
export function browserAfter(api: TestApi, response: request.Response) {
  const cookie = response.get('Set-Cookie')[0].split(';')[0];
  const call = (method: string, path: string): request.Test =>
    request(api.url)[method](`/portal-api${path}`).set('Cookie', cookie);

  return {
    cookie,
    get: (path: string) => call('get', path),
    post: (path: string, body?: object) => call('post', path).send(body),
    put: (path: string, body?: object) => call('put', path).send(body),
    delete: (path: string) => call('delete', path),
    read: async (path: string) => (await call('get', path).expect(200)).body,
  };
}

export async function browserOf(api: TestApi, { email }: { email: string }) {
  return browserAfter(api, await signIn(api, email).expect(200));
}

async function signedIn(api: TestApi, context: StaffContext) {
  return { ...context.staff, ...(await browserOf(api, context.staff)), context };
}

export type Staff = Awaited<ReturnType<typeof signedIn>>;

/** The signed-in admin of a new clinic. */
export async function newAdmin(api: TestApi, clinicName = 'Riverside Allergy'): Promise<Staff> {
  return signedIn(api, await addClinic(api.services, api.database, { name: clinicName }));
}

export async function newColleague(api: TestApi, { context }: Staff, facts = {}): Promise<Staff> {
  return signedIn(api, await addStaff(context, facts));
}

/** Maya on 20 mg since today, linked to the staff member's clinic, on a phone that has just synced. */
export async function linkPatient(
  api: TestApi,
  staff: Staff,
  facts: ChartFacts = {},
  report: Partial<PullReport> = {},
) {
  const clinicPlan = aClinicPlan({ stepSince: TODAY });
  const chart = aChart({ clinicPlan, addedAt: facts.entries ? undefined : api.now, ...facts });
  const phone = phoneOf(api, await addLinkedFamily(staff.context, [chart], report));
  const path = `/patients/${chart.clinicPlan.linkId}`;
  const read = (): Promise<LinkedPatient> => staff.read(path);
  return { staff, phone, chart, path, read };
}

/** A new clinic with one patient. */
export async function newPatient(api: TestApi, facts?: ChartFacts, report?: Partial<PullReport>) {
  return linkPatient(api, await newAdmin(api), facts, report);
}

export function aCodeRequest(facts: Partial<NewLinkCode> = {}): NewLinkCode {
  const { name: patientName, birthDate } = aChart().patient;
  const plan = { protocol: aProtocol(), stepId: 'step-4', actionPlan: null, medications: [] };
  return { patientName, birthDate, ...plan, ...facts };
}

export function redeem(
  phone: Phone,
  code: string,
  facts: ChartFacts['patient'] = {},
  answers = {},
) {
  const { patient } = aChart({ patient: facts });
  return phone.post('/link-codes/redeem', { code, patient, ...answers });
}

export async function pulled(phone: Phone, type: string) {
  return dataIn(await phone.pull(), type);
}

/** Ends the link that the patient has now. */
export async function unlink(phone: Phone, patientId = MAYA_ID) {
  const { linkId } = (await pulled(phone, 'clinicPlan')).find(
    (plan) => plan.patientId === patientId,
  );
  return phone.post(`/patients/${patientId}/unlink`, { linkId }).expect(200);
}

export function alertLabels({ alerts }: Pick<LinkedPatient, 'alerts'>): string[] {
  return alerts.map(({ label }) => plain(label));
}
