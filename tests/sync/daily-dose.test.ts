import { todayStatus } from '@smidgen/core';
import { MAYA_ID, aChart, aClinicPlan, pausedAt, resumedAt, withCheck } from '@smidgen/dev/samples';
import { addDays, addHours } from 'date-fns';
import { expect, test } from 'vitest';
import { NOW, aFamily } from './harness';

test('a "yes" that defers is recorded at the next start, if the app is killed first', async () => {
  const { phone } = await aFamily();
  const { safetyCheck } = withCheck(phone.chart, NOW, 'illness').phone;
  await phone.actions.setPatientLocal(MAYA_ID, { safetyCheck });

  await phone.restart();

  expect(phone.log).toMatchObject([{ kind: 'deferral' }]);
});

test('a phone that hears of a resume days later has missed nothing', async () => {
  const chart = aChart({ clinicPlan: aClinicPlan(), entries: [pausedAt(NOW)] });
  const { phone, clock, writeOnServer } = await aFamily({ charts: [chart] });
  await writeOnServer({ type: 'entry', data: resumedAt(addHours(NOW, 1)) });

  clock.moveTo(addDays(NOW, 3));
  await phone.sync();

  expect(todayStatus(phone.chart, clock.now())).toBe('due');
});
