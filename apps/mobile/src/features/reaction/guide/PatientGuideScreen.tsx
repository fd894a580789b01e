import { SYMPTOMS, canDiscard } from '@smidgen/core';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Banner, Button, ErrorNotice } from '../../../components';
import { patientHref } from '../../../hooks/patient-routes';
import { PULL_EVERY_MS } from '../../../hooks/sync-timing';
import { useActions, useChart, useDelaySignOut } from '../../../store';
import { EndSheet } from './EndSheet';
import { ReactionGuide } from './ReactionGuide';
import { SavedView } from './SavedView';
import { useOpenReaction } from './use-open-reaction';

const NOT_SAVED =
  'This isn’t being saved: the phone’s storage may be full. The guide still works while the app stays open.';

export function PatientGuideScreen(): ReactElement {
  const chart = useChart();
  const router = useRouter();
  const {
    open,
    wasEndedElsewhere,
    wasSavedUntouched,
    isUnsaved,
    saved,
    change,
    end,
    discard,
    startOver,
  } = useOpenReaction();
  const { symptom } = useLocalSearchParams<{ symptom?: string }>();
  const [firstSymptom, setFirstSymptom] = useState(SYMPTOMS.find(({ id }) => id === symptom));
  useDelaySignOut();
  useRegularPulls();

  function startAnother(): void {
    setFirstSymptom(undefined);
    startOver();
  }

  if (saved) return <SavedView reaction={saved} onStartOver={startAnother} />;

  const notice = (
    <>
      <ErrorNotice message={isUnsaved ? NOT_SAVED : null} />
      {wasEndedElsewhere && (
        <Banner
          tone="caution"
          icon="phone-portrait-outline"
          title="Ended on another phone"
          message="If it isn’t over, carry on here. Your next step opens it again."
        >
          <Button label="Start a new reaction" variant="card" size="guide" onPress={startAnother} />
        </Banner>
      )}
    </>
  );

  return (
    <ReactionGuide
      chart={chart}
      open={open}
      onChange={change}
      firstSymptomId={firstSymptom?.id}
      status={wasSavedUntouched ? 'earlier reaction saved' : undefined}
      notice={notice}
      onAlreadyOver={() => router.replace(patientHref(chart.patient.id, 'past-reaction'))}
      renderEnding={(props) =>
        open && (
          <EndSheet
            {...props}
            open={open}
            onSave={(ending) => end(open, ending)}
            onDiscard={canDiscard(open) ? () => discard(open) : undefined}
          />
        )
      }
    />
  );
}

/** Shows what the other parent has given. The guide never waits for a pull. */
function useRegularPulls(): void {
  const { syncRecords } = useActions();

  useEffect(() => {
    void syncRecords();
    const timer = setInterval(() => void syncRecords(), PULL_EVERY_MS);
    return () => clearInterval(timer);
  }, [syncRecords]);
}
