import { canRecordMissedDose, type Day, type Entry } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner, Button } from '../../../components';
import { useToastFailure } from '../../../hooks/use-toast-failure';
import { useNow } from '../../../services/use-now';
import { useActions } from '../../../store';
import { OneDoseButton } from '../../dose/logging/OneDoseButton';

export function RefusalBanner({ reason }: { reason: string | null }): ReactElement {
  const { retryRefused } = useActions();
  const toastFailure = useToastFailure();

  const retry = (): Promise<void> => retryRefused().then(toastFailure);

  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title="This entry needs attention"
      message={`It is safe on this phone, but the server did not take it. ${reason ?? ''}`}
    >
      <Button label="Try again" variant="card" size="small" icon="refresh" onPress={retry} />
    </Banner>
  );
}

export function MissedDoseBanner({ entry }: { entry: Entry }): ReactElement | null {
  const now = useNow();
  if (!canRecordMissedDose(entry, now)) return null;
  return (
    <Banner message="If the dose was given but not logged, record it now. Never give extra to catch up." />
  );
}

export function DoubleDoseBanner({
  day,
  canChange,
}: {
  day: Day;
  canChange: boolean;
}): ReactElement {
  return (
    <Banner
      tone="warning"
      title="Two doses are logged for this day"
      message="If both were given, call your allergist."
    >
      {canChange && <OneDoseButton day={day} />}
    </Banner>
  );
}
