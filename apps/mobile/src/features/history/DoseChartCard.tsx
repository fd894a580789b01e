import {
  CHART_RANGES,
  CHART_RANGE_LABELS,
  chartPeriod,
  doseChart,
  type ChartRange,
  type Entry,
} from '@smidgen/core';
import { RADIUS, SPACE, TARGET } from '@smidgen/theme';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Inline, Text, Touchable, themedStyles } from '../../components';
import { useNow } from '../../services/use-now';
import { DoseLine } from './DoseLine';

const MemoizedLine = memo(DoseLine);

export function DoseChartCard({ entries }: { entries: Entry[] }): ReactElement {
  const styles = useStyles();
  const [range, setRange] = useState<ChartRange>('quarter');
  const { from, to } = chartPeriod(range, useNow());
  const chart = useMemo(() => doseChart(entries, { from, to }), [entries, from, to]);

  return (
    <Card style={styles.card}>
      <Inline wrap justify="space-between">
        <Text role="heading" variant="strong">
          Dose, {chart?.unit ?? 'mg'} protein
        </Text>
        {chart !== null && chart.reactionCount > 0 && (
          <Inline aria-hidden gap="xs">
            <View style={styles.reactionDot} />
            <Text variant="hint" color="quiet">
              Reaction
            </Text>
          </Inline>
        )}
      </Inline>

      {chart ? (
        <MemoizedLine chart={chart} />
      ) : (
        <Text color="quiet" align="center" style={styles.noDoses}>
          {range === 'all' ? 'The line starts with the first dose.' : 'No doses in this period.'}
        </Text>
      )}

      <Inline role="radiogroup" aria-label="Period of the chart" gap="xs" wrap>
        {CHART_RANGES.map((option) => (
          <RangeButton
            key={option}
            range={option}
            selected={option === range}
            onPress={() => setRange(option)}
          />
        ))}
      </Inline>
    </Card>
  );
}

interface RangeButtonProps {
  range: ChartRange;
  selected: boolean;
  onPress: () => void;
}

function RangeButton({ range, selected, onPress }: RangeButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={selected} onPress={onPress} style={styles.range}>
      <View style={[styles.pill, selected && styles.selectedPill]}>
        <Text
          variant="hint"
          weight={selected ? 600 : 500}
          color={selected ? 'text' : 'quiet'}
          align="center"
          maxFontSizeMultiplier={1.5}
        >
          {CHART_RANGE_LABELS[range]}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: SPACE.xs, paddingBottom: SPACE.sm },
  reactionDot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.emergency },
  noDoses: { paddingVertical: 2 * SPACE.xxl },
  range: { flexGrow: 1, justifyContent: 'center', minHeight: TARGET.least },
  pill: { padding: SPACE.xs, borderRadius: RADIUS.chip, borderWidth: 1, borderColor: colors.card },
  selectedPill: { backgroundColor: colors.tint, borderColor: colors.tintEdge },
}));
