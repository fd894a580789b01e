import { aFood } from '@smidgen/dev/samples';
import { addTemplate } from '@smidgen/api/src/clinic/templates';
import { STANDARD_ACTION_PLAN, STANDARD_PROTOCOL, TEMPLATES_PER_KIND } from '@smidgen/core';
import { SUBLINGUAL_PEANUT } from '@smidgen/dev/demo/protocols';
import { describe, expect, test } from 'vitest';
import { newPhone, setUpApi } from '../harness';
import { aCodeRequest, newAdmin, pulled, redeem } from './portal';

const api = setUpApi('PostgreSQL');

test('a new clinic starts with the standard content, each step under the number on its pack', async () => {
  const admin = await newAdmin(api);

  const [{ content }] = await admin.read('/protocols');

  expect(content).toEqual({ ...STANDARD_PROTOCOL, steps: STANDARD_PROTOCOL.steps.slice(1) });
  expect(await admin.read('/action-plans')).toMatchObject([{ content: STANDARD_ACTION_PLAN }]);
});

test('editing a template does not change the dose of a child who has a copy', async () => {
  const [admin, phone] = [await newAdmin(api), await newPhone(api)];
  const [{ id, content }] = await admin.read('/protocols');
  const issued = await admin.post(
    '/link-codes',
    aCodeRequest({ protocol: content, stepId: 'standard-4' }),
  );
  await redeem(phone, issued.body.code);

  const steps = content.steps.map((step) => ({ ...step, foods: [aFood({ plannedMg: 999 })] }));
  await admin.put(`/protocols/${id}`, { version: 1, content: { ...content, steps } }).expect(200);

  expect(await pulled(phone, 'clinicPlan')).toMatchObject([{ protocol: content }]);
});

test('an action plan cannot be saved over a protocol', async () => {
  const admin = await newAdmin(api);
  const [{ id }] = await admin.read('/protocols');

  await admin.put(`/action-plans/${id}`, { version: 1, content: STANDARD_ACTION_PLAN }).expect(404);
});

test('a template past the limit is refused, even among several added at once', async () => {
  const admin = await newAdmin(api);
  // The clinic starts with one, so this leaves room for one more.
  for (let count = 1; count < TEMPLATES_PER_KIND - 1; count++) {
    await addTemplate(admin.context, 'protocol', { ...SUBLINGUAL_PEANUT, name: `Ladder ${count}` });
  }

  const responses = await Promise.all(
    ['A', 'B', 'C'].map((name) =>
      admin.post('/protocols', { content: { ...SUBLINGUAL_PEANUT, name } }),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
});

describe.each([
  ['/protocols', SUBLINGUAL_PEANUT],
  ['/action-plans', { ...STANDARD_ACTION_PLAN, name: 'Toddlers' }],
])('a template under %s', (listPath, content) => {
  async function added() {
    const admin = await newAdmin(api);
    const path = `${listPath}/${(await admin.post(listPath, { content }).expect(201)).body.id}`;
    const renameFirstVersion = (name) =>
      admin.put(path, { version: 1, content: { ...content, name } });
    return { admin, path, renameFirstVersion };
  }

  test('reads back as it was entered', async () => {
    const { admin, path } = await added();

    expect((await admin.read(path)).content).toEqual(content);
  });

  test('is added once when its Save is tried again', async () => {
    const { admin, path } = await added();

    const retry = await admin.post(listPath, { content }).expect(201);

    expect(`${listPath}/${retry.body.id}`).toBe(path);
  });

  test('can’t be added under the name of another', async () => {
    const { admin } = await added();

    const response = await admin.post(listPath, {
      content: { ...content, name: content.name.toUpperCase() },
    });

    expect(response.body).toMatchObject({ code: 'name_taken', field: 'name' });
  });

  test('can’t be renamed to the name of another', async () => {
    const { admin, renameFirstVersion } = await added();
    await admin.post(listPath, { content: { ...content, name: 'Teens' } });

    const response = await renameFirstVersion('Teens').expect(409);

    expect(response.body.code).toBe('name_taken');
  });

  test('keeps the first of two saves from the same version', async () => {
    const { admin, path, renameFirstVersion } = await added();
    await renameFirstVersion('First').expect(200);

    const response = await renameFirstVersion('Second').expect(409);

    expect(response.body.code).toBe('stale_save');
    expect(await admin.read(path)).toMatchObject({ version: 2, content: { name: 'First' } });
  });

  test('can be deleted', async () => {
    const { admin, path } = await added();

    await admin.delete(path).expect(204);

    await admin.get(path).expect(404);
  });
});
