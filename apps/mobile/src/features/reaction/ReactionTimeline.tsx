import { OUTCOME_LABELS, TIER_TONES, shortTime, symptomsText } from '@smidgen/core';
import type { Dose, Formats, Instant, Reaction } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Column, IconTile, Inline, Text, themedStyles } from '../../components';
import type { IconName, Tone } from '../../components';
import { useFormats } from '../../services/use-formats';

interface ReactionTimelineProps {
  reaction: Reaction;
  /** The dose that the reaction is tied to. */
  dose?: Dose;
}

interface TimelineEvent {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}

export function ReactionTimeline({ reaction, dose }: ReactionTimelineProps): ReactElement {
  const styles = useStyles();
  const events = timelineEvents(reaction, dose, useFormats());

  return (
    <Card role="list" aria-label="Timeline" style={styles.card}>
      {events.map(({ icon, tone, title, subtitle }, index) => {
        const isLast = index === events.length - 1;
        return (
          <Inline key={index} role="listitem" gap="md" align="stretch">
            <Column align="center">
              <IconTile icon={icon} tone={tone} size={32} />
              {!isLast && <View style={styles.thread} />}
            </Column>
            <Column fill style={!isLast && styles.spaced}>
              <Text variant="strong">{title}</Text>
              <Text variant="hint" color="quiet">
                {subtitle}
              </Text>
            </Column>
          </Inline>
        );
      })}
    </Card>
  );
}

function timelineEvents(
  reaction: Reaction,
  dose: Dose | undefined,
  formats: Formats,
): TimelineEvent[] {
  const timeText = (instant: Instant): string => shortTime(instant, reaction, formats);

  const events: TimelineEvent[] = [];
  if (dose) {
    events.push({
      icon: 'restaurant-outline',
      tone: 'tint',
      title: `${dose.step.food} ${formats.amount(dose.takenMg)}`,
      subtitle: `${timeText(dose.deviceTime)} · The dose before`,
    });
  }
  events.push({
    icon: 'alert',
    tone: TIER_TONES[reaction.tier],
    title: symptomsText(reaction.symptoms) || 'No symptoms picked',
    subtitle: `${timeText(reaction.deviceTime)} · Reaction started`,
  });
  for (const { text, medicationKind, doneAt } of reaction.actionsDone) {
    const icon = medicationKind ? 'medkit-outline' : 'checkmark';
    events.push({ icon, tone: 'good', title: text, subtitle: timeText(doneAt) });
  }
  if (reaction.outcome) {
    const title = OUTCOME_LABELS[reaction.outcome];
    events.push({ icon: 'flag-outline', tone: 'tint', title, subtitle: 'Outcome' });
  }
  return events;
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 0 },
  thread: { flex: 1, width: 2, marginVertical: SPACE.xs, backgroundColor: colors.hairline },
  spaced: { paddingBottom: SPACE.lg },
}));
