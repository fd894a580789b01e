import {
  activeHold,
  activeTreatment,
  medicationForAction,
  medicationInForce,
  medicationSchema,
  medicationsOf,
  STANDARD_ACTION_PLAN,
  unlinkedSchema,
} from '@smidgen/core';
import {
  aChart,
  aClinicPlan,
  aMedication,
  MAYA_ID,
  pausedAt,
  recordsOf,
  sampleId,
  takenAt,
  THEO,
  THEO_ID,
} from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { newPhone, setUpApi, STORAGES, type Phone } from '../harness';
import { daysAgo, newPatient, pulled, unlink } from './portal';

const prescribed = (facts) => medicationSchema.parse(aMedication(facts));

async function chartOn(phone: Phone) {
  const [clinicPlan] = await pulled(phone, 'clinicPlan');
  const ownMedications = await pulled(phone, 'medication');
  return aChart({ clinicPlan, ownMedications, entries: await pulled(phone, 'entry') });
}

describe.each(STORAGES)('a family that unlinks, on %s', (storage) => {
  const api = setUpApi(storage);

  async function unlinked(plan = {}, entries = []) {
    const chart = aChart({ clinicPlan: aClinicPlan(plan), entries });
    const phone = await newPhone(api, { records: recordsOf(chart) });
    await unlink(phone);
    return phone;
  }

  test('keeps its history and has no plan', async () => {
    const dose = takenAt(daysAgo(1));

    const chart = await chartOn(await unlinked({}, [dose]));

    expect(chart.entries).toMatchObject([dose, { kind: 'unlink', author: 'family' }]);
    expect(activeTreatment(chart)).toBeNull();
  });

  test('is guided to the same epinephrine as before', async () => {
    const medications = [prescribed({ dose: 0.3 }), prescribed({ dose: 2, route: 'nasal' })];

    const chart = await chartOn(await unlinked({ medications }));

    chart.ownMedications.reverse();
    expect(medicationInForce(medicationsOf(chart), 'epinephrine').dose).toBe(0.3);
  });

  test('keeps each action tied to its medicine', async () => {
    const steroid = prescribed({ kind: 'other', name: 'Prednisolone' });
    const actionPlan = structuredClone(STANDARD_ACTION_PLAN);
    Object.assign(actionPlan.tiers.mild.actions[0], {
      medicationKind: 'other',
      medicationId: steroid.id,
    });

    const chart = await chartOn(await unlinked({ actionPlan, medications: [steroid] }));

    const [action] = chart.clinicPlan.actionPlan.tiers.mild.actions;
    expect(medicationForAction(action, medicationsOf(chart)).name).toBe('Prednisolone');
  });

  test('keeps both siblings’ medicines, though the clinic gave them one id', async () => {
    const planWith = (dose) => aClinicPlan({ medications: [prescribed({ id: 'injector', dose })] });
    const charts = [
      aChart({ clinicPlan: planWith(0.3) }),
      aChart({ patient: THEO, clinicPlan: planWith(0.15) }),
    ];
    const phone = await newPhone(api, { records: charts.flatMap(recordsOf) });

    await unlink(phone);
    await unlink(phone, THEO_ID);

    expect(await pulled(phone, 'medication')).toMatchObject([
      { patientId: MAYA_ID, dose: 0.3 },
      { patientId: THEO_ID, dose: 0.15 },
    ]);
  });

  test('finds the clinic’s pause turned into a hold', async () => {
    const chart = await chartOn(await unlinked({}, [pausedAt(daysAgo(1))]));

    expect(activeHold(chart, api.now).cause).toBe('unlinked_while_paused');
  });

  test('can try again after a lost reply, and nothing is written twice', async () => {
    const phone = await unlinked({ medications: [prescribed({})] });
    const { cursor } = await phone.pull();

    const response = await unlink(phone);

    const types = unlinkedSchema.parse(response.body).records.map(({ record }) => record.type);
    expect(types).toEqual(expect.arrayContaining(['clinicPlan', 'entry', 'medication']));
    expect((await phone.pull(cursor)).records).toEqual([]);
  });

  test('does not end a newer link than the one that it names', async () => {
    const phone = await newPhone(api, {
      records: recordsOf(aChart({ clinicPlan: aClinicPlan() })),
    });

    await phone.post(`/patients/${MAYA_ID}/unlink`, { linkId: sampleId() }).expect(409);

    expect(await pulled(phone, 'clinicPlan')).toMatchObject([{ unlinkedAt: null }]);
  });

  test('is told so if the patient was never linked', async () => {
    const phone = await newPhone(api, { records: recordsOf(aChart()) });

    const response = await phone
      .post(`/patients/${MAYA_ID}/unlink`, { linkId: sampleId() })
      .expect(404);

    expect(response.body.message).toBe('This patient is not linked to a clinic.');
  });
});

describe('a clinic', () => {
  const api = setUpApi('PostgreSQL');

  test('that unlinks leaves the family its medicines and no plan', async () => {
    const clinicPlan = aClinicPlan({ medications: [prescribed({ dose: 0.3 })] });
    const { staff, phone, path } = await newPatient(api, { clinicPlan });

    await staff.post(`${path}/unlink`).expect(204);

    const chart = await chartOn(phone);
    expect(medicationsOf(chart)).toMatchObject([{ dose: 0.3, source: 'user' }]);
    expect(activeTreatment(chart)).toBeNull();
  });

  test('that unlinks months into a pause leaves a hold', async () => {
    const { staff, phone, path } = await newPatient(api, { entries: [pausedAt(daysAgo(90))] });

    await staff.post(`${path}/unlink`);

    expect(activeHold(await chartOn(phone), api.now).cause).toBe('unlinked_while_paused');
  });
});
