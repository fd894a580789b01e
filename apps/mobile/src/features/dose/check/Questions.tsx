import {
  TRIGGER_LABELS,
  withoutChangeableDeferral,
  type ActiveTreatment,
  type DosingRule,
  type SafetyAnswers,
} from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Banner, Button, Group, Inline, NoYes, Row } from '../../../components';
import { useServices } from '../../../services/context';
import { useNow } from '../../../services/use-now';
import { useDoseDraft } from '../dose-draft';
import { useFreshLog } from '../fresh-log';
import { CheckFrame } from './CheckFrame';
import { LogSummary } from './LogSummary';
import { TRIGGER_ICONS } from './rule-words';

interface QuestionsProps {
  treatment: ActiveTreatment;
  initialAnswers: SafetyAnswers;
  /** The dose form was open until its check went out of date. */
  hasLapsed: boolean;
  onAnswer: (answers: SafetyAnswers) => void;
  onComplete: (answers: SafetyAnswers) => Promise<void>;
  /** Other ways to go on, under the questions. */
  children?: ReactNode;
}

function buttonLabel(answerCount: number, questionCount: number): string {
  if (answerCount === questionCount) return 'Continue';
  return answerCount === 0 ? 'No to all' : 'No to the rest';
}

export function Questions({
  treatment,
  initialAnswers,
  hasLapsed,
  onAnswer,
  onComplete,
  children,
}: QuestionsProps): ReactElement {
  const chart = withoutChangeableDeferral(useDoseDraft().chart, useNow());
  const freshLog = useFreshLog();
  const { haptics } = useServices();
  const [answers, setAnswers] = useState(initialAnswers);
  // An answer that is given while the result waits for its pull still counts.
  const latestAnswers = useRef(initialAnswers);
  const { rules } = treatment.protocol;

  function answer(ruleId: string, isYes: boolean): void {
    const changed = new Map(answers).set(ruleId, isYes);
    haptics.selection();
    latestAnswers.current = changed;
    setAnswers(changed);
    onAnswer(changed);
  }

  async function finish(): Promise<void> {
    await freshLog.check();
    await onComplete(new Map(rules.map(({ id }) => [id, latestAnswers.current.get(id) ?? false])));
  }

  return (
    <CheckFrame treatment={treatment}>
      {hasLapsed && (
        <Banner
          tone="caution"
          title="The dose is not saved yet"
          message="The check is out of date, so please answer again. Anything that you typed is kept."
        />
      )}
      <LogSummary chart={chart} />
      {rules.length > 0 ? (
        <Group>
          {rules.map((rule) => (
            <Question
              key={rule.id}
              rule={rule}
              isYes={answers.get(rule.id)}
              onAnswer={(isYes) => answer(rule.id, isYes)}
            />
          ))}
        </Group>
      ) : (
        <Banner message="This plan has no safety questions. If anything seems wrong today, ask your allergist first." />
      )}
      {/* Not in the footer, where it could answer questions that are still out of view. */}
      <Button label={buttonLabel(answers.size, rules.length)} onPress={finish} />
      <Inline wrap justify="center" style={styles.links}>
        {children}
      </Inline>
    </CheckFrame>
  );
}

// On less than this, an icon would push the answers to a line of their own, and questions out of view.
const NARROWEST_WITH_ICONS = 350;

interface QuestionProps {
  rule: DosingRule;
  isYes: boolean | undefined;
  onAnswer: (isYes: boolean) => void;
}

function Question({ rule, isYes, onAnswer }: QuestionProps): ReactElement {
  const { trigger, question } = rule;
  const { width, fontScale } = useWindowDimensions();
  const words =
    trigger === 'other'
      ? { title: question }
      : { title: TRIGGER_LABELS[trigger], subtitle: question };
  return (
    <Row
      {...words}
      icon={width >= NARROWEST_WITH_ICONS * fontScale ? TRIGGER_ICONS[trigger] : undefined}
      tone={isYes ? 'caution' : undefined}
      trailing={<NoYes question={question} value={isYes} onChange={onAnswer} />}
    />
  );
}

// Text buttons bring their own padding, so two fit on a line if it may reach into the margins.
const styles = StyleSheet.create({ links: { gap: 0, marginHorizontal: -SPACE.md } });
