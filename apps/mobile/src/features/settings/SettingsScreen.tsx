import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { DISCLAIMER, Group, Row, Screen } from '../../components';
import { useSyncOnPull } from '../../hooks/use-sync-on-pull';
import { useServices } from '../../services/context';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useAccess, useAccount, useSyncStatus } from '../../store';
import { EmergencyNumberRow } from '../reaction/EmergencyNumberRow';
import { stateLabel } from '../subscription/subscription-words';
import { syncSummary } from '../sync-status/sync-words';
import { AppearanceRow } from './AppearanceRow';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen(): ReactElement {
  const router = useRouter();
  const { appVersion } = useServices();
  const syncOnPull = useSyncOnPull();
  const account = useAccount();
  const access = useAccess();
  const sync = syncSummary(useSyncStatus(), useFormats(), useNow());

  return (
    <Screen title="Settings" onRefresh={syncOnPull}>
      <Group label="Account">
        <Row icon="person-outline" title="Signed in" subtitle={account?.email} />
        <Row
          icon={access.locked ? 'lock-closed-outline' : 'ribbon-outline'}
          tone={access.locked ? 'caution' : 'tint'}
          title="Subscription"
          subtitle={stateLabel(access)}
          onPress={() => router.navigate('/subscription')}
        />
        <Row
          icon="key-outline"
          title="Change password"
          onPress={() => router.navigate('/settings/password')}
        />
      </Group>

      <Group label="This phone">
        <EmergencyNumberRow />
        <AppearanceRow />
        <Row
          icon={sync.icon}
          tone={sync.tone}
          title="Sync"
          subtitle={sync.text}
          onPress={() => router.navigate('/settings/sync')}
        />
      </Group>

      <Group label="About">
        <Row icon="information-circle-outline" title="Medical disclaimer" subtitle={DISCLAIMER} />
        <Row icon="phone-portrait-outline" title="Version" subtitle={`Smidgen ${appVersion}`} />
      </Group>

      <Group>
        <SignOutRow />
        <Row
          icon="trash-outline"
          tone="danger"
          title="Delete account"
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </Group>
    </Screen>
  );
}
