import { startTrialSchema, subscriptionChangeSchema } from '@smidgen/core';
import { Router } from 'express';
import { parseInput } from '../../http/input';
import { createAuthenticator } from '../account/authenticate';
import type { Services } from '../../services';
import {
  describeSubscription,
  withCancellationUndone,
  withChange,
  withTrial,
} from '../account/subscriptions';

export function createSubscriptionRouter(services: Services): Router {
  const { clock, settings } = services;
  const { subscriptions } = services.repositories;
  const authenticate = createAuthenticator(services);
  const router = Router();

  router.get('/subscription', async (request, response) => {
    const { accountId } = await authenticate(request);
    const stored = await subscriptions.find(accountId);
    response.json(describeSubscription(stored, settings, clock.now()));
  });

  router.post('/subscription/trial', async (request, response) => {
    const { accountId } = await authenticate(request);
    const { plan } = parseInput(startTrialSchema, request.body);
    const now = clock.now();
    const changed = await subscriptions.change(accountId, (stored) => withTrial(stored, plan, now));
    response.json(describeSubscription(changed, settings, now));
  });

  router.post('/subscription/manage', async (request, response) => {
    const { accountId } = await authenticate(request);
    const change = parseInput(subscriptionChangeSchema, request.body);
    const now = clock.now();
    const changed = await subscriptions.change(accountId, (stored) =>
      withChange(stored, change, now),
    );
    response.json(describeSubscription(changed, settings, now));
  });

  router.post('/subscription/restore', async (request, response) => {
    const { accountId } = await authenticate(request);
    const now = clock.now();
    const changed = await subscriptions.change(accountId, (stored) =>
      withCancellationUndone(stored, now),
    );
    response.json(describeSubscription(changed, settings, now));
  });

  return router;
}
