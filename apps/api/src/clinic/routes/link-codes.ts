import { newLinkCodeSchema, pageQuerySchema } from '@smidgen/core';
import { Router } from 'express';
import { idInPath, parseInput } from '../../http/input';
import { requireStaff } from '../access/cookie';
import type { PortalServices } from '../context';
import { issueLinkCode, listLinkCodes, revokeLinkCode } from '../link-codes';

export function createLinkCodesRouter(services: PortalServices): Router {
  const router = Router();

  router.get('/link-codes', async (request, response) => {
    const context = await requireStaff(services, request);
    const { page } = parseInput(pageQuerySchema, request.query);
    response.json(await listLinkCodes(context, page));
  });

  router.post('/link-codes', async (request, response) => {
    const context = await requireStaff(services, request);
    const input = parseInput(newLinkCodeSchema, request.body);
    response.status(201).json(await issueLinkCode(context, input));
  });

  router.post('/link-codes/:id/revoke', async (request, response) => {
    const context = await requireStaff(services, request);
    await revokeLinkCode(context, idInPath(request.params.id));
    response.status(204).end();
  });

  return router;
}
