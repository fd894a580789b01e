import {
  actionPlanInForce,
  guideSteps,
  medicationsOf,
  TIER_LEVELS,
  type PatientMedication,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { Button, Empty, Group, IconButton, IconLine, Screen } from '../../components';
import { useOpenScreen } from '../../hooks/patient-routes';
import { useShortName } from '../../hooks/use-short-name';
import { useManualSync } from '../../hooks/use-manual-sync';
import { useChart } from '../../store';
import { EpinephrineHero } from './EpinephrineHero';
import { NoEpinephrineNotice } from './MedicationNotices';
import { MedicationRow } from './MedicationRow';

export function MedicationsScreen(): ReactElement {
  const chart = useChart();
  const open = useOpenScreen();
  const syncNow = useManualSync();
  const name = useShortName();

  const clinicName = chart.clinicPlan?.clinic.name;
  const medications = medicationsOf(chart);
  const fromClinic = medications.filter(({ source }) => source === 'clinic');
  const own = medications.filter(({ source }) => source === 'user');
  const { plan } = actionPlanInForce(chart);
  const plannedIds = TIER_LEVELS.flatMap((tier) => guideSteps(plan, tier, medications)).map(
    ({ medicationId }) => medicationId,
  );
  const [firstStep] = guideSteps(plan, 'severe', medications);
  const device = medications.find(({ id }) => id === firstStep?.medicationId);
  const add = (): void => open('medications/new');

  function row(medication: PatientMedication): ReactElement {
    const { id, source } = medication;
    const edit = (): void => open('medications/[medicationId]', { medicationId: id });
    return (
      <MedicationRow
        key={id}
        medication={medication}
        isInPlan={plannedIds.includes(id)}
        onPress={source === 'user' ? edit : undefined}
      />
    );
  }

  if (medications.length === 0) {
    return (
      <Screen title="Medications" subtitle={name} onRefresh={syncNow}>
        <Empty
          picture="medicine"
          title="No medicines yet"
          message={`Start with ${name}’s epinephrine. The Reaction Guide shows each medicine’s name and dose when you need it.`}
        >
          <Button label="Add a medicine" icon="add" onPress={add} />
        </Empty>
      </Screen>
    );
  }

  return (
    <Screen
      title="Medications"
      subtitle={name}
      actions={<IconButton icon="add" label="Add a medicine" onPress={add} />}
      onRefresh={syncNow}
    >
      {device && <EpinephrineHero device={device} />}
      <NoEpinephrineNotice />
      {fromClinic.length > 0 && <Group label={`From ${clinicName}`}>{fromClinic.map(row)}</Group>}
      {own.length > 0 && <Group label="Added by you">{own.map(row)}</Group>}
      <IconLine icon="information-circle-outline" color="quiet">
        {fromClinic.length > 0
          ? `Only ${clinicName} can change its medicines. If one differs from the label, call them.`
          : 'The Reaction Guide reads this list. Update it when a prescription changes.'}
      </IconLine>
    </Screen>
  );
}
