import {
  SECOND_DOSE_ID,
  epinephrineDoses,
  secondDoseDueAt,
  type OpenReaction,
} from '@smidgen/core';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactElement } from 'react';
import { Banner, Column, Hero, Text, useDelayTouches } from '../../../components';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';
import { useNotificationPermission } from '../../reminders/use-notification-permission';
import type { Guide } from '../guide/use-guide';
import { EpinephrineCard } from './EpinephrineCard';

interface SecondDoseTimerProps {
  guide: Guide;
  open: OpenReaction;
}

/**
 * What follows a dose of epinephrine. It counts to a stored time, so it is right again after the
 * dialer or a restart.
 */
export function SecondDoseTimer({ guide, open }: SecondDoseTimerProps): ReactElement | null {
  const formats = useFormats();
  const dueAt = secondDoseDueAt(open);
  const now = useNow(dueAt ? 1000 : undefined);
  const { planned, others } = guide.checklist;
  const step = [...planned, ...others].find(({ id }) => id === SECOND_DOSE_ID);
  const [firstDose, ...laterDoses] = epinephrineDoses(open.actionsDone);
  const lastDose = laterDoses.at(-1);

  if (lastDose) {
    return (
      <Banner
        large
        tone="danger"
        icon="medkit"
        title="No better, or symptoms are back?"
        message={`Call now, and ask about another dose. The last was ${formats.ago(lastDose.doneAt, now)}.`}
      />
    );
  }
  if (!dueAt || !firstDose || !step || step.done) return null;
  if (now < dueAt) return <Countdown dueAt={dueAt} now={now} />;

  return (
    <EpinephrineCard
      title="No better? Use a second dose"
      medicine={step.medicine}
      advice={`Use a new device, also if symptoms return. The last was ${formats.ago(firstDose.doneAt, now)}.`}
      onDone={() => guide.markDone(step)}
    />
  );
}

function Countdown({ dueAt, now }: { dueAt: Date; now: Date }): ReactElement {
  const formats = useFormats();
  const permission = useNotificationPermission({ ask: false });
  useDelayTouches();

  const secondsLeft = differenceInSeconds(dueAt, now, { roundingMethod: 'ceil' });
  const seconds = String(secondsLeft % 60).padStart(2, '0');
  return (
    <Hero tone="caution">
      <Column align="center" gap="xs">
        <Text variant="cardTitle" align="center">
          Stay with them
        </Text>
        <Text role="timer" variant="figure">
          {`${Math.floor(secondsLeft / 60)}:${seconds}`}
        </Text>
        <Text align="center">{`At ${formats.time(dueAt)}, a second dose if no better.`}</Text>
        {permission !== null && permission !== 'granted' && (
          <Text variant="hint" color="caution" align="center">
            Notifications are off, so it can’t ring during a call. Watch the clock.
          </Text>
        )}
      </Column>
    </Hero>
  );
}
