import { isLoweredWhileLocked } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useNow } from '../../services/use-now';
import { useChart } from '../../store';
import { CallAllergistButton } from '../allergist/CallAllergistButton';

/** A family that goes on dosing while logging is locked must not give the full dose by habit. */
export function LockedLowerDose(): ReactElement | null {
  const chart = useChart();
  const now = useNow();
  if (!isLoweredWhileLocked(chart, now)) return null;

  return (
    <Banner
      large
      tone="clinic"
      title="Your clinic has lowered the dose"
      message="Don’t give the usual amount. Smidgen can’t advise a dose while logging is locked, so ask the clinic what to give."
    >
      <CallAllergistButton variant="card" />
    </Banner>
  );
}
