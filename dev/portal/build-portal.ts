import { build } from 'vite';
import { PORTAL_FOLDER } from './local-portal';

export async function buildPortal(): Promise<void> {
  await build({ root: PORTAL_FOLDER, logLevel: 'warn' });
}
