import { setTimeout } from 'node:timers/promises';
import { Router } from 'express';
import { databaseUnavailable } from '../errors';
import type { Services } from '../services';

/** A probe gives up sooner than a query does. */
const DEADLINE_MS = 2000;

async function failAtDeadline(): Promise<never> {
  await setTimeout(DEADLINE_MS, null, { ref: false });
  throw databaseUnavailable();
}

export function createHealthRouter({ repositories }: Services): Router {
  return Router().get('/health', async (_request, response) => {
    await Promise.race([repositories.checkHealth(), failAtDeadline()]);
    response.json({ status: 'ok' });
  });
}
