import type { NewLinkCode } from '@smidgen/core';
import { subDays } from 'date-fns';
import { DEMO_CODES } from './logins';
import { prescriptions } from './medications';
import { PEANUT_LADDER } from './protocols';

export function demoCodes(now: Date): (NewLinkCode & { code: string; madeAt: Date })[] {
  const medications = prescriptions(0.15, now);
  const plan = {
    protocol: PEANUT_LADDER,
    stepId: 'step-4',
    actionPlan: null,
    medications,
    startsPaused: false,
  };
  const contact = { chartNumber: '', parentName: '', parentPhone: '' };
  return [
    { ...DEMO_CODES.valid, ...contact, ...plan, madeAt: now },
    { ...DEMO_CODES.expired, ...contact, ...plan, madeAt: subDays(now, 9) },
  ];
}
