import type { Page } from '@playwright/test';
import { DEMO_LOGINS } from '../demo/logins';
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

async function letSessionEnd(page: Page): Promise<void> {
  await page.getByText(MAYA).waitFor();
  await page.clock.fastForward('31:00');
}

export const PORTAL_SCENES: PortalScene[] = [
  { name: 'sign-in', path: '/', signedOut: true, shows: 'Forgot your password?' },
  { name: 'reset-password', path: '/reset-password', signedOut: true, shows: 'Send code' },
  { name: 'invitation', path: '/', steps: openInvitation, shows: 'Accept invitation' },
  { name: 'session-ended', path: '/', steps: letSessionEnd, shows: 'Sign in to carry on' },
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
    shows: 'Received',
  },
  {
    name: 'log-on-hold',
    path: '/',
    press: ['Inês Duarte'],
    steps: (page) => page.getByText('What was done').click(),
    shows: 'Received',
  },
  { name: 'log-paused', path: '/', press: ['Grace O’Neill'], shows: 'Received' },
  { name: 'log-silent', path: '/', press: ['Sam Okafor'], shows: 'Received' },
  { name: 'release-hold', path: '/', press: ['Inês Duarte', 'Release hold'], shows: 'Cancel' },
  {
    name: 'change-step',
    path: '/',
    press: [MAYA, 'Change step'],
    steps: (page) => page.getByLabel('New step').selectOption('step-6'),
    shows: 'more than double',
  },
  { name: 'unlink', path: '/', press: [MAYA, 'Unlink'], shows: 'loses access' },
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
