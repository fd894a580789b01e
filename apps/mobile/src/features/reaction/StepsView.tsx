import { TIER_LABELS, symptomLabel, symptomsText, triage } from '@smidgen/core';
import type { OpenReaction, TierLevel } from '@smidgen/core';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Banner, Button, DisclaimerLine, Group, Row, Screen } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { ClinicNotice } from './ClinicNotice';
import { guideSubtitle, tierReason } from './guide-words';
import { TierSteps } from './TierSteps';
import type { Guide } from './use-guide';

// On a shorter screen, the room of the pinned end button and a long subtitle goes to the steps.
const ROOMY_HEIGHT = 700;

interface StepsViewProps {
  guide: Guide;
  open: OpenReaction;
  tier: TierLevel;
  notice: ReactNode;
  onEnd: () => void;
}

export function StepsView({ guide, open, tier, notice, onEnd }: StepsViewProps): ReactElement {
  const { chart, plan } = guide;
  const formats = useFormats();
  const now = useNow();
  const { height, fontScale } = useWindowDimensions();
  const isRoomy = height / fontScale >= ROOMY_HEIGHT;
  const isSevere = tier === 'severe';

  const result = triage(plan, open.symptoms);
  const worst =
    isRoomy && result?.reason === 'symptom' ? symptomLabel(result.symptomId) : undefined;
  const reason = tierReason(plan, open.symptoms, tier);

  const notices = (
    <>
      {reason !== undefined && <Banner message={reason} />}
      {notice}
    </>
  );
  const endButton = (
    <Button label={chart ? 'End and save' : 'End'} variant="tint" size="guide" onPress={onEnd} />
  );
  const footer = (
    <>
      {!isSevere && (
        <Button
          label="Getting worse or not sure"
          variant="danger"
          size="guide"
          icon="warning"
          onPress={guide.showSevereSteps}
        />
      )}
      {isRoomy && endButton}
    </>
  );

  return (
    <Screen
      title={`${TIER_LABELS[tier]} reaction`}
      subtitle={guideSubtitle(chart, worst, formats.when(open.startedAt, now))}
      onBack={guide.showSymptoms}
      footer={(isRoomy || !isSevere) && footer}
    >
      <TierSteps guide={guide} open={open} notices={notices} />
      <Group>
        <Row
          icon="add"
          title="Add a symptom"
          subtitle={symptomsText(open.symptoms) || 'None picked yet'}
          onPress={guide.showSymptoms}
        />
      </Group>
      {chart && <ClinicNotice chart={chart} />}
      {!isRoomy && endButton}
      <DisclaimerLine />
    </Screen>
  );
}
