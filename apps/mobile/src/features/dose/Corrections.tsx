import { dayOf, doseOn, shiftDay, type Chart, type DoseBlock } from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Group, Row, type IconName } from '../../components';
import { useNow } from '../../services/use-now';
import { useChart } from '../../store';
import { EXTRA_DOSE_OFFERS } from './block-words';

interface Correction {
  icon: IconName;
  title: string;
  subtitle: string;
  page: string;
}

/** Ways to make the log match what really happened. */
export function Corrections({ block }: { block: DoseBlock }): ReactElement | null {
  const router = useRouter();
  const chart = useChart();
  const corrections = correctionsFor(block, chart, useNow());
  if (corrections.length === 0) return null;

  return (
    <Group label="Not what happened?">
      {corrections.map(({ page, ...row }) => (
        <Row
          key={page}
          {...row}
          onPress={() => router.replace(`/patients/${chart.patient.id}/${page}`)}
        />
      ))}
    </Group>
  );
}

function correctionsFor(block: DoseBlock, chart: Chart, now: Date): Correction[] {
  switch (block.kind) {
    case 'already_taken':
      return [
        seeEntry('See today’s entry', 'Edit it, or delete it', block.dose.id),
        extraDose(EXTRA_DOSE_OFFERS.second_dose),
        ...yesterdaysDose(chart, now),
      ];
    case 'deferred':
      return [
        seeEntry('See the deferral', 'Delete it if it was a mistake', block.deferral.id),
        extraDose(EXTRA_DOSE_OFFERS.during_deferral),
        givenDose('From before the deferral'),
      ];
    case 'contact_allergist':
      return yesterdaysDose(chart, now);
    case 'log_unreadable':
    case 'paused':
    case 'on_hold':
    case 'too_soon':
      return [givenDose('From the past 24 hours')];
    default:
      return [];
  }
}

function seeEntry(title: string, subtitle: string, entryId: string): Correction {
  return { icon: 'create-outline', title, subtitle, page: `entries/${entryId}` };
}

function extraDose(title: string): Correction {
  const subtitle = 'Record it, and see what to do';
  return { icon: 'add-circle-outline', title, subtitle, page: 'extra-dose' };
}

function givenDose(subtitle: string, page = 'log-dose?given=1'): Correction {
  return { icon: 'add-circle-outline', title: 'Record a dose already given', subtitle, page };
}

function yesterdaysDose({ entries }: Chart, now: Date): Correction[] {
  const yesterday = shiftDay(dayOf(now), -1);
  if (doseOn(entries, yesterday)) return [];
  return [givenDose('For yesterday', `log-dose?given=1&day=${yesterday}`)];
}
