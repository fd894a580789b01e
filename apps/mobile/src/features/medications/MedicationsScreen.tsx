import { firstName, medicationsOf } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner, Button, Empty, Group, IconButton, Screen } from '../../components';
import { useOpenPage } from '../../hooks/use-open-page';
import { useSyncOnPull } from '../../hooks/use-sync-on-pull';
import { useChart } from '../../store';
import { NoEpinephrineNotice } from './MedicationNotices';
import { MedicationRow } from './MedicationRow';

export function MedicationsScreen(): ReactElement {
  const chart = useChart();
  const openPage = useOpenPage();
  const syncOnPull = useSyncOnPull();

  const { name } = chart.patient;
  const clinicName = chart.clinicPlan?.clinic.name;
  const medications = medicationsOf(chart);
  const fromClinic = medications.filter(({ source }) => source === 'clinic');
  const own = medications.filter(({ source }) => source === 'user');
  const add = (): void => openPage('medications/new');

  if (medications.length === 0) {
    return (
      <Screen title="Medications" subtitle={name} onRefresh={syncOnPull}>
        <Empty
          icon="medkit-outline"
          title="No medicines yet"
          message={`Start with ${firstName(name)}’s epinephrine. The Reaction Guide shows each medicine’s name and dose when you need it.`}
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
      onRefresh={syncOnPull}
    >
      <NoEpinephrineNotice />
      {fromClinic.length > 0 && (
        <Group label={`From ${clinicName}`}>
          {fromClinic.map((medication) => (
            <MedicationRow key={medication.id} medication={medication} medications={medications} />
          ))}
        </Group>
      )}
      {own.length > 0 && (
        <Group label="Added by you">
          {own.map((medication) => (
            <MedicationRow
              key={medication.id}
              medication={medication}
              medications={medications}
              onPress={() => openPage(`medications/${medication.id}`)}
            />
          ))}
        </Group>
      )}
      <Banner
        message={
          fromClinic.length > 0
            ? `Only ${clinicName} can change its medicines. If one differs from the label, call them.`
            : 'The Reaction Guide shows these doses. Update them when a prescription changes.'
        }
      />
    </Screen>
  );
}
