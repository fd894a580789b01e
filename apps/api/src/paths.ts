import { fileURLToPath } from 'node:url';

// This file stays at the top of src/, so that these paths also hold from the bundles in dist/.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
export const PORTAL_FOLDER = fileURLToPath(new URL('../../portal/dist', import.meta.url));
