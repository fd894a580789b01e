import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Empty, Failure, Loading } from '../../components';
import { useActions, useSyncStatus } from '../../store';
import { FreeMonthOffer, useNeedsFreeMonth } from './FreeMonthOffer';

const INVITATION = 'Add your first patient';

export function NoPatients(): ReactElement {
  const router = useRouter();
  const { syncNow } = useActions();
  const { downloading, failure, lastSyncedAt } = useSyncStatus();
  const needsFreeMonth = useNeedsFreeMonth();

  // A new phone must not invite a family to add a patient whom their account already has.
  if (lastSyncedAt === null && failure !== null) {
    return <Failure title="Couldn’t fetch your patients" message={failure} onRetry={syncNow} />;
  }
  if (downloading) return <Loading label="Fetching your patients…" />;

  if (needsFreeMonth) {
    return (
      <Empty picture="sprout" title={INVITATION}>
        <FreeMonthOffer />
      </Empty>
    );
  }

  return (
    <Empty
      picture="sprout"
      title={INVITATION}
      message="Keep each day’s dose, the safety check and the reaction plan in one place."
    >
      <Button label="Add a patient" icon="add" onPress={() => router.navigate('/add-patient')} />
    </Empty>
  );
}
