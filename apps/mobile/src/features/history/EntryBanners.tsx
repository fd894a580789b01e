import { canRecordMissedDose, type Entry } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner, Button, useToast } from '../../components';
import { useNow } from '../../services/use-now';
import { useActions } from '../../store';

export function RefusalBanner({ reason }: { reason: string | null }): ReactElement {
  const { retryRefused } = useActions();
  const toast = useToast();

  async function retry(): Promise<void> {
    const outcome = await retryRefused();
    if (!outcome.ok) toast(outcome.message, 'problem');
  }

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

export function DoubleDoseBanner(): ReactElement {
  return (
    <Banner
      tone="warning"
      title="Two phones each logged a dose"
      message="If both were given, call your allergist. If one dose was logged twice, delete one of the two, or add a note that says so."
    />
  );
}
