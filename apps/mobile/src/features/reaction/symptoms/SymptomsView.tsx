import {
  joinFacts,
  lastIntake,
  passedSymptoms,
  symptomsOfTier,
  type TierLevel,
} from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { Banner, Button, DisclaimerLine, Inline, Screen, themedStyles } from '../../../components';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';
import type { Guide } from '../guide/use-guide';
import { afterEpinephrineText } from '../guide-words';
import { SymptomPicker } from './SymptomPicker';
import { useScrollTarget } from './use-scroll-target';

// From this size on, two pinned buttons would leave no room for the symptoms, so only the call is.
const LARGE_TEXT_SCALE = 1.3;
const MILDER_TIERS: TierLevel[] = ['moderate', 'mild'];

interface SymptomsViewProps {
  guide: Guide;
  status?: string;
  notice: ReactNode;
  onClose: () => void;
  onAlreadyOver?: () => void;
}

export function SymptomsView({
  guide,
  status,
  notice,
  onClose,
  onAlreadyOver,
}: SymptomsViewProps): ReactElement {
  const { chart, open, who, plan, tier } = guide;
  const styles = useStyles();
  const formats = useFormats();
  const now = useNow();
  const hasLargeText = useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
  const milder = useScrollTarget();

  const intake = chart && lastIntake(chart, now);
  const lastDose = intake && `last dose ${formats.ago(intake.deviceTime, now)}`;
  const allAreSevere = afterEpinephrineText([...guide.givenEarlier, ...(open?.actionsDone ?? [])]);
  const hasMilder = MILDER_TIERS.some((level) => symptomsOfTier(plan, level).length > 0);
  const picker = {
    plan,
    picked: open?.symptoms ?? [],
    passed: open ? passedSymptoms(open) : [],
    onToggle: guide.toggleSymptom,
  };

  // The severe symptoms come first and fill the screen, so until a pick the footer points past them.
  const milderButton = hasMilder && !milder.isNear && (
    <Button
      label="Milder symptoms"
      variant="tint"
      size="guide"
      icon="arrow-down"
      onPress={milder.scrollThere}
    />
  );
  const severeButton = (
    <Button
      label="Severe or not sure"
      variant="danger"
      size="guide"
      icon="warning"
      onPress={guide.showSevereSteps}
      style={!hasLargeText && styles.wide}
    />
  );
  const stepsButton = <Button label="Show what to do" size="guide" onPress={guide.showSteps} />;

  return (
    <Screen
      title="What do you see?"
      subtitle={joinFacts(who, status ?? lastDose)}
      leading="close"
      onBack={onClose}
      scroll={false}
      footer={tier ? stepsButton : milderButton}
    >
      <Inline align="stretch" style={styles.shortcuts}>
        {!hasLargeText && severeButton}
        <Button
          label={`Call ${guide.emergencyNumber}`}
          variant="dangerTint"
          size="guide"
          icon="call"
          immediate
          onPress={guide.callAndShowSevereSteps}
          style={hasLargeText ? styles.wide : styles.narrow}
        />
      </Inline>
      <ScrollView {...milder.listProps} contentContainerStyle={styles.list}>
        {hasLargeText && severeButton}
        {notice}
        {allAreSevere && <Banner tone="danger" message={allAreSevere} />}
        <SymptomPicker {...picker} tiers={['severe']} />
        {hasMilder && (
          <View {...milder.targetProps}>
            <SymptomPicker {...picker} tiers={MILDER_TIERS} />
          </View>
        )}
        {!open && onAlreadyOver && (
          <Button
            label="Record a reaction that is over"
            variant="text"
            size="guide"
            onPress={onAlreadyOver}
          />
        )}
        <DisclaimerLine />
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  shortcuts: {
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  wide: { flex: 1 },
  narrow: { maxWidth: '45%' },
  list: { gap: SPACE.lg, padding: SPACE.gutter, paddingTop: SPACE.md },
}));
