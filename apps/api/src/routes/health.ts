import { Router } from 'express';
import { ApiError } from '../errors';
import { describeError } from '../logger';
import type { Services } from '../services/services';

export function createHealthRouter({ repositories, logger }: Services): Router {
  return Router().get('/health', async (_request, response) => {
    try {
      await repositories.checkHealth();
    } catch (error) {
      logger.error(describeError(error), 'health check failed');
      throw new ApiError(503, 'database_unavailable', 'The database does not answer.');
    }
    response.json({ status: 'ok' });
  });
}
