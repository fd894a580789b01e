import {
  afterWait,
  aftercare,
  dosedStatus,
  entryTime,
  joinFacts,
  sinceLastDose,
  startOfNextDay,
  stepName,
  unfinishedDoseIds,
  type ActiveTreatment,
  type Aftercare,
  type Dose,
  type Formats,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { Button, Hero, Hint, StatusBadge, Text, TextBesidePicture } from '../../../components';
import { useOpenScreen } from '../../../hooks/patient-routes';
import { useFormats } from '../../../services/use-formats';
import { useChart, useEntrySync } from '../../../store';
import { ComingHoldNotice } from '../../dose/deferring/ComingHoldNotice';
import { SYNC_LABELS } from '../../sync-status/sync-words';
import { givenBy, givenText, REACTED_AT_CLINIC, restLines } from './dose-words';
import { NextDosePreview } from './NextDosePreview';
import { StepRing, WatchRing } from './Rings';

interface DosedHeroProps {
  treatment: ActiveTreatment;
  dose: Dose;
  now: Date;
}

/** A reaction can come at any time, so none of these says that the patient is safe. */
function homeHeadline(times: Aftercare | null, formats: Formats, now: Date): string {
  if (!times) return 'Done for today';
  if (times.watchUntil <= now) return 'Keep epinephrine close';
  return `Watch until ${formats.time(times.watchUntil)}`;
}

export function DosedHero({ treatment, dose, now }: DosedHeroProps): ReactElement {
  const chart = useChart();
  const formats = useFormats();
  const open = useOpenScreen();
  const { syncState } = useEntrySync(dose);
  const times = aftercare(chart, treatment, now);
  const time = entryTime(dose, formats);
  const status = dosedStatus(dose, !unfinishedDoseIds(chart.entries).has(dose.id));
  const isAtClinic = dose.place === 'clinic';
  const ring =
    times && times.watchUntil > now ? (
      <WatchRing times={times} now={now} />
    ) : (
      <StepRing treatment={treatment} />
    );

  const lines = [
    joinFacts(
      givenText(dose, formats),
      stepName(dose.stepNumber),
      givenBy(dose),
      syncState !== 'synced' && SYNC_LABELS[syncState],
    ),
    ...(sinceLastDose(chart, now).reactedAtClinic ? [REACTED_AT_CLINIC] : []),
    ...(times ? restLines(times, formats, now) : []),
    ...(times && times.watchUntil <= now ? ['A reaction can also come later'] : []),
  ];

  return (
    <Hero tone={isAtClinic ? 'clinic' : 'tint'}>
      <TextBesidePicture picture={!isAtClinic && ring}>
        <StatusBadge status={status} detail={isAtClinic ? undefined : time} />
        <Text variant="cardTitle">
          {isAtClinic
            ? `Given at the clinic at ${time}. No\u00a0dose at home today`
            : homeHeadline(times, formats, now)}
        </Text>
        {lines.map((line) => (
          <Hint key={line}>{line}</Hint>
        ))}
      </TextBesidePicture>
      <ComingHoldNotice wait={afterWait(chart, startOfNextDay(now), now)} />
      <NextDosePreview treatment={treatment} dose={dose} now={now} />
      <Button
        label="Log dose"
        variant="quietOnTint"
        size="small"
        icon="checkmark-done"
        onPress={() => open('log-dose')}
      />
    </Hero>
  );
}
