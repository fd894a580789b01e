import { isPhoneInUse, type LinkedPatient } from '@smidgen/core';
import type { Queryable } from '../../db/database';
import { listPhones } from '../../db/repositories/sessions';
import { counterOf } from '../../family/sync/cursor';
import type { CurrentChart } from './current-charts';

/** A pause or a release is an entry, and matters as much as the plan itself. */
function counterOfLastOrder({ link, chart, counters }: CurrentChart): number {
  const clinicEntries = chart.entries.filter(({ author }) => author === 'clinic');
  return Math.max(link.planCounter, ...clinicEntries.map(({ id }) => counters.get(id) ?? 0));
}

export async function readFamilyPhones(
  database: Queryable,
  current: CurrentChart,
): Promise<Pick<LinkedPatient, 'phones' | 'phoneHasCurrentPlan'>> {
  const { link, now } = current;
  const lastOrder = counterOfLastOrder(current);
  const phones = (await listPhones(database, link.accountId))
    .filter(({ lastUsedAt }) => isPhoneInUse(lastUsedAt, now))
    .map(({ name, lastSyncAt, cursor }) => ({
      name,
      lastSyncAt,
      hasCurrentPlan: (counterOf(cursor, link) ?? 0) >= lastOrder,
    }));
  return {
    phones,
    phoneHasCurrentPlan: phones.length > 0 && phones.every((phone) => phone.hasCurrentPlan),
  };
}
