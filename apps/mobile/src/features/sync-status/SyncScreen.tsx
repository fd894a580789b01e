import { recordIdOf } from '@smidgen/core';
import type { ReactElement } from 'react';
import {
  Banner,
  Button,
  Card,
  Column,
  ErrorNotice,
  Group,
  IconTile,
  Screen,
  Text,
} from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useActions, useSyncStatus } from '../../store';
import { RefusedRow } from './RefusedRow';
import { DAMAGE_NOTICES, syncSummary } from './sync-words';

/** A whole push can be refused at once, and then every row gives the same reason. */
const MOST_ROWS = 30;

export function SyncScreen(): ReactElement {
  const { syncNow, retryRefused } = useActions();
  const status = useSyncStatus();
  const formats = useFormats();
  const now = useNow();
  const { icon, tone, text } = syncSummary(status, formats, now);
  const { needsAttention, pendingCount, lastSyncedAt, damage, failure } = status;
  const hasUnsynced = pendingCount + needsAttention.length > 0;

  const footer =
    needsAttention.length > 0 ? (
      <Button label="Try again" icon="refresh" onPress={retryRefused} />
    ) : (
      <Button label="Sync now" icon="sync" onPress={syncNow} />
    );

  return (
    <Screen title="Sync" onRefresh={syncNow} footer={footer}>
      <Card>
        <Column gap="md" align="center">
          <IconTile icon={icon} tone={tone} size={64} />
          <Text role="heading" variant="cardTitle" align="center">
            {text}
          </Text>
          <Text color="quiet" align="center">
            Everything is saved on this phone first, and sent on whenever you’re online.
          </Text>
          {hasUnsynced && lastSyncedAt !== null && (
            <Text variant="hint" color="quiet" align="center">
              Last synced {formats.ago(lastSyncedAt, now)}
            </Text>
          )}
        </Column>
      </Card>

      <ErrorNotice message={failure} />
      {damage !== 'none' && <Banner tone="warning" {...DAMAGE_NOTICES[damage]} />}

      {needsAttention.length > 0 && (
        <Group label="Needs attention">
          {needsAttention.slice(0, MOST_ROWS).map((stored) => (
            <RefusedRow key={stored.record.type + recordIdOf(stored.record)} stored={stored} />
          ))}
        </Group>
      )}
      {needsAttention.length > MOST_ROWS && (
        <Text variant="hint" color="quiet" align="center">
          And {needsAttention.length - MOST_ROWS} more
        </Text>
      )}
    </Screen>
  );
}
