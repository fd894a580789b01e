import {
  countOf,
  nextDoseAdvice,
  plannedAmounts,
  stepName,
  type ActiveTreatment,
  type NumberedStep,
  type TreatmentProgress,
} from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { NumberCircle, Timeline, type TimelineItem, type Tone } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useChart } from '../../store';
import { stepDetails, stepTiming, stepTitle } from './step-words';
import { StepFoods } from './StepFoods';

interface StepTimelineProps {
  treatment: ActiveTreatment;
  progress: TreatmentProgress;
}

/** The current step and the next. Those before and after are folded into a row each. */
export function StepTimeline({ treatment, progress }: StepTimelineProps): ReactElement {
  const formats = useFormats();
  const now = useNow();
  const [showsEarlier, setShowsEarlier] = useState(false);
  const [showsLater, setShowsLater] = useState(false);
  const { earlierSteps, areEarlierStepsLogged, laterSteps, since } = progress;
  const isLowered = nextDoseAdvice(useChart(), treatment, now).reduction !== null;
  const doseOf = (step: NumberedStep): string =>
    step.foods.length === 1
      ? formats.dose(plannedAmounts(step))
      : stepName(step.number).toLowerCase();

  function stepItem(step: NumberedStep, tone: Tone): TimelineItem {
    const current = step === treatment.step;
    const lines = [
      stepDetails(step),
      stepTiming(step, treatment, now),
      current && isLowered && 'The next dose is lower than this',
    ];
    return {
      id: `step-${step.id}`,
      title: stepTitle(step, formats),
      subtitle: lines.filter(Boolean).join('\n'),
      current,
      children: <StepFoods step={step} />,
      ...(step.number === null
        ? { icon: 'infinite', tone }
        : { leading: <NumberCircle number={step.number} tone={tone} /> }),
    };
  }

  function earlierItems(): TimelineItem[] {
    const [first] = earlierSteps;
    if (!first) return [];

    const areDone = since !== null && areEarlierStepsLogged;
    const count = earlierSteps.length;
    const summary: TimelineItem = {
      id: 'earlier',
      icon: areDone ? 'checkmark' : 'ellipsis-vertical',
      tone: areDone ? 'good' : 'tint',
      title: areDone ? `${countOf(count, 'step')} done` : countOf(count, 'earlier step'),
      subtitle: areDone ? `Since ${formats.date(since)}` : `From ${doseOf(first)}`,
      chevron: 'chevron-down',
      expanded: showsEarlier,
      onPress: () => setShowsEarlier(!showsEarlier),
    };
    return showsEarlier
      ? [summary, ...earlierSteps.map((step) => stepItem(step, 'tint'))]
      : [summary];
  }

  function laterItems(): TimelineItem[] {
    const items = laterSteps.map((step) => stepItem(step, 'neutral'));
    const [next, ...farOff] = items;
    const last = laterSteps.at(-1);
    if (!next || !last || farOff.length <= 1) return items;

    // Maintenance has no number, so it is not one of the 11 in "Step 4 of 11".
    const endsInMaintenance = last.number === null;
    const summary: TimelineItem = {
      id: 'later',
      icon: 'ellipsis-vertical',
      tone: 'neutral',
      title: countOf(endsInMaintenance ? farOff.length - 1 : farOff.length, 'more step'),
      subtitle: endsInMaintenance ? `Then maintenance at ${doseOf(last)}` : `Up to ${doseOf(last)}`,
      chevron: 'chevron-down',
      expanded: showsLater,
      onPress: () => setShowsLater(!showsLater),
    };
    return showsLater ? [next, summary, ...farOff] : [next, summary];
  }

  return (
    <Timeline items={[...earlierItems(), stepItem(treatment.step, 'action'), ...laterItems()]} />
  );
}
