import { countOf } from '@smidgen/core';
import { useEffect, useState, type ReactElement } from 'react';
import { Group, Row, useToast } from '../../components';
import { useServices } from '../../services/context';
import { formatReports } from '../../services/error-reporter';
import { useSyncStatus } from '../../store';

/** Shows only once the app has met an unexpected error. */
export function ErrorReportRow(): ReactElement | null {
  const { errors, sharing } = useServices();
  const { syncing } = useSyncStatus();
  const toast = useToast();
  const [count, setCount] = useState(0);

  useEffect(() => {
    if (!syncing) void errors.list().then((reports) => setCount(reports.length));
  }, [errors, syncing]);

  async function share(): Promise<void> {
    try {
      await sharing.shareText('smidgen-errors.txt', formatReports(await errors.list()));
    } catch (error) {
      errors.report('export', error);
      toast('Couldn’t make the file. Try again.', 'problem');
    }
  }

  if (count === 0) return null;
  return (
    <Group label="Troubleshooting">
      <Row
        icon="share-outline"
        title="Share error report"
        subtitle={`${countOf(count, 'error')} on this phone. The report holds no names or health details.`}
        onPress={() => void share()}
      />
    </Group>
  );
}
