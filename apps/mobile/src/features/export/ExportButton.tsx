import { useState, type ReactElement } from 'react';
import {
  Banner,
  ErrorNotice,
  FinePrint,
  Group,
  IconButton,
  Loading,
  Row,
  Sheet,
} from '../../components';
import { useServices } from '../../services/context';
import { useHistory, useSyncStatus } from '../../store';
import { UpdateBanner } from '../sync-status/UpdateBanner';
import { useExports } from './use-exports';

export function ExportButton(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="share-outline" label="Export" onPress={() => setOpen(true)} />
      <Sheet visible={open} title="Export" onClose={() => setOpen(false)}>
        <ExportChoices onShared={() => setOpen(false)} />
      </Sheet>
    </>
  );
}

function ExportChoices({ onShared }: { onShared: () => void }): ReactElement {
  const { errors } = useServices();
  const { needsUpdate } = useSyncStatus();
  const history = useHistory();
  const { shareLog, shareSummary } = useExports(history);
  const [stage, setStage] = useState<'choosing' | 'sharing' | 'failed'>('choosing');

  // This sheet stays until the share sheet has gone, since iOS would close the two together.
  async function share(shareFile: () => Promise<void>): Promise<void> {
    setStage('sharing');
    try {
      await shareFile();
      onShared();
    } catch (error) {
      errors.report('export', error);
      setStage('failed');
    }
  }

  // A file with months left out would pass for the whole log.
  if (history.loading) return <Loading label="Reading older months…" />;
  if (needsUpdate) return <UpdateBanner />;
  if (history.unreadable) {
    return (
      <Banner
        tone="caution"
        title="The log isn’t whole on this phone"
        message="Connect so that Smidgen can fetch the rest, then export again."
      />
    );
  }
  if (stage === 'sharing') return <Loading label="Making the file…" />;

  return (
    <>
      <Group>
        <Row
          icon="document-text-outline"
          title="Visit summary"
          subtitle="PDF · one page for the allergist"
          onPress={() => share(shareSummary)}
        />
        <Row
          icon="grid-outline"
          title="Whole log"
          subtitle="CSV · opens in a spreadsheet"
          onPress={() => share(shareLog)}
        />
      </Group>
      {stage === 'failed' && (
        <ErrorNotice message="The file couldn’t be made. Check that the phone has free space, then try again." />
      )}
      <FinePrint>These files hold health details. Share them only with people you trust.</FinePrint>
    </>
  );
}
