import { completeCheck, type Plan, type SafetyAnswers, type SafetyCheck } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Chip, Column, ErrorNotice, Group, Inline, Text } from '../../components';
import { useServices } from '../../services/context';
import { useChart } from '../../store';
import { CheckFrame } from './CheckFrame';

interface QuestionsProps {
  plan: Plan;
  initialAnswers: SafetyAnswers;
  onComplete: (check: SafetyCheck) => void;
  /** Goes under the main button. */
  children?: ReactNode;
}

function introduction({ clinic, protocol }: Plan): string {
  if (protocol.rules.length === 0) {
    return 'This plan has no safety questions. If anything seems wrong today, ask your allergist first.';
  }
  const source = clinic ? ` ${clinic.name} chose the questions.` : '';
  return `These can make a reaction more likely.${source}`;
}

export function Questions({
  plan,
  initialAnswers,
  onComplete,
  children,
}: QuestionsProps): ReactElement {
  const chart = useChart();
  const { clock, haptics } = useServices();
  const { rules } = plan.protocol;
  const [answers, setAnswers] = useState(initialAnswers);
  const [hasTried, setHasTried] = useState(false);
  const isUntouched = answers.size === 0 && rules.length > 0;

  function answer(ruleId: string, isYes: boolean): void {
    haptics.selection();
    setAnswers((earlier) => new Map(earlier).set(ruleId, isYes));
  }

  function finish(): void {
    const noToAll = new Map(rules.map(({ id }) => [id, false]));
    const check = completeCheck(chart, isUntouched ? noToAll : answers, clock.now());
    if (check) onComplete(check);
    else setHasTried(true);
  }

  return (
    <CheckFrame plan={plan}>
      <Text color="quiet">{introduction(plan)}</Text>
      {rules.length > 0 && (
        <Group>
          {rules.map(({ id, question }) => (
            <Question
              key={id}
              question={question}
              isYes={answers.get(id)}
              needsAnswer={hasTried && !answers.has(id)}
              onAnswer={(isYes) => answer(id, isYes)}
            />
          ))}
        </Group>
      )}
      {hasTried && answers.size < rules.length && (
        <ErrorNotice message="Answer every question to go on." />
      )}
      <Column gap="sm">
        <Button label={isUntouched ? 'No to all' : 'Continue'} onPress={finish} />
        {children}
      </Column>
    </CheckFrame>
  );
}

interface QuestionProps {
  question: string;
  isYes: boolean | undefined;
  needsAnswer: boolean;
  onAnswer: (isYes: boolean) => void;
}

// With less room than this beside them, the answers drop below the question.
const NARROWEST_QUESTION = 160;

const CHOICES = [
  { label: 'Yes', value: true },
  { label: 'No', value: false },
];

function Question({ question, isYes, needsAnswer, onAnswer }: QuestionProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Inline gap="md" wrap style={styles.row}>
      <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST_QUESTION * fontScale }}>
        <Text>{question}</Text>
        {needsAnswer && (
          <Text variant="hint" weight={600} color="caution">
            Needs an answer
          </Text>
        )}
      </Column>
      <Inline role="radiogroup" aria-label={question}>
        {CHOICES.map(({ label, value }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            accessibilityLabel={`${label}: ${question}`}
            selected={isYes === value}
            onPress={() => onAnswer(value)}
          />
        ))}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.md },
});
