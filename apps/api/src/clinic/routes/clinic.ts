import {
  auditQuerySchema,
  changeRoleSchema,
  clinicDetailsSchema,
  inviteStaffSchema,
} from '@smidgen/core';
import { Router } from 'express';
import { idInPath, parseInput } from '../../http/input';
import { limitTries } from '../../auth/throttle';
import { requireAdmin, requireStaff } from '../access/cookie';
import { listAuditEvents } from '../admin/list-audit';
import { changeClinic, readClinic } from '../admin/details';
import { finishRestoreCheck, readRestoreCheck } from '../admin/restore-check';
import { changeRole, inviteAgain, inviteStaff, removeStaff } from '../admin/staff';
import type { PortalServices } from '../context';

export function createClinicRouter(services: PortalServices): Router {
  const router = Router();

  router.get('/clinic', async (request, response) => {
    response.json(await readClinic(await requireStaff(services, request)));
  });

  router.put('/clinic', async (request, response) => {
    const context = await requireAdmin(services, request);
    await changeClinic(context, parseInput(clinicDetailsSchema, request.body));
    response.status(204).end();
  });

  router.post('/staff', async (request, response) => {
    const context = await requireAdmin(services, request);
    const invitee = parseInput(inviteStaffSchema, request.body);
    await limitTries(services, { action: 'invite', account: invitee.email, ip: request.ip });
    await inviteStaff(context, invitee);
    response.status(204).end();
  });

  router.post('/staff/:id/invitation', async (request, response) => {
    const context = await requireAdmin(services, request);
    const id = idInPath(request.params.id);
    await limitTries(services, { action: 'invite', account: id, ip: request.ip });
    await inviteAgain(context, id);
    response.status(204).end();
  });

  router.put('/staff/:id/role', async (request, response) => {
    const context = await requireAdmin(services, request);
    const { role } = parseInput(changeRoleSchema, request.body);
    await changeRole(context, idInPath(request.params.id), role);
    response.status(204).end();
  });

  router.delete('/staff/:id', async (request, response) => {
    const context = await requireAdmin(services, request);
    await removeStaff(context, idInPath(request.params.id));
    response.status(204).end();
  });

  router.get('/audit', async (request, response) => {
    const context = await requireAdmin(services, request);
    response.json(await listAuditEvents(context, parseInput(auditQuerySchema, request.query)));
  });

  router.get('/restore-check', async (request, response) => {
    response.json(await readRestoreCheck(await requireStaff(services, request)));
  });

  router.post('/restore-check/done', async (request, response) => {
    await finishRestoreCheck(await requireAdmin(services, request));
    response.status(204).end();
  });

  return router;
}
