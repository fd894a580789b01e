import { joinFacts, patientIdOf } from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Row, Text } from '../../components';
import { patientHref } from '../../hooks/patient-routes';
import { useFormats } from '../../services/use-formats';
import { usePatientChart, type StoredRecord } from '../../store';
import { recordTitle } from './sync-words';

export function RefusedRow({ stored }: { stored: StoredRecord }): ReactElement {
  const { record, refusal } = stored;
  const router = useRouter();
  const formats = useFormats();
  const name = usePatientChart(patientIdOf(record))?.patient.name;
  const entry = record.type === 'entry' ? record.data : undefined;
  const date = entry && formats.date(entry.day);

  return (
    <Row
      icon="alert-circle-outline"
      tone="caution"
      title={recordTitle(record, formats)}
      subtitle={joinFacts(name, date)}
      onPress={
        entry &&
        (() =>
          router.navigate(patientHref(entry.patientId, 'entries/[entryId]', { entryId: entry.id })))
      }
    >
      <Text variant="hint" color="caution">
        {refusal}
      </Text>
    </Row>
  );
}
