import { latestDose } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Button, DisclaimerLine, Inline, Screen } from '../../components';
import { useCall } from '../../hooks/use-call';
import { useEmergencyNumber } from '../../hooks/use-emergency-number';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { guideSubtitle } from './guide-words';
import { SymptomPicker } from './SymptomPicker';
import type { Guide } from './use-guide';
import { useScrollTarget } from './use-scroll-target';

const LARGE_TEXT_SCALE = 1.3;

interface SymptomsViewProps {
  guide: Guide;
  notice: ReactNode;
  onClose: () => void;
  onAlreadyOver?: () => void;
}

export function SymptomsView({
  guide,
  notice,
  onClose,
  onAlreadyOver,
}: SymptomsViewProps): ReactElement {
  const { chart, open, plan, tier } = guide;
  const formats = useFormats();
  const now = useNow();
  const call = useCall();
  const emergencyNumber = useEmergencyNumber();
  const hasRoomForIcons = useWindowDimensions().fontScale < LARGE_TEXT_SCALE;
  const dose = latestDose(chart?.entries ?? [], now);
  const picker = { plan, picked: open?.symptoms ?? [], onToggle: guide.toggleSymptom };
  const milder = useScrollTarget();

  // Whoever comes back from this call should find the epinephrine step waiting.
  function callAndShowSevereSteps(): void {
    call(emergencyNumber);
    guide.showSevereSteps();
  }

  // The severe symptoms come first and fill the screen, so until a pick the footer points past them.
  const milderButton = !milder.isNear && (
    <Button
      label="Milder symptoms"
      variant="tint"
      size="guide"
      icon="arrow-down"
      onPress={milder.scrollThere}
    />
  );
  const stepsButton = <Button label="Show what to do" size="guide" onPress={guide.showSteps} />;

  return (
    <Screen
      title="What do you see?"
      subtitle={guideSubtitle(chart, dose && `last dose ${formats.ago(dose.deviceTime, now)}`)}
      leading="close"
      onBack={onClose}
      scroll={false}
      footer={tier ? stepsButton : milderButton}
    >
      <Inline align="stretch" style={styles.shortcuts}>
        <Button
          label="Severe or not sure"
          variant="danger"
          size="guide"
          icon={hasRoomForIcons ? 'warning' : undefined}
          onPress={guide.showSevereSteps}
          style={styles.severe}
        />
        <Button
          label={`Call ${emergencyNumber}`}
          variant="dangerTint"
          size="guide"
          icon={hasRoomForIcons ? 'call' : undefined}
          onPress={callAndShowSevereSteps}
          style={styles.call}
        />
      </Inline>
      <ScrollView {...milder.listProps} contentContainerStyle={styles.list}>
        {notice}
        <SymptomPicker {...picker} tiers={['severe']} />
        <View {...milder.targetProps}>
          <SymptomPicker {...picker} tiers={['moderate', 'mild']} />
        </View>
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

const styles = StyleSheet.create({
  shortcuts: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  severe: { flex: 1 },
  call: { maxWidth: '45%' },
  list: { gap: SPACE.lg, padding: SPACE.gutter, paddingTop: SPACE.sm },
});
