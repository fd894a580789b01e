import { activeTreatment, stepCorrectableUntil } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Group, Row } from '../../components';
import { useOpenScreen } from '../../hooks/patient-routes';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useChart } from '../../store';
import { stepLabel } from '../plan/step-words';
import { UnlinkRow } from './UnlinkRow';

/** Who sets the patient's plan, and the ways to change that. */
export function PlanRows(): ReactElement {
  const open = useOpenScreen();
  const formats = useFormats();
  const now = useNow();
  const chart = useChart();
  const treatment = activeTreatment(chart);

  if (!treatment) {
    return (
      <Group label="No plan">
        <Row
          icon="clipboard-outline"
          tone="caution"
          title="Choose a plan"
          subtitle="Needed before the next dose"
          onPress={() => open('choose-plan')}
        />
      </Group>
    );
  }

  if (treatment.clinic) {
    return (
      <Group label="Clinic mode">
        <Row
          icon="business-outline"
          title={treatment.clinic.name}
          subtitle="Sets the plan and reads the log"
        />
        <UnlinkRow clinicName={treatment.clinic.name} onUnlinked={() => open('choose-plan')} />
      </Group>
    );
  }

  const correctableUntil = stepCorrectableUntil(chart, now);

  return (
    <Group label="Standard mode">
      <Row
        icon="trending-up"
        title={stepLabel(treatment.step, formats)}
        subtitle="Change steps on the Plan tab"
      />
      {correctableUntil && (
        <Row
          icon="create-outline"
          title="Correct the step"
          subtitle={`Until ${formats.when(correctableUntil, now)}`}
          onPress={() => open('correct-step')}
        />
      )}
      <Row
        icon="link-outline"
        title="Link to a clinic"
        subtitle="With a code from your allergist"
        onPress={() => open('choose-plan')}
      />
    </Group>
  );
}
