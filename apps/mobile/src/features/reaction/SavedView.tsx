import { TIER_LABELS, doseOfReaction, type Reaction } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner, Button, Screen, useGoBack } from '../../components';
import { useOpenPage } from '../../hooks/use-open-page';
import { useChart } from '../../store';
import { ClinicNotice } from './ClinicNotice';
import { guideSubtitle } from './guide-words';
import { ReactionTimeline } from './ReactionTimeline';

interface SavedViewProps {
  reaction: Reaction;
  onStartOver: () => void;
}

export function SavedView({ reaction, onStartOver }: SavedViewProps): ReactElement {
  const chart = useChart();
  const openPage = useOpenPage();
  const goBack = useGoBack();

  return (
    <Screen
      title="Reaction saved"
      subtitle={guideSubtitle(chart, TIER_LABELS[reaction.tier])}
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
      {reaction.holdCause ? (
        <Banner
          large
          tone="caution"
          icon="pause-circle"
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
      <ReactionTimeline reaction={reaction} dose={doseOfReaction(reaction, chart.entries)} />
      <Button
        label="Add or correct something"
        variant="tint"
        icon="create-outline"
        onPress={() => openPage(`past-reaction?entryId=${reaction.id}`)}
      />
      <ClinicNotice chart={chart} />
    </Screen>
  );
}
