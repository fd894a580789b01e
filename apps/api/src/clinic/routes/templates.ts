import { versionedSchema } from '@smidgen/core';
import { Router } from 'express';
import { z } from 'zod';
import { idInPath, parseInput } from '../../http/input';
import { requireStaff } from '../access/cookie';
import type { PortalServices } from '../context';
import {
  addTemplate,
  deleteTemplate,
  listTemplates,
  readTemplate,
  saveTemplate,
  type TemplateContent,
  type TemplateKind,
} from '../templates';

export function createTemplatesRouter(
  services: PortalServices,
  path: '/protocols' | '/action-plans',
  kind: TemplateKind,
  contentSchema: z.ZodType<TemplateContent>,
): Router {
  const newSchema = z.object({ content: contentSchema });
  const saveSchema = versionedSchema.extend({ content: contentSchema });
  const router = Router();

  router.get(path, async (request, response) => {
    response.json(await listTemplates(await requireStaff(services, request), kind));
  });

  router.post(path, async (request, response) => {
    const context = await requireStaff(services, request);
    const { content } = parseInput(newSchema, request.body);
    response.status(201).json(await addTemplate(context, kind, content));
  });

  router.get(`${path}/:id`, async (request, response) => {
    const context = await requireStaff(services, request);
    response.json(await readTemplate(context, { kind, id: idInPath(request.params.id) }));
  });

  router.put(`${path}/:id`, async (request, response) => {
    const context = await requireStaff(services, request);
    const input = parseInput(saveSchema, request.body);
    response.json(await saveTemplate(context, { kind, id: idInPath(request.params.id) }, input));
  });

  router.delete(`${path}/:id`, async (request, response) => {
    const context = await requireStaff(services, request);
    await deleteTemplate(context, { kind, id: idInPath(request.params.id) });
    response.status(204).end();
  });

  return router;
}
