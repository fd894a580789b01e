import {
  intakeAmounts,
  isStillOpen,
  onsetText,
  REACTION_OUTCOME_LABELS,
  shortTime,
  stepsDone,
  symptomsText,
  TIER_TONES,
} from '@smidgen/core';
import type { Formats, Intake, Reaction } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Column, Timeline, type TimelineItem } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';

interface ReactionTimelineProps {
  reaction: Reaction;
  /** The last allergen eaten before it. */
  intake?: Intake;
}

const INTAKE_LABELS: Record<Intake['kind'], string> = {
  dose: 'The dose before',
  extra_dose: 'The dose before',
  step_change: 'The up-dose before',
};

const STEP_LOOKS = {
  medicine: { icon: 'medkit-outline', tone: 'good' },
  instruction: { icon: 'checkmark', tone: 'good' },
  dialer: { icon: 'call-outline' },
} as const;

export function ReactionTimeline({ reaction, intake }: ReactionTimelineProps): ReactElement {
  const formats = useFormats();
  const now = useNow();
  const items = [
    ...startItems(reaction, intake, formats),
    ...treatmentItems(reaction, formats),
    ...endItems(reaction, now),
  ];

  return (
    <Column aria-label="Timeline">
      <Timeline items={items} />
    </Column>
  );
}

function startItems(
  reaction: Reaction,
  intake: Intake | undefined,
  formats: Formats,
): TimelineItem[] {
  const began = intake ? `Began ${onsetText(reaction, intake, formats)}` : 'Reaction began';
  const start: TimelineItem = {
    id: 'start',
    icon: 'alert',
    tone: TIER_TONES[reaction.tier],
    title: symptomsText(reaction.symptoms) || 'No symptoms picked',
    subtitle: `${shortTime(reaction.deviceTime, reaction, formats)} · ${began}`,
  };
  if (!intake) return [start];

  const amounts = intakeAmounts(intake);
  const eaten: TimelineItem = {
    id: 'intake',
    icon: 'restaurant-outline',
    title: amounts.length > 0 ? formats.foods(amounts) : 'An extra dose',
    subtitle: `${shortTime(intake.deviceTime, reaction, formats)} · ${INTAKE_LABELS[intake.kind]}`,
  };
  return [eaten, start];
}

function treatmentItems(reaction: Reaction, formats: Formats): TimelineItem[] {
  return stepsDone(reaction).map(({ kind, text, doneAt }, index) => ({
    ...STEP_LOOKS[kind],
    id: `step-${index}`,
    title: text,
    subtitle: shortTime(doneAt, reaction, formats),
  }));
}

function endItems(reaction: Reaction, now: Date): TimelineItem[] {
  if (isStillOpen(reaction, now)) {
    return [{ id: 'end', icon: 'ellipsis-horizontal', tone: 'danger', title: 'Not ended yet' }];
  }
  const { outcome } = reaction;
  return outcome
    ? [{ id: 'end', icon: 'flag-outline', title: REACTION_OUTCOME_LABELS[outcome] }]
    : [];
}
