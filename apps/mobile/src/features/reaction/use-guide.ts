import {
  STANDARD_ACTION_PLAN,
  actionPlanInForce,
  doneFor,
  escalate,
  guideSteps,
  markStepDone,
  medicationsOf,
  reachSteps,
  startReaction,
  tierOf,
  toggleSymptom,
  triage,
  undoStep,
} from '@smidgen/core';
import type {
  ActionDone,
  ActionPlan,
  Chart,
  GuideStep,
  OpenReaction,
  TierLevel,
} from '@smidgen/core';
import { useState } from 'react';
import { useServices } from '../../services/context';

export interface GuideInput {
  /** Null where the guide is opened with no patient. */
  chart: Chart | null;
  /** Null until the first tap. */
  open: OpenReaction | null;
  onChange: (open: OpenReaction | null) => void;
}

interface ShownStep extends GuideStep {
  done: ActionDone | undefined;
}

export interface Guide extends Pick<GuideInput, 'chart' | 'open'> {
  plan: ActionPlan;
  tier: TierLevel | null;
  steps: ShownStep[];
  pickingSymptoms: boolean;
  toggleSymptom: (symptomId: string) => void;
  showSymptoms: () => void;
  showSteps: () => void;
  showSevereSteps: () => void;
  markDone: (step: GuideStep) => void;
  undo: (done: ActionDone) => void;
}

export function useGuide({ chart, open, onChange }: GuideInput): Guide {
  const { clock, newId, haptics } = useServices();
  const [changingSymptoms, setChangingSymptoms] = useState(false);

  const plan = chart ? actionPlanInForce(chart).plan : STANDARD_ACTION_PLAN;
  const tier = open && tierOf(open, plan);
  const steps = tier ? guideSteps(plan, tier, chart ? medicationsOf(chart) : []) : [];
  const current = (): OpenReaction => open ?? startReaction({ now: clock.now(), newId });

  function show(next: OpenReaction): void {
    onChange(next);
    setChangingSymptoms(false);
  }

  function toggle(symptomId: string): void {
    const next = toggleSymptom(current(), symptomId, plan);
    const wasAdded = next.symptoms.includes(symptomId);
    haptics.selection();

    if (wasAdded && triage(plan, next.symptoms)?.tier === 'severe') show(next);
    else onChange(tierOf(next, plan) ? next : null);
  }

  return {
    chart,
    open,
    plan,
    tier,
    steps: open ? steps.map((step) => ({ ...step, done: doneFor(open, step, steps) })) : [],
    pickingSymptoms: changingSymptoms || !open?.tierReached,
    toggleSymptom: toggle,
    showSymptoms: () => setChangingSymptoms(true),
    showSteps: () => show(reachSteps(current(), plan)),
    showSevereSteps: () => show(escalate(current())),
    markDone(step) {
      haptics.success();
      onChange(markStepDone(current(), step, clock.now()));
    },
    undo: ({ actionId }) => onChange(undoStep(current(), actionId)),
  };
}
