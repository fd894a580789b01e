import { addLinkCode } from '@smidgen/dev/memory-server/links';
import { MAYA_ID, aChart, aClinicPlan } from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { aFamilyWithTwoPhones } from './harness';

describe('a phone that unlinks without having heard of a newer link', () => {
  async function relinkedOnOtherPhone() {
    const { phone, other, server } = await aFamilyWithTwoPhones({
      charts: [aChart({ clinicPlan: aClinicPlan() })],
    });
    addLinkCode(server.memory, 'ACDE3467');
    await other.actions.unlink(MAYA_ID);
    await other.actions.redeemLinkCode('ACDE3467', other.chart.patient);
    return { phone, other };
  }

  test('leaves that link in place, and says why', async () => {
    const { phone, other } = await relinkedOnOtherPhone();

    const outcome = await phone.actions.unlink(MAYA_ID);

    await other.sync();
    expect(other.chart.clinicPlan.unlinkedAt).toBeNull();
    expect(outcome.message).toContain('Maya has a newer link');
  });

  test('asks for a sync, to show the newer link', async () => {
    const { phone } = await relinkedOnOtherPhone();
    const { syncRequestCount } = phone.state;

    await phone.actions.unlink(MAYA_ID);

    expect(phone.state.syncRequestCount).toBeGreaterThan(syncRequestCount);
  });
});
