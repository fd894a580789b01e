import { aftercare, type Plan } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Text, themedStyles } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useChart } from '../../store';

/** The watch and rest times after a dose. Reactions can come later, so it never says "safe". */
export function Aftercare({ plan, now }: { plan: Plan; now: Date }): ReactElement | null {
  const styles = useStyles();
  const formats = useFormats();
  const times = aftercare(useChart(), plan, now);
  if (!times) return null;

  const { givenAt, watchUntil, restUntil, noExerciseUntil } = times;
  const watched = differenceInMinutes(now, givenAt) / plan.protocol.watchMinutes;
  const advice = [
    restUntil > now && `No bed until ${formats.time(restUntil)}.`,
    noExerciseUntil > now && `No exercise or hot shower until ${formats.time(noExerciseUntil)}.`,
    'A reaction can also come later.',
  ];

  return (
    <Column gap="xs">
      <View aria-hidden style={styles.track}>
        <View style={[styles.elapsed, { width: `${Math.max(0, watched) * 100}%` }]} />
      </View>
      <Text variant="strong">
        {watchUntil > now
          ? `Watch closely until ${formats.time(watchUntil)}`
          : 'Keep epinephrine close'}
      </Text>
      <Text variant="hint" color="quiet">
        {advice.filter(Boolean).join(' ')}
      </Text>
    </Column>
  );
}

const bar = { height: SPACE.sm, borderRadius: SPACE.xs };

const useStyles = themedStyles((colors) => ({
  track: { ...bar, marginBottom: SPACE.sm, backgroundColor: colors.tintEdge },
  elapsed: { ...bar, minWidth: SPACE.sm, maxWidth: '100%', backgroundColor: colors.action },
}));
