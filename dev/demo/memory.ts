import { LINK_CODE_DAYS } from '@smidgen/core';
import { addDays } from 'date-fns';
import type { MemoryServer } from '../memory-server';
import { addLinkCode } from '../memory-server/links';
import { resetAccount } from './accounts';
import { demoCodes } from './codes';
import { demoFamilyCharts } from './family';
import { DEMO_LOGINS } from './logins';

/** The demo family and the two link codes. */
export async function seedMemoryDemo({ services, memory }: MemoryServer): Promise<void> {
  const now = services.clock.now();
  await resetAccount(services, DEMO_LOGINS.family.email, Object.values(demoFamilyCharts(now)));

  for (const { code, madeAt, ...content } of demoCodes(now)) {
    const expiresAt = addDays(madeAt, LINK_CODE_DAYS).toISOString();
    addLinkCode(memory, code, { ...content, expiresAt });
  }
}
