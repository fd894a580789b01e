import { Slot } from 'expo-router';
import type { ReactElement } from 'react';
import { DoseDraftProvider } from './DoseDraftProvider';
import { FreshLogContext, useKeepLogFresh } from './fresh-log';

/** Around the check and the dose forms. Each replaces the last, so Back and Save leave them all. */
export function DoseLayout(): ReactElement {
  const freshLog = useKeepLogFresh();
  return (
    <FreshLogContext value={freshLog}>
      <DoseDraftProvider beforeSave={freshLog.check}>
        <Slot />
      </DoseDraftProvider>
    </FreshLogContext>
  );
}
