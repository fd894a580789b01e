import {
  changeStepSchema,
  clinicNoteSchema,
  markReviewedSchema,
  releaseHoldSchema,
  savePatientActionPlanSchema,
  savePatientMedicationsSchema,
  savePatientProtocolSchema,
  type AuditAction,
} from '@smidgen/core';
import { Router, type RequestHandler } from 'express';
import type { z } from 'zod';
import { parseInput } from '../../input';
import type { ServerChange } from '../../services/sync/write-as-server';
import { asStaff } from '../access/cookie';
import type { PortalServices } from '../context';
import { changePatient } from '../patients/change-patient';
import type { CurrentChart } from '../patients/current-charts';
import { markReviewed } from '../patients/mark-reviewed';
import { changeStep, editPlan } from '../patients/plan-changes';
import { pauseDosing, releaseHold, resumeDosing } from '../patients/stop-and-restart';
import { unlinkPatient } from '../patients/unlink-patient';
import { idInPath } from '../refusals';

export function createPatientChangesRouter(services: PortalServices): Router {
  function change<Input>(
    action: AuditAction,
    schema: z.ZodType<Input>,
    decide: (current: CurrentChart, input: Input) => ServerChange[],
  ): RequestHandler<{ id: string }> {
    return async (request, response) => {
      const context = await asStaff(services, request);
      const linkId = idInPath(request.params.id);
      const input = parseInput(schema, request.body);
      response.json(await changePatient(context, linkId, action, (chart) => decide(chart, input)));
    };
  }

  const router = Router();

  router.put(
    '/patients/:id/protocol',
    change('changed_protocol', savePatientProtocolSchema, editPlan),
  );
  router.put(
    '/patients/:id/action-plan',
    change('changed_action_plan', savePatientActionPlanSchema, editPlan),
  );
  router.put(
    '/patients/:id/medications',
    change('changed_medications', savePatientMedicationsSchema, editPlan),
  );
  router.post('/patients/:id/step', change('changed_step', changeStepSchema, changeStep));
  router.post('/patients/:id/pause', change('paused', clinicNoteSchema, pauseDosing));
  router.post('/patients/:id/resume', change('resumed', clinicNoteSchema, resumeDosing));
  router.post(
    '/patients/:id/release-hold',
    change('released_hold', releaseHoldSchema, releaseHold),
  );

  router.post('/patients/:id/reviews', async (request, response) => {
    const context = await asStaff(services, request);
    const { reviewKeys } = parseInput(markReviewedSchema, request.body);
    response.json(await markReviewed(context, idInPath(request.params.id), reviewKeys));
  });

  router.post('/patients/:id/unlink', async (request, response) => {
    const context = await asStaff(services, request);
    await unlinkPatient(context, idInPath(request.params.id));
    response.status(204).end();
  });

  return router;
}
