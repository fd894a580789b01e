import {
  countOf,
  dayOf,
  openReactionOf,
  todayStatus,
  type PatientChart,
  type Formats,
} from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton, Inline, Screen } from '../../components';
import { useManualSync } from '../../hooks/use-manual-sync';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useCharts } from '../../store';
import { AccessBanner } from '../subscription/AccessBanner';
import { SyncBanner } from '../sync-status/SyncBanner';
import { UpdateBanner } from '../sync-status/UpdateBanner';
import { SyncLine } from '../sync-status/SyncLine';
import { OpenReactions } from '../today/notices/OpenReactions';
import { AddPatientButton } from './AddPatientButton';
import { NoPatients } from './NoPatients';
import { PatientCard } from './PatientCard';
import { ReactionButton } from './ReactionButton';

function greeting(now: Date): string {
  const hour = now.getHours();
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 17 ? 'Good afternoon' : 'Good evening';
}

function subtitle(charts: PatientChart[], now: Date, formats: Formats): string {
  const today = dayOf(now);
  const dueCount = charts.filter((chart) => todayStatus(chart, now) === 'due').length;
  if (dueCount === 0) return formats.longDate(today);
  return `${formats.weekday(today)} · ${countOf(dueCount, 'dose')}\u00a0due`;
}

export function PatientListScreen(): ReactElement {
  const router = useRouter();
  const charts = useCharts();
  const now = useNow();
  const syncNow = useManualSync();
  const formats = useFormats();
  const reacting = charts.filter((chart) => openReactionOf(chart, now));

  return (
    <Screen
      leading="none"
      title={greeting(now)}
      subtitle={subtitle(charts, now, formats)}
      actions={
        <Inline>
          <AddPatientButton />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => router.navigate('/settings')}
          />
        </Inline>
      }
      onRefresh={syncNow}
      footer={<ReactionButton patients={charts.map(({ patient }) => patient)} />}
    >
      {reacting.length > 0 && <OpenReactions charts={reacting} />}
      <AccessBanner />
      <UpdateBanner />
      <SyncBanner />
      {charts.map((chart) => (
        <PatientCard key={chart.patient.id} chart={chart} now={now} />
      ))}
      {charts.length === 0 ? <NoPatients /> : <SyncLine now={now} />}
    </Screen>
  );
}
