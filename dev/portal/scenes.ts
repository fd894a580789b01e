import type { Page } from '@playwright/test';
import { DEMO_LOGINS } from '../demo/logins';
import { addClinic, addLinkedFamily } from '../local-api/seed-clinic';
import { LONGEST_CLINIC_NAME, LONGEST_NAME, theLongestChart } from '../samples';
import type { LocalPortal } from './local-portal';
import { press } from './press';

/** One view of the portal on the demo data, for a picture and for the accessibility test. */
interface PortalScene {
  name: string;
  path: string;
  signedOut?: boolean;
  /** The links and buttons to press, in order. */
  press?: string[];
  steps?: (page: Page, portal: LocalPortal) => Promise<unknown>;
  /** Text that shows once the view is complete. */
  shows: string;
}

const MAYA = 'Maya Ellis';

async function openInvitation(page: Page, portal: LocalPortal): Promise<void> {
  const data = { name: 'Tom Becker', email: 'tom@riverside.example', role: 'member' };
  await page.request.post(`${portal.url}/portal-api/staff`, { data });
  const token = portal.sentMail.at(-1)?.text.match(/#[\w-]+/)?.[0];
  await page.goto(`${portal.url}/accept-invitation${token}`);
}

async function mistypeCurrentDose(page: Page): Promise<void> {
  await page.getByRole('group', { name: 'Step 4' }).getByLabel('Dose').fill('200');
  await press(page, 'Save');
}

async function openProtocolsOffline(page: Page): Promise<void> {
  await page.getByText(MAYA).waitFor();
  await page.route('**/portal-api/**', (route) => route.abort());
  await press(page, 'Protocols');
}

async function openAfterRestore(page: Page, portal: LocalPortal): Promise<void> {
  // A real restore would show on the scenes that follow, since they share one database.
  const json = { restoredAt: portal.clock.now().toISOString() };
  await page.route('**/portal-api/restore-check', (route) => route.fulfill({ json }));
  await page.reload();
}

async function openRestoreChecks(page: Page, portal: LocalPortal): Promise<void> {
  await openAfterRestore(page, portal);
  await press(page, 'What to check');
}

async function letSessionEnd(page: Page): Promise<void> {
  await page.getByText(MAYA).waitFor();
  await page.clock.fastForward('31:00');
}

async function fillLowerDose(page: Page): Promise<void> {
  await page.getByLabel('Give', { exact: true }).fill('50');
  await page.getByLabel('For', { exact: true }).fill('2');
}

async function keepCashew(page: Page): Promise<void> {
  await page.getByLabel('Tolerated').check();
  await page.getByRole('combobox', { name: 'Cashew' }).selectOption('Keep');
}

/** Signs in to a clinic whose one patient has the longest names and five foods. */
function inLongestClinic(...controls: string[]): PortalScene['steps'] {
  return async (page, portal) => {
    const admin = await addClinic(portal.services, portal.database, { name: LONGEST_CLINIC_NAME });
    await addLinkedFamily(admin, [theLongestChart()]);
    await portal.signIn(page, admin.staff.email);
    await page.goto(portal.url);
    for (const name of controls) await press(page, name);
  };
}

export const PORTAL_SCENES: PortalScene[] = [
  { name: 'sign-in', path: '/', signedOut: true, shows: 'Forgot your password?' },
  { name: 'reset-password', path: '/reset-password', signedOut: true, shows: 'Send code' },
  { name: 'invitation', path: '/', steps: openInvitation, shows: 'Accept invitation' },
  { name: 'session-ended', path: '/', steps: letSessionEnd, shows: 'Sign in to carry on' },
  { name: 'restored', path: '/', steps: openAfterRestore, shows: 'Please check your staff' },
  {
    name: 'restored-checks',
    path: '/',
    steps: openRestoreChecks,
    shows: 'I have checked all three',
  },
  { name: 'offline', path: '/', steps: openProtocolsOffline, shows: 'This didn’t load' },
  { name: 'not-found', path: '/nowhere', shows: 'There is nothing here' },
  { name: 'patients', path: '/', shows: MAYA },
  {
    name: 'patients-no-match',
    path: '/',
    steps: (page) => page.getByRole('searchbox').fill('Nobody'),
    shows: 'No patient matches',
  },
  {
    name: 'log',
    path: '/',
    press: [MAYA],
    steps: (page) => page.getByText('earlier version').click(),
    shows: 'Taken / planned',
  },
  {
    name: 'log-on-hold',
    path: '/',
    press: ['Inês Duarte'],
    steps: (page) => page.getByText('What was done').click(),
    shows: 'Taken / planned',
  },
  { name: 'log-foods', path: '/', press: ['Iris Ellis'], shows: 'Taken / planned' },
  { name: 'log-paused', path: '/', press: ['Grace O’Neill'], shows: 'Taken / planned' },
  { name: 'log-silent', path: '/', press: ['Sam Okafor'], shows: 'Taken / planned' },
  {
    name: 'release-hold',
    path: '/',
    press: ['Inês Duarte', 'Release hold', 'Start on a lower dose'],
    steps: fillLowerDose,
    shows: 'Lower dose 1 of 2',
  },
  {
    name: 'lower-dose',
    path: '/',
    press: [MAYA, 'More', 'Lower the dose'],
    steps: fillLowerDose,
    shows: 'Lower dose 1 of 2',
  },
  {
    name: 'record-visit',
    path: '/',
    press: [MAYA, 'Record visit'],
    steps: (page) => page.getByLabel('Tolerated').check(),
    shows: 'No dose at home today',
  },
  {
    name: 'record-visit-foods',
    path: '/',
    press: ['Iris Ellis', 'Record visit', 'Add a food'],
    steps: keepCashew,
    shows: 'No dose at home today',
  },
  { name: 'pause', path: '/', press: [MAYA, 'More', 'Pause dosing'], shows: 'Dose again on' },
  { name: 'staff-note', path: '/', press: [MAYA, 'Add a note'], shows: 'Follow up on' },
  {
    name: 'change-step',
    path: '/',
    press: [MAYA, 'More', 'Change step'],
    steps: (page) => page.getByLabel('New step').selectOption('step-6'),
    shows: 'more than double',
  },
  { name: 'unlink', path: '/', press: [MAYA, 'More', 'Unlink'], shows: 'loses access' },
  { name: 'patient-protocol', path: '/', press: [MAYA, 'Protocol'], shows: 'Add step' },
  {
    name: 'confirm-dose',
    path: '/',
    press: [MAYA, 'Protocol'],
    steps: mistypeCurrentDose,
    shows: 'Check before saving',
  },
  { name: 'patient-rules', path: '/', press: [MAYA, 'Rules', 'Yes'], shows: 'Reduce to' },
  { name: 'patient-action-plan', path: '/', press: [MAYA, 'Action plan'], shows: 'Add action' },
  { name: 'medications', path: '/', press: [MAYA, 'Medications'], shows: 'Add medication' },
  { name: 'protocols', path: '/protocols', shows: 'Sublingual peanut' },
  { name: 'protocol', path: '/protocols', press: ['Sublingual peanut'], shows: 'Add step' },
  {
    name: 'protocol-foods',
    path: '/protocols',
    press: ['Peanut, cashew and egg'],
    shows: 'Add step',
  },
  { name: 'protocol-incomplete', path: '/protocols/new', press: ['Save'], shows: 'Enter the food' },
  { name: 'action-plans', path: '/action-plans', shows: 'Standard action plan' },
  { name: 'action-plan', path: '/action-plans/new', shows: 'Add action' },
  { name: 'link-codes', path: '/link-codes', shows: 'Copy or print' },
  { name: 'link-code', path: '/link-codes', press: ['Copy or print'], shows: 'It works once' },
  { name: 'new-link-code', path: '/link-codes/new', shows: 'Make link code' },
  { name: 'add-medication', path: '/link-codes/new', press: ['Add medication'], shows: 'Cancel' },
  { name: 'clinic', path: '/clinic', shows: 'Nina Park' },
  { name: 'invite-staff', path: '/clinic', press: ['Invite staff'], shows: 'Send invitation' },
  { name: 'audit', path: '/clinic/audit', shows: 'Signed in' },
  { name: 'longest-patients', path: '/', steps: inLongestClinic(), shows: LONGEST_NAME },
  {
    name: 'longest-log',
    path: '/',
    steps: inLongestClinic(LONGEST_NAME),
    shows: 'Taken / planned',
  },
  {
    name: 'longest-visit',
    path: '/',
    steps: inLongestClinic(LONGEST_NAME, 'Record visit'),
    shows: 'Save visit',
  },
];

/** The page needs Playwright's clock, set to the portal's time. */
export async function openPortalScene(
  scene: PortalScene,
  page: Page,
  portal: LocalPortal,
): Promise<void> {
  if (!scene.signedOut) await portal.signIn(page, DEMO_LOGINS.admin.email);

  await page.goto(portal.url + scene.path);
  for (const name of scene.press ?? []) await press(page, name);
  await scene.steps?.(page, portal);

  await page.getByText(scene.shows).first().waitFor();
  await page
    .getByRole('progressbar', { includeHidden: true })
    .first()
    .waitFor({ state: 'detached' });
}
