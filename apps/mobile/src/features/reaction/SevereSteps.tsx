import { secondDoseDueAt, type OpenReaction } from '@smidgen/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Banner, Button } from '../../components';
import { CrewSummarySheet } from './CrewSummarySheet';
import { EpinephrineCard } from './EpinephrineCard';
import { SecondDoseTimer } from './SecondDoseTimer';
import { StepList } from './StepList';
import { useCall } from './use-call';
import { useEmergencyNumber } from './use-emergency-number';
import type { Guide } from './use-guide';

interface SevereStepsProps {
  guide: Guide;
  open: OpenReaction;
  /** They stand below the call, since nothing may push it out of view. */
  notices: ReactNode;
}

export function SevereSteps({ guide, open, notices }: SevereStepsProps): ReactElement {
  const call = useCall();
  const emergencyNumber = useEmergencyNumber();
  const [showingSummary, setShowingSummary] = useState(false);

  const firstDose = guide.steps.find(({ role, done }) => role === 'epinephrine' && !done);
  const secondDose = guide.steps.find(({ role }) => role === 'second_epinephrine');
  const dueAt = firstDose ? null : secondDoseDueAt(open);

  return (
    <>
      {firstDose && <EpinephrineCard step={firstDose} onDone={guide.markDone} />}
      {secondDose && dueAt && (
        <SecondDoseTimer dueAt={dueAt} step={secondDose} onDone={guide.markDone} />
      )}
      <Button
        label={`Call emergency ${emergencyNumber}`}
        variant="danger"
        size="emergency"
        icon="call"
        onPress={() => call(emergencyNumber)}
      />
      {Boolean(firstDose?.detail) && (
        <Banner large title="From the action plan" message={firstDose?.detail} />
      )}
      {notices}
      <StepList guide={guide} steps={guide.steps.filter((step) => step !== firstDose)} />
      <Button
        label="Summary for the ambulance crew"
        variant="tint"
        size="guide"
        icon="reader-outline"
        onPress={() => setShowingSummary(true)}
      />
      {showingSummary && (
        <CrewSummarySheet
          chart={guide.chart}
          open={open}
          onClose={() => setShowingSummary(false)}
        />
      )}
    </>
  );
}
