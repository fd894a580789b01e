import type { Lock } from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Empty, Screen } from '../../components';
import { LOCK_REASONS } from './subscription-words';

export function LockedScreen({ lock }: { lock: Lock }): ReactElement {
  const router = useRouter();
  return (
    <Screen title="Locked">
      <Empty picture="lock" title="This needs a subscription" message={LOCK_REASONS[lock]}>
        <Button label="See subscription" onPress={() => router.navigate('/subscription')} />
      </Empty>
    </Screen>
  );
}
