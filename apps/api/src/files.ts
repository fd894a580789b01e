import { fileURLToPath } from 'node:url';

// These hold from src/ and from the bundles in dist/ alike.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
export const PORTAL_FOLDER = fileURLToPath(new URL('../../portal/dist', import.meta.url));
