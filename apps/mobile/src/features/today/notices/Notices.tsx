import { activeTreatment, todayNotices, type TodayNotice, type Upkeep } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner, Button } from '../../../components';
import { useOpenScreen } from '../../../hooks/patient-routes';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';
import { useChart, useCharts, usePatientLocal, useSyncCheck } from '../../../store';
import { CallAllergistButton } from '../../allergist/CallAllergistButton';
import { UnreadClinicNotes } from '../../allergist/UnreadClinicNotes';
import { BlockBanner } from '../../dose/blocks/BlockBanner';
import { PlanChangeNotice } from '../../dose/check/PlanChangeNotice';
import { ExtraDoseAdvice } from '../../dose/logging/ExtraDoseAdvice';
import { OneDoseButton } from '../../dose/logging/OneDoseButton';
import { MedicationNotices, useHasMedicationNotice } from '../../medications/MedicationNotices';
import { RemindersOffBanner, useRemindersProblem } from '../../reminders/RemindersOffBanner';
import { AccessBanner, useHasAccessBanner } from '../../subscription/AccessBanner';
import { SyncBanner, useHasSyncBanner } from '../../sync-status/SyncBanner';
import { CONCERN_TITLES } from '../lead/dose-words';
import { NewStepCard } from './NewStepCard';
import { OpenReactions } from './OpenReactions';

const UPKEEP_BANNERS: Record<Upkeep, ReactElement> = {
  log_incomplete: <SyncBanner />,
  medication: <MedicationNotices />,
  subscription: <AccessBanner />,
  reminders_off: <RemindersOffBanner />,
  sync: <SyncBanner />,
};

export function useTodayNotices(now: Date): TodayNotice[] {
  const chart = useChart();
  const siblings = useCharts().filter(({ patient }) => patient.id !== chart.patient.id);
  const { readNoteIds, seenPlan } = usePatientLocal(chart.patient.id);
  const isRefetching = useSyncCheck(({ recovery }) => recovery === 'refetching');
  const upkeep = {
    log_incomplete: isRefetching,
    medication: useHasMedicationNotice(),
    subscription: useHasAccessBanner(),
    reminders_off: useRemindersProblem() !== null,
    sync: useHasSyncBanner() && !isRefetching,
  };
  return todayNotices(chart, { siblings, readNoteIds, seenPlan, upkeep }, now);
}

export function Notices({ notices }: { notices: TodayNotice[] }): ReactElement[] {
  return notices.map((notice) => (
    <Notice key={notice.kind === 'upkeep' ? notice.upkeep : notice.kind} notice={notice} />
  ));
}

function Notice({ notice }: { notice: TodayNotice }): ReactElement | null {
  const treatment = activeTreatment(useChart());
  const formats = useFormats();
  const open = useOpenScreen();
  const now = useNow();

  switch (notice.kind) {
    case 'sibling_reactions':
      return <OpenReactions charts={notice.charts} />;
    case 'dose_concern':
      return <ExtraDoseAdvice title={CONCERN_TITLES[notice.concern]} />;
    case 'unplanned_dose':
      return <ExtraDoseAdvice title={`Unplanned dose: ${formats.when(notice.givenAt, now)}`} />;
    case 'two_doses':
      return (
        <Banner
          tone="warning"
          title={`Two doses were logged on ${formats.weekday(notice.day)}`}
          message="If both were given, call your allergist."
        >
          <CallAllergistButton variant="card" />
          <OneDoseButton day={notice.day} />
        </Banner>
      );
    case 'moved_dose':
      return (
        <Banner
          tone="caution"
          icon="time-outline"
          title="Check this dose’s time"
          message="A phone’s clock was wrong, so it may have been given earlier than this shows."
        >
          <Button
            label="See the entry"
            variant="card"
            onPress={() => open('entries/[entryId]', { entryId: notice.doseId })}
          />
        </Banner>
      );
    case 'clinic_notes':
      return <UnreadClinicNotes />;
    case 'further_block':
      return <BlockBanner block={notice.block} />;
    case 'new_step':
      return <NewStepCard step={notice.step} />;
    case 'plan_changed':
      return treatment && <PlanChangeNotice treatment={treatment} change={notice.change} />;
    case 'upkeep':
      return UPKEEP_BANNERS[notice.upkeep];
  }
}
