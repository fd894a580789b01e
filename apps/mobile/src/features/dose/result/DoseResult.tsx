import {
  awakeUntil,
  currentDoseAdvice,
  dayOf,
  isLateForDose,
  isSmallHours,
  listText,
  type ActiveTreatment,
  type DoseAdvice,
  type Protocol,
} from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { Banner, Button, useGoBack } from '../../../components';
import { useShortName } from '../../../hooks/use-short-name';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';
import { UnreadClinicNotes } from '../../allergist/UnreadClinicNotes';
import { SkipTodayButton } from '../deferring/SkipTodayButton';
import { offeredAmounts, useDoseDraft } from '../dose-draft';
import { isLogShared, useFreshLog } from '../fresh-log';
import { MeasuringNotice } from '../MeasuringNotice';
import { AdviceHero } from './AdviceHero';

/** What to give now that the check has passed, with whatever should be read before giving it. */
export function DoseResult({ treatment }: { treatment: ActiveTreatment }): ReactElement {
  const { chart } = useDoseDraft();
  const now = useNow();
  const advice = currentDoseAdvice(chart, treatment, now);

  return (
    <>
      <UnreadClinicNotes />
      {isLogShared(chart) && <NotCheckedNotice />}
      <ChangedDoseNotice advice={advice} />
      <AdviceHero advice={advice} stepNotes={treatment.clinic ? treatment.step.notes : ''} />
      <MeasuringNotice advice={advice}>
        <SkipTodayButton variant="card" />
      </MeasuringNotice>
      {isLateForDose(now) && <LateNotice protocol={treatment.protocol} now={now} />}
    </>
  );
}

function NotCheckedNotice(): ReactElement | null {
  const { status, lastCheckedAt } = useFreshLog();
  const formats = useFormats();
  const now = useNow();
  if (status !== 'not_checked') return null;

  const last = lastCheckedAt ? `Last checked ${formats.ago(lastCheckedAt, now)}. ` : '';
  return (
    <Banner
      tone="caution"
      icon="cloud-offline-outline"
      title="Couldn’t check for new entries"
      message={`${last}Ask whether anyone has given today’s dose.`}
    />
  );
}

/** An order can arrive between measuring the dose and saving it, and bring the check back too. */
function ChangedDoseNotice({ advice }: { advice: DoseAdvice }): ReactElement | null {
  const { form } = useDoseDraft();
  const formats = useFormats();
  const [firstAmounts] = useState(
    () => offeredAmounts(form, formats.decimalMark) ?? advice.amounts,
  );
  const firstShown = listText(firstAmounts.map(formats.quantity));
  const dose = listText(advice.amounts.map(formats.quantity));
  if (dose === firstShown) return null;

  return (
    <Banner
      tone="warning"
      title="The dose has just changed"
      message={`It was ${firstShown}. If that was already given, log what was given.`}
    />
  );
}

function LateNotice({ protocol, now }: { protocol: Protocol; now: Date }): ReactElement {
  const formats = useFormats();
  const name = useShortName();
  const goBack = useGoBack();
  const awake = `After a dose now, ${name} must stay awake until ${formats.time(awakeUntil(protocol, now))}.`;
  const canWait = isSmallHours(now)
    ? ` It is already ${formats.weekday(dayOf(now))}, so this dose can wait until the daytime.`
    : '';

  return (
    <Banner tone="caution" icon="moon" title="It’s late for a dose" message={awake + canWait}>
      {isSmallHours(now) ? (
        // The evening's dose is already gone, and a skip in the log would cost the new day's too.
        <Button label="Skip tonight" variant="card" size="small" onPress={goBack} />
      ) : (
        <SkipTodayButton variant="card" likelyReason="too_late" />
      )}
    </Banner>
  );
}
