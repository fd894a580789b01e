import { MAYA_ID, withCheck } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { NOW, aFamily } from './harness';

test('a "yes" that defers is recorded at the next start, if the app is killed first', async () => {
  const { phone } = await aFamily();
  const { safetyCheck } = withCheck(phone.chart, NOW, 'illness').phone;
  await phone.actions.setPatientLocal(MAYA_ID, { safetyCheck });

  await phone.restart();

  expect(phone.log).toMatchObject([{ kind: 'deferral' }]);
});
