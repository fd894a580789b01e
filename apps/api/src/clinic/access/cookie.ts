import type { CookieOptions, Request, Response } from 'express';
import { ApiError, signedOut } from '../../errors';
import type { PortalServices, StaffContext } from '../context';
import { endSession, renewSession, type StartedSession } from './sessions';

const COOKIE_NAME = 'smidgen_staff';

type WithCookies = Pick<Request, 'cookies'>;

function cookieOptions({ settings }: PortalServices): CookieOptions {
  const secure = new URL(settings.publicUrl).protocol === 'https:';
  return { httpOnly: true, sameSite: 'strict', secure, path: '/portal-api' };
}

function tokenOf(request: WithCookies): string {
  const token: unknown = request.cookies[COOKIE_NAME];
  return typeof token === 'string' ? token : '';
}

export function sendSignedIn(
  services: PortalServices,
  response: Response,
  { token, session }: StartedSession,
): void {
  response.cookie(COOKIE_NAME, token, cookieOptions(services)).json(session);
}

export async function signOut(
  services: PortalServices,
  request: WithCookies,
  response: Response,
): Promise<void> {
  await endSession(services, tokenOf(request));
  response.clearCookie(COOKIE_NAME, cookieOptions(services)).status(204).end();
}

export async function requireStaff(
  services: PortalServices,
  request: WithCookies,
): Promise<StaffContext> {
  const session = await renewSession(services, tokenOf(request));
  if (!session) throw signedOut();
  return { ...services, ...session };
}

export async function requireAdmin(
  services: PortalServices,
  request: WithCookies,
): Promise<StaffContext> {
  const context = await requireStaff(services, request);
  if (context.staff.role !== 'admin') {
    throw new ApiError(403, 'admin_only', 'Only an admin of your clinic can do this.');
  }
  return context;
}
