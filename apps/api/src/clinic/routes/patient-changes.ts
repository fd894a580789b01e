import { randomUUID } from 'node:crypto';
import {
  changeStep,
  changeStepSchema,
  editPlan,
  followUpDoneSchema,
  instantSchema,
  lowerDoseOrderSchema,
  markReviewedSchema,
  newStaffNoteSchema,
  orderLowerDose,
  patientContactSchema,
  pauseDosing,
  pauseOrderSchema,
  planVisit,
  planVisitSchema,
  recordVisit,
  recordVisitSchema,
  releaseHold,
  releaseHoldSchema,
  resumeDosing,
  resumeOrderSchema,
  savePatientActionPlanSchema,
  savePatientMedicationsSchema,
  savePatientProtocolSchema,
  undoVisit,
  undoVisitSchema,
  type AuditAction,
  type DecideOrder,
} from '@smidgen/core';
import { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import { idInPath, parseInput } from '../../http/input';
import { requireStaff } from '../access/cookie';
import type { PortalServices, StaffContext } from '../context';
import { changeContact } from '../patients/change-contact';
import { unlinkPatient } from '../patients/change-patient';
import { markReviewed } from '../patients/mark-reviewed';
import { placeOrder, type OrderRequest } from '../patients/place-order';
import { readPatient } from '../patients/read-patient';
import { addStaffNote, finishFollowUp } from '../patients/staff-notes';

const REQUEST_ID_MESSAGE = 'A request’s id has 16 to 40 letters, digits, dashes or underscores.';

const requestSchema = z.object({
  requestId: z
    .string(REQUEST_ID_MESSAGE)
    .regex(/^[\w-]{16,40}$/, REQUEST_ID_MESSAGE)
    .default(() => randomUUID()),
  lastOrderAt: instantSchema.nullish(),
});

type ChangeHandler = RequestHandler<{ id: string }>;

export function createPatientChangesRouter(services: PortalServices): Router {
  /** Responds with the updated patient. */
  function change<Input>(
    schema: z.ZodType<Input>,
    save: (
      context: StaffContext,
      linkId: string,
      input: Input,
      request: OrderRequest,
    ) => Promise<void>,
  ): ChangeHandler {
    return async (request, response) => {
      const context = await requireStaff(services, request);
      const linkId = idInPath(request.params.id);
      const input = parseInput(schema, request.body);
      await save(context, linkId, input, parseInput(requestSchema, request.body));
      response.json(await readPatient(context, linkId));
    };
  }

  function order<Input>(
    action: AuditAction,
    schema: z.ZodType<Input>,
    decide: DecideOrder<Input>,
  ): ChangeHandler {
    return change(schema, (context, linkId, input, request) =>
      placeOrder(context, linkId, { ...request, action, input, decide }),
    );
  }

  const router = Router();

  router.put(
    '/patients/:id/protocol',
    order('changed_protocol', savePatientProtocolSchema, editPlan),
  );
  router.put(
    '/patients/:id/action-plan',
    order('changed_action_plan', savePatientActionPlanSchema, editPlan),
  );
  router.put(
    '/patients/:id/medications',
    order('changed_medications', savePatientMedicationsSchema, editPlan),
  );
  router.post('/patients/:id/visits', order('recorded_visit', recordVisitSchema, recordVisit));
  router.post('/patients/:id/undo-visit', order('undid_visit', undoVisitSchema, undoVisit));
  router.post('/patients/:id/next-visit', order('set_next_visit', planVisitSchema, planVisit));
  router.post('/patients/:id/step', order('changed_step', changeStepSchema, changeStep));
  router.post(
    '/patients/:id/lower-dose',
    order('set_lower_dose', lowerDoseOrderSchema, orderLowerDose),
  );
  router.post('/patients/:id/pause', order('paused', pauseOrderSchema, pauseDosing));
  router.post('/patients/:id/resume', order('resumed', resumeOrderSchema, resumeDosing));
  router.post('/patients/:id/release-hold', order('released_hold', releaseHoldSchema, releaseHold));

  router.post(
    '/patients/:id/reviews',
    change(markReviewedSchema, (context, linkId, { reviewKeys, staffNote }, { requestId }) =>
      markReviewed(context, linkId, reviewKeys, staffNote && { ...staffNote, requestId }),
    ),
  );
  router.post(
    '/patients/:id/staff-notes',
    change(newStaffNoteSchema, (context, linkId, note, { requestId }) =>
      addStaffNote(context, linkId, note, requestId),
    ),
  );
  router.post('/patients/:id/follow-up-done', change(followUpDoneSchema, finishFollowUp));
  router.put('/patients/:id/contact', change(patientContactSchema, changeContact));

  router.post('/patients/:id/unlink', async (request, response) => {
    const context = await requireStaff(services, request);
    await unlinkPatient(context, idInPath(request.params.id));
    response.status(204).end();
  });

  return router;
}
