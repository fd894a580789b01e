import {
  changeRoleSchema,
  clinicDetailsSchema,
  inviteStaffSchema,
  pageQuerySchema,
} from '@smidgen/core';
import { Router } from 'express';
import { parseInput } from '../../input';
import { limitTries } from '../../services/throttle';
import { asAdmin, asStaff } from '../access/cookie';
import { listAuditEvents } from '../audit';
import { changeClinic, readClinic } from '../clinic/details';
import { changeRole, inviteAgain, inviteStaff, removeStaff } from '../clinic/staff';
import type { PortalServices } from '../context';
import { idInPath } from '../refusals';

export function createClinicRouter(services: PortalServices): Router {
  const router = Router();

  router.get('/clinic', async (request, response) => {
    response.json(await readClinic(await asStaff(services, request)));
  });

  router.put('/clinic', async (request, response) => {
    const context = await asAdmin(services, request);
    await changeClinic(context, parseInput(clinicDetailsSchema, request.body));
    response.status(204).end();
  });

  router.post('/staff', async (request, response) => {
    const context = await asAdmin(services, request);
    const invitee = parseInput(inviteStaffSchema, request.body);
    await limitTries(services, { action: 'invite', account: invitee.email, address: request.ip });
    await inviteStaff(context, invitee);
    response.status(204).end();
  });

  router.post('/staff/:id/invitation', async (request, response) => {
    const context = await asAdmin(services, request);
    const id = idInPath(request.params.id);
    await limitTries(services, { action: 'invite', account: id, address: request.ip });
    await inviteAgain(context, id);
    response.status(204).end();
  });

  router.put('/staff/:id/role', async (request, response) => {
    const context = await asAdmin(services, request);
    const { role } = parseInput(changeRoleSchema, request.body);
    await changeRole(context, idInPath(request.params.id), role);
    response.status(204).end();
  });

  router.delete('/staff/:id', async (request, response) => {
    const context = await asAdmin(services, request);
    await removeStaff(context, idInPath(request.params.id));
    response.status(204).end();
  });

  router.get('/audit', async (request, response) => {
    const context = await asAdmin(services, request);
    const { page } = parseInput(pageQuerySchema, request.query);
    response.json(await listAuditEvents(context, page));
  });

  return router;
}
