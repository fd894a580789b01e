import {
  STANDARD_ACTION_PLAN,
  actionPlanInForce,
  addSymptom,
  checklistOf,
  escalate,
  guideSteps,
  markStepDone,
  medicationsOf,
  noteDialerOpened,
  planAfter,
  reachSteps,
  recentMedicines,
  startReaction,
  tierOf,
  toggleSymptom,
  touchReaction,
  triage,
  undoStep,
} from '@smidgen/core';
import type {
  ActionDone,
  ActionPlan,
  Checklist,
  GuideStep,
  OpenReaction,
  PatientChart,
  TierLevel,
} from '@smidgen/core';
import { useState } from 'react';
import { useCall } from '../../../hooks/use-call';
import { useEmergencyNumber } from '../../../hooks/use-emergency-number';
import { useShortNames } from '../../../hooks/use-short-name';
import { useServices } from '../../../services/context';
import { useNow } from '../../../services/use-now';

export interface GuideInput {
  /** Null where the guide is opened with no patient. */
  chart: PatientChart | null;
  /** Null until the first tap. */
  open: OpenReaction | null;
  onChange: (open: OpenReaction | null) => void;
}

export interface Guide extends Pick<GuideInput, 'chart' | 'open'> {
  /** The patient's short name, or that there is none. */
  who: string;
  /** The patient's plan, as it grades a symptom that is picked now. */
  plan: ActionPlan;
  tier: TierLevel | null;
  checklist: Checklist;
  /** What was given in the patient's other reactions of the past day. */
  givenEarlier: ActionDone[];
  emergencyNumber: string;
  pickingSymptoms: boolean;
  toggleSymptom: (symptomId: string) => void;
  showSymptoms: () => void;
  /** Leaves the picker, and records nothing. */
  hideSymptoms: () => void;
  showSteps: () => void;
  showStepsFor: (symptomId: string) => void;
  showSevereSteps: () => void;
  callEmergency: () => void;
  /** Whoever comes back from this call finds the epinephrine step waiting. */
  callAndShowSevereSteps: () => void;
  markDone: (step: GuideStep) => void;
  undo: (done: ActionDone) => void;
}

export function useGuide({ chart, open, onChange }: GuideInput): Guide {
  const { clock, newId, haptics, locale } = useServices();
  const now = useNow();
  const call = useCall();
  const emergencyNumber = useEmergencyNumber();
  const shortNameOf = useShortNames();
  const [changingSymptoms, setChangingSymptoms] = useState(false);

  const givenEarlier = recentMedicines(chart?.entries ?? [], now, open?.id);
  const actionsDone = open?.actionsDone ?? [];
  const ownPlan = chart ? actionPlanInForce(chart).plan : STANDARD_ACTION_PLAN;
  const plan = planAfter([...givenEarlier, ...actionsDone], ownPlan);
  const medications = chart ? medicationsOf(chart) : [];
  const tier = open && tierOf(open, plan);
  const steps = tier ? guideSteps(plan, tier, medications, locale.decimalMark) : [];

  const current = (): OpenReaction => open ?? startReaction({ now: clock.now(), newId });
  const change = (next: OpenReaction): void => onChange(touchReaction(next, clock.now()));

  function show(next: OpenReaction): void {
    change(reachSteps(next, plan));
    setChangingSymptoms(false);
  }

  function toggle(symptomId: string): void {
    const next = toggleSymptom(current(), symptomId, plan);
    const wasAdded = next.symptoms.includes(symptomId);
    haptics.selection();

    if (wasAdded && triage(plan, next.symptoms)?.tier === 'severe') show(next);
    else if (tierOf(next, plan)) change(next);
    else onChange(null);
  }

  function callAndShow(next: OpenReaction): void {
    call(emergencyNumber);
    show(noteDialerOpened(next, clock.now()));
  }

  return {
    chart,
    open,
    who: chart ? shortNameOf(chart.patient) : 'Standard plan',
    plan,
    tier,
    checklist: checklistOf(steps, actionsDone, medications, locale.decimalMark),
    givenEarlier,
    emergencyNumber,
    pickingSymptoms: changingSymptoms || !open?.tierReached,
    toggleSymptom: toggle,
    showSymptoms: () => setChangingSymptoms(true),
    hideSymptoms: () => setChangingSymptoms(false),
    showSteps: () => show(current()),
    showStepsFor: (symptomId) => show(addSymptom(current(), symptomId, plan)),
    showSevereSteps: () => show(escalate(current())),
    callEmergency: () => callAndShow(current()),
    callAndShowSevereSteps: () => callAndShow(escalate(current())),
    markDone(step) {
      haptics.success();
      show(markStepDone(current(), step, clock.now()));
    },
    undo: ({ actionId }) => change(undoStep(current(), actionId)),
  };
}
