import {
  dayOf,
  firstName,
  planKey,
  recordDeferral,
  resultInForce,
  unseenPlan,
  type Plan,
  type SafetyAnswers,
  type SafetyCheck,
  type SafetyResult,
} from '@smidgen/core';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { SaveOnce } from '../../hooks/use-save-once';
import { useNow } from '../../services/use-now';
import { useActions, usePatientLocal } from '../../store';
import { CheckFrame } from './CheckFrame';
import { DeferResult } from './DeferResult';
import { PlanChangeNotice } from './PlanChangeNotice';
import { Questions } from './Questions';

/** A safety check that lets the dose go ahead, in full or reduced. */
export interface GoAhead {
  check: SafetyCheck;
  result: Exclude<SafetyResult, { kind: 'defer' }>;
  changeAnswers: () => void;
}

interface SafetyCheckFlowProps extends SaveOnce {
  plan: Plan;
  belowQuestions?: ReactNode;
  children: (goAhead: GoAhead) => ReactElement;
}

function answersOf(check: SafetyCheck, plan: Plan): SafetyAnswers {
  return new Map(plan.protocol.rules.map(({ id }) => [id, check.yesRuleIds.includes(id)]));
}

/** Shows its children only while a safety check in force lets the dose go ahead. */
export function SafetyCheckFlow(props: SafetyCheckFlowProps): ReactElement {
  const { chart, plan, save } = props;
  const now = useNow();
  const { setPatientLocal, syncNow } = useActions();
  const { safetyCheck: check, seenPlan } = usePatientLocal(chart.patient.id);
  const [isChangingAnswers, setChangingAnswers] = useState(false);

  // Nothing waits on it, but another phone's dose or a new plan can still stop the save.
  useEffect(() => void syncNow(), [syncNow]);

  function complete(safetyCheck: SafetyCheck): void {
    void setPatientLocal(chart.patient.id, { safetyCheck });
    setChangingAnswers(false);
  }

  const planChange = unseenPlan(chart, seenPlan);
  if (planChange) {
    return (
      <CheckFrame plan={plan}>
        <PlanChangeNotice plan={plan} change={planChange} />
      </CheckFrame>
    );
  }

  const result = resultInForce(check, chart, now);
  if (!check || !result || isChangingAnswers) {
    const answers = check && result ? answersOf(check, plan) : new Map();
    // The key drops answers that were given yesterday, or to another plan.
    return (
      <Questions
        key={dayOf(now) + planKey(plan)}
        plan={plan}
        initialAnswers={answers}
        onComplete={complete}
      >
        {props.belowQuestions}
      </Questions>
    );
  }

  const changeAnswers = (): void => setChangingAnswers(true);
  if (result.kind !== 'defer') return props.children({ check, result, changeAnswers });

  const savedMessage = `${firstName(chart.patient.name)}’s deferral is recorded`;
  return (
    <DeferResult
      chart={chart}
      plan={plan}
      result={result}
      onRecord={() => save((fresh, moment) => recordDeferral(fresh, check, moment), savedMessage)}
      onChangeAnswers={changeAnswers}
    />
  );
}
