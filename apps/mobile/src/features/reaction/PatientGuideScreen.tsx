import {
  RECENT_MEDICINE_HOURS,
  canDiscard,
  recentMedicineLines,
  wasLeftOpen,
  type OpenReaction,
} from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner, Button, ErrorNotice, useToast } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useChart } from '../../store';
import { EndSheet } from './EndSheet';
import { ReactionGuide } from './ReactionGuide';
import { SavedView } from './SavedView';
import { useOpenReaction } from './use-open-reaction';

const NOT_SAVED =
  'This isn’t being saved: the phone’s storage may be full. The guide still works while the app stays open.';

export function PatientGuideScreen(): ReactElement {
  const chart = useChart();
  const router = useRouter();
  const toast = useToast();
  const formats = useFormats();
  const now = useNow();
  const { open, unsaved, ended, change, end, startOver } = useOpenReaction();

  if (ended) return <SavedView reaction={ended} onStartOver={startOver} />;

  async function saveAndStartOver(earlier: OpenReaction): Promise<void> {
    const saved = await end(earlier, { outcome: null, note: '' });
    if (saved.ok) startOver();
    else toast(saved.message, 'problem');
  }

  const givenEarlier = recentMedicineLines(chart.entries, formats, now);
  const notice = (
    <>
      <ErrorNotice message={unsaved ? NOT_SAVED : null} />
      {open?.tierReached && givenEarlier.length > 0 && (
        <Banner
          icon="time-outline"
          title={`Earlier, in the past ${RECENT_MEDICINE_HOURS} hours`}
          message={givenEarlier.join('\n')}
        />
      )}
      {open && wasLeftOpen(open, now) && (
        <Banner tone="caution" title={`This reaction began ${formats.ago(open.startedAt, now)}`}>
          <Button
            label="Save it and start a new one"
            variant="card"
            size="guide"
            onPress={() => saveAndStartOver(open)}
          />
        </Banner>
      )}
    </>
  );

  return (
    <ReactionGuide
      chart={chart}
      open={open}
      onChange={change}
      notice={notice}
      onAlreadyOver={() => router.replace(`/patients/${chart.patient.id}/past-reaction`)}
      renderEnding={(props) =>
        open && (
          <EndSheet
            {...props}
            onSave={(ending) => end(open, ending)}
            onDiscard={canDiscard(open) ? () => change(null) : undefined}
          />
        )
      }
    />
  );
}
