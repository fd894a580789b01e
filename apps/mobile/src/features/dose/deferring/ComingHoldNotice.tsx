import { countOf, dayOf, holdAfterDays, type AfterWait } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner } from '../../../components';
import { useFormats } from '../../../services/use-formats';
import { useChart } from '../../../store';
import { CallAllergistButton } from '../../allergist/CallAllergistButton';

/** Tells of the hold that a wait or a left-out food will bring, in time to call the allergist. */
export function ComingHoldNotice({ wait }: { wait: AfterWait }): ReactElement | null {
  const days = countOf(holdAfterDays(useChart()), 'day');
  const lastDay = useFormats().weekday(dayOf(wait.until));
  const missing = wait.leftOutFoods.join(' or ') || 'dose';

  switch (wait.hold) {
    case null:
      return null;
    case 'by_its_end':
      return (
        <Banner
          tone="warning"
          title="Dosing will go on hold"
          message={`After ${days} with no ${missing}, your allergist must clear the next dose. Ask them how to restart.`}
        >
          <CallAllergistButton variant="card" size="small" />
        </Banner>
      );
    case 'unless_dosed_that_day':
      return (
        <Banner
          message={`If there is no ${missing} on ${lastDay} either, that makes ${days}, and your allergist must clear the next dose.`}
        />
      );
  }
}
