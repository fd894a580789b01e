import { STANDARD_ACTION_PLAN } from '@smidgen/core';
import { SEEDED_PASSWORD } from '@smidgen/dev/local-api/seed';
import {
  aChart,
  aClinicPlan,
  aMedication,
  aProtocol,
  ILLNESS_HALVES,
  MAYA_ID,
  pausedAt,
  reactionAt,
  THEO,
} from '@smidgen/dev/samples';
import request from 'supertest';
import { START, type TestApi } from '../harness';
import { aCodeRequest, daysAgo, newColleague, newPatient, UP_ONE_STEP } from './portal';

export interface Route {
  /** As it is mounted, such as "GET /portal-api/patients/:id". */
  name: string;
  isFor: 'anyone' | 'family' | 'staff' | 'admin';
  /** What those whom it is for get. */
  status: number;
  body?: object;
  /** What another family or clinic gets, where the path holds an id that is not theirs. */
  forOthers?: number;
}

const protocol = aProtocol({ steps: aProtocol().steps.slice(3, 4), rules: [ILLNESS_HALVES] });
const clinicPlan = aClinicPlan();
const stranger = { email: 'nobody@example.com', password: SEEDED_PASSWORD };
const unknownCode = { code: 'ACDE3467' };
const note = 'Seen today';
const nextVisit = { day: '2027-03-15', timeOfDay: '10:00' };

function routesFor(isFor: Route['isFor'], rows: [string, number, object?, number?][]): Route[] {
  return rows.map(([name, status, body, forOthers = name.includes(':id') ? 404 : status]) => ({
    name,
    isFor,
    status,
    body,
    forOthers,
  }));
}

export const ROUTES = [
  ...routesFor('anyone', [
    ['GET /health', 200],
    ['POST /auth/sign-up', 400, {}],
    ['POST /auth/sign-in', 401, stranger],
    ['POST /auth/refresh', 401, { refreshToken: 'unknown' }],
    ['POST /auth/sign-out', 204, { refreshToken: 'unknown' }],
    ['POST /auth/reset-request', 204, stranger],
    ['POST /auth/reset-confirm', 400, { ...stranger, code: '12345678' }],
    ['POST /portal-api/session', 401, stranger],
    ['DELETE /portal-api/session', 204],
    ['POST /portal-api/invitations/preview', 410, { token: 'unknown' }],
    ['POST /portal-api/invitations/accept', 410, { token: 'unknown', password: SEEDED_PASSWORD }],
    ['POST /portal-api/password/reset-request', 204, { email: stranger.email }],
    ['POST /portal-api/password/reset-confirm', 400, { ...stranger, code: '12345678' }],
  ]),
  ...routesFor('family', [
    ['GET /sync', 200],
    ['POST /sync', 200, { records: [] }],
    ['DELETE /patients/:id', 204, undefined, 204],
    ['POST /patients/:id/unlink', 200, { linkId: clinicPlan.linkId }],
    ['POST /link-codes/preview', 410, unknownCode],
    [
      'POST /link-codes/redeem',
      410,
      { ...unknownCode, patient: aChart({ patient: THEO }).patient },
    ],
    ['GET /phones', 200],
    ['POST /phones/name', 204, { name: 'Dad' }],
    ['DELETE /phones/:id', 204, undefined, 204],
    ['GET /account', 200],
    ['POST /account/accept-disclaimer', 200],
    ['POST /account/email-code', 204],
    ['POST /account/change-email', 204, stranger],
    ['POST /account/confirm-email', 400, { ...stranger, code: '12345678' }],
    [
      'POST /account/change-password',
      204,
      { currentPassword: SEEDED_PASSWORD, newPassword: 'another password' },
    ],
    ['DELETE /account', 204, { password: SEEDED_PASSWORD }],
    ['GET /subscription', 200],
    ['POST /subscription/trial', 200, { plan: 'monthly' }],
    ['POST /subscription/manage', 200, { action: 'cancel' }],
    ['POST /subscription/restore', 200],
  ]),
  ...routesFor('staff', [
    ['GET /portal-api/session', 200],
    ['GET /portal-api/clinic', 200],
    ['GET /portal-api/restore-check', 200],
    ['GET /portal-api/patients', 200],
    ['GET /portal-api/patients/:id', 200],
    ['GET /portal-api/patients/:id/log', 200],
    ['GET /portal-api/patients/:id/log.csv', 200],
    ['GET /portal-api/patients/:id/chart', 200],
    ['GET /portal-api/patients/:id/summary', 200],
    ['PUT /portal-api/patients/:id/protocol', 200, { version: 1, protocol }],
    ['PUT /portal-api/patients/:id/action-plan', 200, { version: 1, actionPlan: null }],
    ['PUT /portal-api/patients/:id/medications', 200, { version: 1, medications: [aMedication()] }],
    ['POST /portal-api/patients/:id/step', 200, { ...UP_ONE_STEP, note }],
    [
      'POST /portal-api/patients/:id/visits',
      200,
      {
        outcome: 'tolerated',
        at: START,
        dose: { ...UP_ONE_STEP, watchedMinutes: 60 },
        nextVisit,
        note,
      },
    ],
    ['POST /portal-api/patients/:id/undo-visit', 409, { visitId: 'unknown' }],
    ['POST /portal-api/patients/:id/next-visit', 200, { nextVisit }],
    [
      'POST /portal-api/patients/:id/lower-dose',
      200,
      { stages: [{ percentOfDose: 50, doseCount: 2 }], note },
    ],
    ['POST /portal-api/patients/:id/staff-notes', 200, { text: note, followUpOn: nextVisit.day }],
    ['POST /portal-api/patients/:id/follow-up-done', 200, { noteId: MAYA_ID }],
    [
      'PUT /portal-api/patients/:id/contact',
      200,
      { chartNumber: '20417', parentName: 'Dana', parentPhone: '202 555 0117' },
    ],
    ['POST /portal-api/patients/:id/pause', 409, { note }],
    ['POST /portal-api/patients/:id/resume', 200, { note }],
    ['POST /portal-api/patients/:id/release-hold', 200, { holdKeys: ['held:severe'], note }],
    ['POST /portal-api/patients/:id/reviews', 200, { reviewKeys: ['reaction:1'] }],
    ['POST /portal-api/patients/:id/unlink', 204],
    ['GET /portal-api/protocols', 200],
    ['POST /portal-api/protocols', 201, { content: protocol }],
    ['GET /portal-api/protocols/:id', 200],
    ['PUT /portal-api/protocols/:id', 200, { version: 1, content: protocol }],
    ['DELETE /portal-api/protocols/:id', 204],
    ['GET /portal-api/action-plans', 200],
    ['POST /portal-api/action-plans', 201, { content: STANDARD_ACTION_PLAN }],
    ['GET /portal-api/action-plans/:id', 200],
    [
      'PUT /portal-api/action-plans/:id',
      200,
      { version: 1, content: { ...STANDARD_ACTION_PLAN, name: 'Renamed' } },
    ],
    ['DELETE /portal-api/action-plans/:id', 204],
    ['GET /portal-api/link-codes', 200],
    ['POST /portal-api/link-codes', 201, aCodeRequest({ patientName: 'Eli', protocol })],
    ['POST /portal-api/link-codes/:id/revoke', 204],
  ]),
  ...routesFor('admin', [
    ['PUT /portal-api/clinic', 204, { name: 'Renamed', phone: '202 555 0111' }],
    ['POST /portal-api/staff', 409, { name: 'Ivy', email: 'nurse@example.com', role: 'admin' }],
    ['POST /portal-api/staff/:id/invitation', 204],
    ['PUT /portal-api/staff/:id/role', 204, { role: 'admin' }],
    ['DELETE /portal-api/staff/:id', 204],
    ['GET /portal-api/audit', 200],
    ['POST /portal-api/restore-check/done', 204],
  ]),
];

/** A clinic with one of everything that a path can name, each with "Private" in its name. */
export async function clinicWithEverything(api: TestApi) {
  const entries = [reactionAt(daysAgo(2), { id: 'held', tier: 'severe' }), pausedAt(daysAgo(1))];
  const {
    staff: admin,
    phone,
    chart,
  } = await newPatient(api, { patient: { name: 'Private' }, clinicPlan, entries });
  const nurse = await newColleague(api, admin, {
    name: 'Private nurse',
    email: 'nurse@example.com',
  });
  await admin.post('/staff', { name: 'Private', email: 'invited@example.com', role: 'member' });

  const idOfNew = async (path, body) => (await admin.post(path, body).expect(201)).body.id;
  const ids = {
    '/patients': MAYA_ID,
    '/phones': (await phone.get('/phones')).body.phones[0].id,
    '/portal-api/patients': chart.clinicPlan.linkId,
    '/portal-api/staff': (await admin.read('/clinic')).staff.find(({ name }) => name === 'Private')
      .id,
    '/portal-api/protocols': await idOfNew('/protocols', {
      content: { ...protocol, name: 'Private' },
    }),
    '/portal-api/action-plans': await idOfNew('/action-plans', {
      content: { ...STANDARD_ACTION_PLAN, name: 'Private' },
    }),
    '/portal-api/link-codes': await idOfNew(
      '/link-codes',
      aCodeRequest({ patientName: 'Private', birthDate: '2018-02-03' }),
    ),
  };

  function call(
    { name, body }: Pick<Route, 'name' | 'body'>,
    headers: object,
    id?: string,
  ): request.Test {
    const [method, pattern] = name.split(' ');
    const path = pattern.replace(':id', id ?? ids[pattern.split('/:id')[0]]);
    return request(api.url)[method.toLowerCase()](path).set(headers).send(body);
  }

  return { admin, nurse, phone, call };
}

export const asPhone = ({ accessToken }) => ({ Authorization: `Bearer ${accessToken}` });
export const asBrowser = ({ cookie }) => ({ Cookie: cookie });
