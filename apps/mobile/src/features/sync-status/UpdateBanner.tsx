import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useSyncStatus } from '../../store';

/** For screens other than Today, which says the same as a dose block. */
export function UpdateBanner(): ReactElement | null {
  if (!useSyncStatus().needsUpdate) return null;
  return (
    <Banner
      tone="warning"
      title="This version can’t read everything"
      message="Patients, doses or clinic orders may be missing here. Update Smidgen, then open it while you’re online."
    />
  );
}
