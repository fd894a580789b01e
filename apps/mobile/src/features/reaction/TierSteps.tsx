import { secondDoseDueAt, type OpenReaction } from '@smidgen/core';
import type { ReactElement, ReactNode } from 'react';
import { Banner, Button, Group } from '../../components';
import { useCall } from '../../hooks/use-call';
import { useEmergencyNumber } from '../../hooks/use-emergency-number';
import { useNow } from '../../services/use-now';
import { CrewSummary } from './CrewSummary';
import { EpinephrineCard } from './EpinephrineCard';
import { SecondDoseTimer } from './SecondDoseTimer';
import { StepDone, StepToDo } from './StepRow';
import type { Guide } from './use-guide';

interface TierStepsProps {
  guide: Guide;
  open: OpenReaction;
  /** They stand below the call, since nothing may push it out of view. */
  notices: ReactNode;
}

export function TierSteps({ guide, open, notices }: TierStepsProps): ReactElement {
  const { steps, markDone, undo } = guide;
  const now = useNow();
  const call = useCall();
  const emergencyNumber = useEmergencyNumber();

  // Always so for the severe steps, and a clinic's plan can make it so for the others.
  const isEmergency = steps.some(({ role }) => role === 'epinephrine' || role === 'emergency_call');
  const firstDose = steps[0]?.role === 'epinephrine' && !steps[0].done ? steps[0] : undefined;
  const secondDose = steps.find(({ role }) => role === 'second_epinephrine');
  const dueAt = firstDose ? null : secondDoseDueAt(open, now);
  const listed = steps.filter((step) => step !== firstDose);

  return (
    <>
      {firstDose && (
        <EpinephrineCard
          title={firstDose.title}
          medicine={firstDose.medicine}
          advice="Follow the label on the device."
          onDone={() => markDone(firstDose)}
        />
      )}
      {secondDose && dueAt && <SecondDoseTimer dueAt={dueAt} step={secondDose} onDone={markDone} />}
      {isEmergency && (
        <Button
          label={`Call emergency ${emergencyNumber}`}
          variant="danger"
          size="emergency"
          icon="call"
          onPress={() => call(emergencyNumber)}
        />
      )}
      {firstDose && firstDose.detail !== '' && (
        <Banner large title="From the action plan" message={firstDose.detail} />
      )}
      {notices}
      {listed.length > 0 && (
        <Group>
          {listed.map(({ done, ...step }) =>
            done ? (
              <StepDone key={step.id} step={step} done={done} onUndo={() => undo(done)} />
            ) : (
              <StepToDo key={step.id} step={step} onDone={() => markDone(step)} />
            ),
          )}
        </Group>
      )}
      {isEmergency && <CrewSummary chart={guide.chart} open={open} />}
    </>
  );
}
