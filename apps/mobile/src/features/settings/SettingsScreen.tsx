import { DISCLAIMER, phoneLabel } from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { FinePrint, Group, Row, Screen } from '../../components';
import { useManualSync } from '../../hooks/use-manual-sync';
import { useServices } from '../../services/context';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useAccess, useAccount, useSyncStatus } from '../../store';
import { EmergencyNumberRow } from '../reaction/EmergencyNumberRow';
import { stateLabel } from '../subscription/subscription-words';
import { syncSummary } from '../sync-status/sync-words';
import { AccountHero } from './AccountHero';
import { AppearanceRow } from './AppearanceRow';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen(): ReactElement {
  const router = useRouter();
  const { appVersion } = useServices();
  const syncNow = useManualSync();
  const account = useAccount();
  const access = useAccess();
  const status = useSyncStatus();
  const { phoneName } = status;
  const sync = syncSummary(status, useFormats(), useNow());

  return (
    <Screen title="Settings" onRefresh={syncNow}>
      <AccountHero />
      <Group label="Account">
        {!account?.emailConfirmedAt && (
          <Row
            icon="mail-unread-outline"
            title="Confirm your email"
            subtitle="It keeps your family’s log safe"
            onPress={() => router.navigate('/settings/confirm-email')}
          />
        )}
        <Row
          icon={access.locked ? 'lock-closed-outline' : 'ribbon-outline'}
          tone={access.locked ? 'caution' : 'tint'}
          title="Subscription"
          subtitle={stateLabel(access)}
          onPress={() => router.navigate('/subscription')}
        />
        <Row
          icon="people-outline"
          title="Phones"
          subtitle={phoneName ? `This is ${phoneLabel(phoneName, '')}` : 'See which are signed in'}
          onPress={() => router.navigate('/settings/phones')}
        />
        <Row
          icon="shield-checkmark-outline"
          title="Your data"
          subtitle="What is stored, and who can see it"
          onPress={() => router.navigate('/settings/your-data')}
        />
        <Row
          icon="mail-outline"
          title="Change email"
          onPress={() => router.navigate('/settings/change-email')}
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

      <Group>
        <Row icon="information-circle-outline" title="Medical disclaimer" subtitle={DISCLAIMER} />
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
      <FinePrint>Smidgen {appVersion}</FinePrint>
    </Screen>
  );
}
