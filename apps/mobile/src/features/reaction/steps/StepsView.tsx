import {
  SYMPTOMS_RETURN_HOURS,
  epinephrineDoses,
  medicineLines,
  needsCallButton,
  reactionLevelText,
  symptomLines,
} from '@smidgen/core';
import type { OpenReaction, TierLevel } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import {
  Banner,
  Button,
  Column,
  DisclaimerLine,
  Group,
  IconLine,
  Row,
  Screen,
} from '../../../components';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';
import { ClinicNotice } from '../guide/ClinicNotice';
import type { Guide } from '../guide/use-guide';
import { tierReason } from '../guide-words';
import { CrewSummary } from './CrewSummary';
import { EarlierSymptom } from './EarlierSymptom';
import { FirstDoseCard } from './EpinephrineCard';
import { SecondDoseTimer } from './SecondDoseTimer';
import { StepList } from './StepList';
import { useCallInView } from './use-call-in-view';

// On a shorter screen, the room of the pinned end button goes to the steps.
const ROOMY_HEIGHT = 700;

interface StepsViewProps {
  guide: Guide;
  open: OpenReaction;
  tier: TierLevel;
  notice: ReactNode;
  onEnd: () => void;
}

export function StepsView({ guide, open, tier, notice, onEnd }: StepsViewProps): ReactElement {
  const { chart, plan, checklist, givenEarlier } = guide;
  const formats = useFormats();
  const now = useNow();
  const { height, fontScale } = useWindowDimensions();
  const call = useCallInView();

  const isRoomy = height / fontScale >= ROOMY_HEIGHT;
  const isSevere = tier === 'severe';
  const hasCall =
    needsCallButton(checklist.planned) || epinephrineDoses(open.actionsDone).length > 0;
  const pinsCall = hasCall && !call.isInView;
  const firstDose = isSevere
    ? checklist.planned.find(({ role, done }) => role === 'epinephrine' && !done)
    : undefined;
  const reason = tierReason(plan, open.symptoms, tier, givenEarlier);

  const callButton = (
    <Button
      label={`Call emergency ${guide.emergencyNumber}`}
      variant="danger"
      size="emergency"
      icon="call"
      immediate
      onPress={guide.callEmergency}
    />
  );
  const endButton = (
    <Button label={chart ? 'End and save' : 'End'} variant="tint" size="guide" onPress={onEnd} />
  );
  const footer = (pinsCall || !isSevere || isRoomy) && (
    <>
      {pinsCall && callButton}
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
      title={reactionLevelText(tier)}
      subtitle={`${guide.who} · since ${formats.when(open.startedAt, now)}`}
      onBack={guide.showSymptoms}
      scroll={false}
      footer={footer}
    >
      <ScrollView {...call.listProps} contentContainerStyle={styles.list}>
        {hasCall && (
          <Column gap="lg" {...call.sectionProps}>
            {firstDose ? (
              <FirstDoseCard
                step={firstDose}
                given={[...givenEarlier, ...open.actionsDone]}
                onDone={guide.markDone}
              />
            ) : (
              <SecondDoseTimer guide={guide} open={open} />
            )}
            <View aria-hidden={pinsCall}>{callButton}</View>
          </Column>
        )}
        {open.dialerOpenedAt && (
          <IconLine icon="call-outline" color="quiet" centered>
            {`Dialer opened ${formats.when(open.dialerOpenedAt, now)}`}
          </IconLine>
        )}
        {firstDose && firstDose.detail !== '' && (
          <Banner large tone="clinic" title="From the action plan" message={firstDose.detail} />
        )}
        {reason !== undefined && <Banner message={reason} />}
        <EarlierSymptom guide={guide} open={open} />
        {notice}
        {givenEarlier.length > 0 && (
          <Banner
            tone="caution"
            icon="time-outline"
            title={`Also given in the past ${SYMPTOMS_RETURN_HOURS} hours`}
            message={medicineLines(givenEarlier, formats, now).join('\n')}
          />
        )}
        <StepList guide={guide} steps={checklist.planned.filter((step) => step !== firstDose)} />
        {(hasCall || tier === 'moderate') && <CrewSummary chart={chart} open={open} />}
        <Group>
          <Row
            icon="add"
            title="Add a symptom"
            subtitle={`So far: ${symptomLines(open).join('; ') || 'none picked'}`}
            onPress={guide.showSymptoms}
          />
        </Group>
        <StepList
          guide={guide}
          steps={checklist.others}
          label="Gave something else?"
          doneLabel="Mark given"
        />
        {chart && <ClinicNotice chart={chart} />}
        {!isRoomy && endButton}
        <DisclaimerLine />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.lg, padding: SPACE.gutter, paddingTop: SPACE.xs },
});
