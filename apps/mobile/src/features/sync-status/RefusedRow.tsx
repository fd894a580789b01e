import { describeEntry, patientIdOf, type Formats, type SyncRecord } from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Row, Text } from '../../components';
import { useFormats } from '../../services/use-formats';
import { usePatientChart, type StoredRecord } from '../../store';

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
      title={titleOf(record, formats)}
      subtitle={[name, date].filter(Boolean).join(' · ')}
      onPress={entry && (() => router.navigate(`/patients/${entry.patientId}/entries/${entry.id}`))}
    >
      <Text variant="hint" color="caution">
        {refusal}
      </Text>
    </Row>
  );
}

function titleOf(record: SyncRecord, formats: Formats): string {
  switch (record.type) {
    case 'entry':
      return describeEntry(record.data, formats).title;
    case 'patient':
      return 'Patient details';
    case 'medication':
      return record.data.name;
    case 'reminder':
      return `Reminder at ${formats.timeOfDay(record.data.timeOfDay)}`;
    case 'standardPlan':
    case 'clinicPlan':
      return 'Current step';
  }
}
