import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

/** The Expo project that hands the app its dev services. */
export const DEV_FOLDER = fileURLToPath(new URL('.', import.meta.url));

/** A script for Node, so that starting it needs no shell on any system. */
export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
