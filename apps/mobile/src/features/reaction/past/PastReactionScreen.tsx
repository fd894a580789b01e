import { EDITING_CLOSED, editableEntry, isStillOpen } from '@smidgen/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Empty, Screen } from '../../../components';
import { patientHref } from '../../../hooks/patient-routes';
import { useShortName } from '../../../hooks/use-short-name';
import { useServices } from '../../../services/context';
import { useChart } from '../../../store';
import { PastReactionForm } from './PastReactionForm';

export function PastReactionScreen(): ReactElement {
  const chart = useChart();
  const patientName = useShortName();
  const { clock } = useServices();
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  // Judged as the screen opens, so that the form is never taken away from someone typing.
  const [openedAt] = useState(() => clock.now());
  if (entryId === undefined) return <PastReactionForm />;

  const stored = editableEntry(chart, entryId, openedAt);
  if (stored?.kind === 'reaction' && isStillOpen(stored, openedAt)) {
    return <Redirect href={patientHref(chart.patient.id, 'reaction')} />;
  }
  if (stored?.kind === 'reaction') return <PastReactionForm stored={stored} />;

  return (
    <Screen title="Edit reaction" subtitle={patientName}>
      <Empty picture="lock" title="This reaction can’t be changed" message={EDITING_CLOSED} />
    </Screen>
  );
}
