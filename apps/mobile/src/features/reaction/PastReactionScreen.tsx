import { EDITING_CLOSED, editableEntry } from '@smidgen/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Empty, Screen } from '../../components';
import { useServices } from '../../services/context';
import { useChart } from '../../store';
import { PastReactionForm } from './PastReactionForm';

export function PastReactionScreen(): ReactElement {
  const chart = useChart();
  const { clock } = useServices();
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  // Judged as the screen opens, so that the form is never taken away from someone typing.
  const [openedAt] = useState(() => clock.now());
  if (entryId === undefined) return <PastReactionForm />;

  const stored = editableEntry(chart, entryId, openedAt);
  if (stored?.kind === 'reaction') return <PastReactionForm stored={stored} />;

  return (
    <Screen title="Edit reaction" subtitle={chart.patient.name}>
      <Empty
        icon="lock-closed-outline"
        title="This reaction can’t be changed"
        message={EDITING_CLOSED}
      />
    </Screen>
  );
}
