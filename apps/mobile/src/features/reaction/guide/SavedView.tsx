import { TIER_LABELS, activeHold, intakeBefore, intakesIn, type Reaction } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner, Button, Screen, useGoBack } from '../../../components';
import { useOpenScreen } from '../../../hooks/patient-routes';
import { useShortName } from '../../../hooks/use-short-name';
import { useNow } from '../../../services/use-now';
import { useChart } from '../../../store';
import { ClinicNotice } from './ClinicNotice';
import { ReactionTimeline } from '../ReactionTimeline';

interface SavedViewProps {
  reaction: Reaction;
  onStartOver: () => void;
}

export function SavedView({ reaction, onStartOver }: SavedViewProps): ReactElement {
  const chart = useChart();
  const open = useOpenScreen();
  const goBack = useGoBack();
  const name = useShortName();
  const intake = intakeBefore(intakesIn(chart.entries), reaction.deviceTime);
  const isOnHold = activeHold(chart, useNow()) !== null;

  return (
    <Screen
      title="Reaction saved"
      subtitle={`${name} · ${TIER_LABELS[reaction.tier]}`}
      leading="close"
      footer={
        <>
          <Button
            label="Symptoms are back"
            variant="dangerTint"
            size="guide"
            icon="medkit"
            onPress={onStartOver}
          />
          <Button label="Finish" size="guide" onPress={goBack} />
        </>
      }
    >
      {isOnHold ? (
        <Banner
          large
          tone="warning"
          icon="hand-left"
          title="Dosing is on hold"
          message="Skip the daily dose until the allergist says so. Keep watching: symptoms can come back."
        />
      ) : (
        <Banner
          large
          tone="good"
          title="It’s in the log"
          message="Keep watching: symptoms can come back."
        />
      )}
      <ReactionTimeline reaction={reaction} intake={intake} />
      <Button
        label="Add or correct something"
        variant="tint"
        icon="create-outline"
        onPress={() => open('past-reaction', { entryId: reaction.id })}
      />
      <ClinicNotice chart={chart} />
    </Screen>
  );
}
