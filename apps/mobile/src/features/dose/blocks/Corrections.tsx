import {
  canEdit,
  dayOf,
  doseOn,
  shiftDay,
  visitToday,
  type Deferral,
  type DoseBlock,
  type Entry,
  type PatientChart,
} from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Group, Row, type IconName } from '../../../components';
import { patientHref, type PatientScreen, type ScreenParams } from '../../../hooks/patient-routes';
import { useNow } from '../../../services/use-now';
import { useChart } from '../../../store';
import { EXTRA_DOSE_OFFERS } from './block-words';

interface Correction {
  icon: IconName;
  title: string;
  subtitle: string;
  screen: PatientScreen;
  params?: ScreenParams;
}

/** Ways to make the log match what really happened. */
export function Corrections({ block }: { block: DoseBlock }): ReactElement | null {
  const router = useRouter();
  const chart = useChart();
  const now = useNow();
  const corrections = [...officeDose(block, chart, now), ...correctionsFor(block, chart, now)];
  if (corrections.length === 0) return null;

  return (
    <Group label="Not what happened?">
      {corrections.map(({ screen, params, ...row }) => (
        <Row
          key={row.title}
          {...row}
          onPress={() => router.replace(patientHref(chart.patient.id, screen, params))}
        />
      ))}
    </Group>
  );
}

function correctionsFor(block: DoseBlock, chart: PatientChart, now: Date): Correction[] {
  switch (block.kind) {
    case 'already_taken':
      return [
        seeEntry('See today’s entry', block.dose, now),
        extraDose(EXTRA_DOSE_OFFERS.second_dose),
        ...yesterdaysDose(chart, now),
      ];
    case 'deferred':
      return [
        seeDeferral(block.deferral, now),
        extraDose(EXTRA_DOSE_OFFERS.during_deferral),
        givenDose('From before the deferral'),
      ];
    case 'contact_allergist':
      return [givenDose('For today'), ...yesterdaysDose(chart, now)];
    case 'visit_today':
      return [givenDose('At home, and not at the clinic')];
    case 'reaction_open':
    case 'needs_update':
    case 'log_unreadable':
    case 'server_restored':
    case 'paused':
    case 'on_hold':
    case 'too_soon':
      return [givenDose('From the past 24 hours')];
    case 'dose_in_doubt':
    case 'locked':
    case 'no_plan':
      return [];
  }
}

function seeEntry(title: string, entry: Entry, now: Date): Correction {
  return {
    icon: 'create-outline',
    title,
    subtitle: canEdit(entry, now) ? 'Correct it if it was a mistake' : 'Add a note to it',
    screen: 'entries/[entryId]',
    params: { entryId: entry.id },
  };
}

function seeDeferral(deferral: Deferral, now: Date): Correction {
  if (!deferral.skipReason) return seeEntry('See the deferral', deferral, now);
  return { ...seeEntry('See the skip', deferral, now), subtitle: 'Delete it to dose after all' };
}

function extraDose(title: string): Correction {
  const subtitle = 'Record it, and see what to do';
  return { icon: 'add-circle-outline', title, subtitle, screen: 'extra-dose' };
}

function givenDose(subtitle: string): Correction {
  return {
    icon: 'add-circle-outline',
    title: 'Record a dose already given',
    subtitle,
    screen: 'given-dose',
  };
}

/** A visit can go ahead in a pause, a hold or a deferral. */
function officeDose(block: DoseBlock, chart: PatientChart, now: Date): Correction[] {
  const isAsked = block.kind === 'visit_today';
  if (isAsked || !visitToday(chart, now) || doseOn(chart.entries, dayOf(now))) return [];
  const words = { title: 'Given at the clinic', subtitle: 'At today’s visit' };
  return [{ ...words, icon: 'business-outline', screen: 'office-dose' }];
}

function yesterdaysDose({ entries }: PatientChart, now: Date): Correction[] {
  const yesterday = shiftDay(dayOf(now), -1);
  if (doseOn(entries, yesterday)) return [];
  const correction = givenDose('If it was given but not logged');
  return [{ ...correction, title: 'Record yesterday’s dose', params: { day: yesterday } }];
}
