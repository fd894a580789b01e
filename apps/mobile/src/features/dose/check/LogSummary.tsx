import {
  CAUTION_SPACING_HOURS,
  COMMON_SPACING_HOURS,
  plannedAmounts,
  reactionLevelText,
  reasonsText,
  sinceLastDose,
  SKIP_REASON_LABELS,
  symptomsText,
  wasGivenAtHome,
  type Deferral,
  type DoseSpacing,
  type Intake,
  type PatientChart,
  type Reaction,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { Card, Column, IconLine, Text, type IconName } from '../../../components';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';
import { isLogShared, useFreshLog, type FreshLog } from '../fresh-log';

const COMMON_SPACING = `Clinics commonly ask for ${COMMON_SPACING_HOURS.least} to ${COMMON_SPACING_HOURS.most} hours between doses.`;

const SPACING_CAUTIONS: Record<DoseSpacing, string | null> = {
  short: `That is under ${CAUTION_SPACING_HOURS.least} hours. ${COMMON_SPACING}`,
  long: `That is over ${CAUTION_SPACING_HOURS.most} hours. ${COMMON_SPACING}`,
  not_logged: `Later doses were given but not logged. ${COMMON_SPACING}`,
  ordinary: null,
};

const FRESHNESS: Record<FreshLog['status'], { icon: IconName; text: string }> = {
  checking: { icon: 'cloud-download-outline', text: 'Checking for new entries…' },
  checked: { icon: 'cloud-done-outline', text: 'Checked for new entries just now' },
  not_checked: { icon: 'cloud-offline-outline', text: 'Couldn’t check for new entries' },
};

function giverText(intake: Intake): string {
  if (!wasGivenAtHome(intake)) return ', at the clinic';
  return intake.authorName ? `, by ${intake.authorName}` : '';
}

function eventText(event: Deferral | Reaction, when: string): string {
  if (event.kind === 'reaction') {
    const symptoms = symptomsText(event.symptoms).toLowerCase();
    return `${reactionLevelText(event.tier)} ${when}${symptoms && `: ${symptoms}`}`;
  }
  return event.skipReason
    ? `Skipped ${when}: ${SKIP_REASON_LABELS[event.skipReason].toLowerCase()}`
    : `Deferred ${when}, for ${reasonsText(event.reasons)}`;
}

/** Opens the check: how long it has been since the last dose, and what has happened since. */
export function LogSummary({ chart }: { chart: PatientChart }): ReactElement {
  const formats = useFormats();
  const now = useNow();
  const freshness = FRESHNESS[useFreshLog().status];
  const { lastDose, spacing, reactedAtClinic, stepChange, events } = sinceLastDose(chart, now);
  const caution = SPACING_CAUTIONS[spacing];
  const lastReasons = lastDose?.kind === 'dose' ? lastDose.reasons : [];

  return (
    <Card tone={caution || stepChange ? 'caution' : 'tint'}>
      <Column gap="xs">
        <IconLine icon="time-outline" variant="body" iconColor={caution ? 'caution' : 'action'}>
          {lastDose ? (
            <>
              {spacing === 'not_logged' ? 'Last logged dose' : 'Last dose'}{' '}
              <Text weight={600}>{formats.ago(lastDose.deviceTime, now)}</Text>
              {giverText(lastDose)}
            </>
          ) : (
            'No dose is logged yet'
          )}
        </IconLine>
        {caution !== null && <IconLine icon="alert-circle-outline">{caution}</IconLine>}
        {lastReasons.length > 0 && (
          <IconLine icon="thermometer-outline">Its check noted {reasonsText(lastReasons)}</IconLine>
        )}
        {reactedAtClinic && (
          <IconLine icon="medkit-outline">The clinic noted a reaction to it</IconLine>
        )}
        {events.map((event) => (
          <IconLine
            key={event.id}
            icon={event.kind === 'reaction' ? 'medkit-outline' : 'pause-circle-outline'}
          >
            {eventText(event, formats.ago(event.deviceTime, now))}
          </IconLine>
        ))}
        {stepChange && (
          <IconLine icon="swap-vertical">
            The full dose has changed to {formats.foods(plannedAmounts(stepChange.to))}. It was{' '}
            {formats.foods(plannedAmounts(stepChange.from))}
          </IconLine>
        )}
        {isLogShared(chart) && (
          <IconLine icon={freshness.icon} color="quiet">
            {freshness.text}
          </IconLine>
        )}
      </Column>
    </Card>
  );
}
