import {
  dayOf,
  DOSE_OUTCOME_LABELS,
  entryTime,
  reactionLevelText,
  symptomsText,
  TIER_TONES,
  type DoseQuestion,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { Button, Group, Row, Text } from '../../components';
import { useOpenScreen } from '../../hooks/patient-routes';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';

interface HowItWentProps {
  question: DoseQuestion;
  onChange: () => void;
}

export function HowItWent({ question, onChange }: HowItWentProps): ReactElement {
  const { dose, answer, reaction } = question;
  const formats = useFormats();
  const open = useOpenScreen();
  const isTodaysDose = dose.day === dayOf(useNow());
  const noMore = isTodaysDose ? 'Don’t give more today.' : 'Don’t give extra to make up for it.';
  const wentFine = answer?.outcome === 'fine';
  // Symptoms outweigh an earlier "Fine", but not a dose that was only partly eaten.
  const shownAnswer = wentFine && reaction ? undefined : answer;

  const changeButton = (label: string): ReactElement => (
    <Button
      label={label}
      accessibilityLabel={`${label} how it went`}
      variant="text"
      size="small"
      onPress={onChange}
    />
  );

  return (
    <Group>
      {reaction && (
        <Row
          icon="alert"
          tone={TIER_TONES[reaction.tier]}
          title={`${reactionLevelText(reaction.tier)} at ${entryTime(reaction, formats)}`}
          subtitle={symptomsText(reaction.symptoms)}
          onPress={() => open('entries/[entryId]', { entryId: reaction.id })}
          trailing={!shownAnswer && changeButton('Add')}
        />
      )}
      {shownAnswer && (
        <Row
          icon={wentFine ? 'happy-outline' : 'restaurant-outline'}
          tone={wentFine ? 'good' : 'caution'}
          title={wentFine ? 'It went fine' : DOSE_OUTCOME_LABELS[shownAnswer.outcome]}
          subtitle={[`Noted at ${entryTime(shownAnswer, formats)}`, shownAnswer.authorName]
            .filter(Boolean)
            .join(' by ')}
          trailing={changeButton('Change')}
        >
          {!wentFine && <Text variant="label">{noMore}</Text>}
        </Row>
      )}
    </Group>
  );
}
