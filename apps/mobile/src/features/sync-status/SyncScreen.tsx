import { recordKey } from '@smidgen/core';
import type { ReactElement } from 'react';
import {
  Banner,
  Button,
  Column,
  ErrorNotice,
  Group,
  Hero,
  Hint,
  IconCircle,
  Screen,
  Text,
} from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useActions, useSyncStatus } from '../../store';
import { ErrorReportRow } from './ErrorReportRow';
import { RefusedRow } from './RefusedRow';
import { RECOVERY_NOTICES, syncSummary } from './sync-words';
import { UpdateBanner } from './UpdateBanner';

/** A whole push can be refused at once, and then every row gives the same reason. */
const MAX_ROWS = 30;

export function SyncScreen(): ReactElement {
  const { syncNow, retryRefused } = useActions();
  const status = useSyncStatus();
  const formats = useFormats();
  const now = useNow();
  const { icon, tone, text } = syncSummary(status, formats, now);
  const { needsAttention, pendingCount, lastSyncedAt, recovery, failure } = status;
  const hasUnsynced = pendingCount + needsAttention.length > 0;

  const footer =
    needsAttention.length > 0 ? (
      <Button label="Try again" icon="refresh" onPress={retryRefused} />
    ) : (
      <Button label="Sync now" icon="sync" onPress={syncNow} />
    );

  return (
    <Screen title="Sync" onRefresh={syncNow} footer={footer}>
      <Hero tone={tone}>
        <Column gap="md" align="center">
          <IconCircle icon={icon} tone={tone} size={64} />
          <Text role="heading" variant="cardTitle" align="center">
            {text}
          </Text>
          <Text align="center">
            Everything is saved on this phone first, and sent on whenever you’re online.
          </Text>
          {hasUnsynced && lastSyncedAt !== null && (
            <Hint align="center">Last synced {formats.ago(lastSyncedAt, now)}</Hint>
          )}
        </Column>
      </Hero>

      <ErrorNotice message={failure} />
      <UpdateBanner />
      {recovery !== 'none' && <Banner tone="warning" {...RECOVERY_NOTICES[recovery]} />}

      {needsAttention.length > 0 && (
        <Group label="Needs attention">
          {needsAttention.slice(0, MAX_ROWS).map((stored) => (
            <RefusedRow key={recordKey(stored.record)} stored={stored} />
          ))}
        </Group>
      )}
      {needsAttention.length > MAX_ROWS && (
        <Hint align="center">And {needsAttention.length - MAX_ROWS} more</Hint>
      )}

      <ErrorReportRow />
    </Screen>
  );
}
