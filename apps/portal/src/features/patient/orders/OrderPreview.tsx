import {
  afterLowerDoseText,
  chartAfter,
  dosingOutlook,
  firstName,
  foodsNotInLastDose,
  listText,
  lowerDoseLabel,
  reactedDoseWithinStep,
  reductionText,
  takenAmounts,
  unmeasurableAmounts,
  type DoseBlock,
  type DosingOutlook,
  type LinkedPatient,
  type RecordContent,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { IoPhonePortraitOutline } from 'react-icons/io5';
import { Notice } from '../../../components/feedback/Notice';
import { formats } from '../../../formats';
import { dayText } from '../../../patient-time';
import { amountsText, unknownDaysCondition } from '../patient-words';

function blockText(block: DoseBlock, now: Date): string {
  switch (block.kind) {
    case 'already_taken':
      return block.dose.place === 'clinic'
        ? 'Given at the clinic. No dose at home today.'
        : 'Today’s dose is already logged.';
    case 'visit_today':
      return 'No dose at home today, since a visit is planned.';
    case 'paused':
      return block.pause.resumesOn
        ? `No dose before ${dayText(block.pause.resumesOn)}, when the pause ends.`
        : 'No dose until you resume dosing.';
    case 'on_hold':
      return 'No dose until the hold is released.';
    case 'reaction_open':
      return 'No dose while the reaction is still open.';
    case 'contact_allergist':
      return 'Asked to contact you first, after two missed days.';
    case 'dose_in_doubt':
      return 'Asked first when the last dose was given, since a phone’s clock changed.';
    case 'deferred': {
      const wait = `No dose before ${formats.when(block.until, now)}.`;
      return block.endsInHold ? `${wait} By then, dosing will be on hold.` : wait;
    }
    case 'too_soon':
      return `No dose before ${formats.when(block.until, now)}.`;
    case 'locked':
      return 'The subscription has ended, so no dose can be logged.';
    // Only a phone can be in these states.
    case 'needs_update':
    case 'log_unreadable':
    case 'server_restored':
    case 'no_plan':
      return '';
  }
}

function doseLabel({ blocks, isStopped }: DosingOutlook): string {
  if (isStopped) return 'When dosing starts again';
  return blocks.length === 0 ? 'Due at home today' : 'Next dose';
}

interface Props {
  patient: LinkedPatient;
  changes: RecordContent[];
  now: Date;
}

/** What the app will advise, from the chart as an order leaves it. */
export function OrderPreview({ patient, changes, now }: Props): ReactElement {
  const chart = chartAfter(patient.chart, changes);
  const outlook = dosingOutlook(chart, now);
  const { blocks, advice } = outlook;
  const unmeasurable = unmeasurableAmounts(advice);
  const newFoods = foodsNotInLastDose(chart, now).map(({ name }) => name);
  const reactedDose = reactedDoseWithinStep(chart, now);
  const title = `In the family’s app${unknownDaysCondition(patient)}`;

  return (
    <>
      <Notice tone="clinic" icon={IoPhonePortraitOutline} title={title} role="status">
        {blocks.map((block) => (
          <p key={block.kind}>{blockText(block, now)}</p>
        ))}
        <p>
          {doseLabel(outlook)}: <strong>{amountsText(advice)}</strong>
        </p>
        {advice.lowerDose && (
          <p>
            {lowerDoseLabel(advice.lowerDose)}. {reductionText(advice, formats)}.{' '}
            {afterLowerDoseText(advice, formats)}.
          </p>
        )}
      </Notice>
      {newFoods.length > 0 && !outlook.isStopped && (
        <Notice tone="caution">
          Unless a dose at the clinic comes first, the family starts {listText(newFoods)} at home.
        </Notice>
      )}
      {reactedDose && (
        <Notice tone="caution" role="alert">
          {firstName(patient.name)} reacted to {formats.foods(takenAmounts(reactedDose))} at the
          clinic, and the step’s full dose is no lower. To move down, use Change step.
        </Notice>
      )}
      {unmeasurable.length > 0 && (
        <Notice tone="caution" role="alert">
          {formats.foods(unmeasurable)} is less than the family can measure. The app will tell them
          to call you, or to skip the day.
        </Notice>
      )}
    </>
  );
}
