import type { Patient } from '@smidgen/core';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Avatar, Button, Group, Row, Sheet } from '../../components';
import { patientHref } from '../../hooks/patient-routes';
import { useShortNames } from '../../hooks/use-short-name';

/** Opens the Reaction Guide, and first asks for whom when there are several patients. */
export function ReactionButton({ patients }: { patients: Patient[] }): ReactElement {
  const router = useRouter();
  const nameOf = useShortNames();
  const [asking, setAsking] = useState(false);

  function openGuide(patient?: Patient): void {
    setAsking(false);
    router.navigate(patient ? patientHref(patient.id, 'reaction') : '/reaction');
  }

  return (
    <>
      <Button
        label="Reaction"
        variant="dangerTint"
        size="guide"
        icon="medkit"
        onPress={() => (patients.length > 1 ? setAsking(true) : openGuide(patients[0]))}
      />
      <Sheet visible={asking} title="Who?" onClose={() => setAsking(false)}>
        <Group>
          {patients.map((patient) => (
            <Row
              key={patient.id}
              title={nameOf(patient)}
              leading={<Avatar inRow patient={patient} />}
              accessibilityLabel={`Help ${nameOf(patient)}`}
              onPress={() => openGuide(patient)}
            />
          ))}
          <Row title="Someone else" icon="person-outline" onPress={() => openGuide()} />
        </Group>
      </Sheet>
    </>
  );
}
