import { patientIdOf } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner, Button } from '../../components';
import { useShortNames } from '../../hooks/use-short-name';
import { useToastFailure } from '../../hooks/use-toast-failure';
import { useFormats } from '../../services/use-formats';
import { useActions, usePatientChart, type StoredRecord } from '../../store';
import { conflictWords } from './conflict-words';

/** Tells of the first change to this record that another phone's replaced. */
export function ConflictBanner({ stored }: { stored: StoredRecord }): ReactElement | null {
  const { dismissConflict } = useActions();
  const chart = usePatientChart(patientIdOf(stored.record));
  const shortName = useShortNames();
  const formats = useFormats();
  const toastFailure = useToastFailure();

  const conflict = stored.conflicts?.[0];
  if (!conflict || !chart) return null;

  const dismiss = (): Promise<void> => dismissConflict(conflict).then(toastFailure);

  const words = conflictWords(conflict, stored.record, shortName(chart.patient), formats);
  return (
    // The key makes the next conflict a new banner, so that a double tap can't dismiss it unread.
    <Banner key={words.message} tone="caution" icon="git-compare-outline" {...words}>
      <Button label="Got it" variant="card" size="small" onPress={dismiss} />
    </Banner>
  );
}
