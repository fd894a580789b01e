import {
  GRAPH_LEGEND,
  GRAPH_RANGES,
  GRAPH_RANGE_LABELS,
  chartForMonths,
  doseGraphs,
  graphPeriod,
  monthOf,
  type DoseGraph,
  type GraphRange,
} from '@smidgen/core';
import { RADIUS, SPACE, TARGET } from '@smidgen/theme';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Chip,
  Column,
  Inline,
  ReactionMark,
  reactionMarkOf,
  Text,
  themedStyles,
  Touchable,
} from '../../../components';
import { useMonthlyLog } from '../../../store';
import { useMinute } from '../use-minute';
import { DoseLine } from './DoseLine';

const MemoizedLine = memo(DoseLine);

function useGraphs(range: GraphRange): DoseGraph[] {
  const now = useMinute();
  const log = useMonthlyLog();
  return useMemo(() => {
    const period = graphPeriod(range, now);
    return doseGraphs(chartForMonths(log, period.from && monthOf(period.from)), now, period);
  }, [log, range, now]);
}

/** Shows one food at a time. */
export function DoseGraphs({ width }: { width: number }): ReactElement {
  const styles = useStyles();
  const [range, setRange] = useState<GraphRange>('quarter');
  const [foodId, setFoodId] = useState<string>();
  const graphs = useGraphs(range);
  const graph = graphs.find(({ food }) => food.id === foodId) ?? graphs[0];

  return (
    <Column gap="xs" style={styles.graphs}>
      {graphs.length > 1 && (
        <Inline role="radiogroup" aria-label="Food of the chart" wrap style={styles.foods}>
          {graphs.map(({ food }) => (
            <Chip
              key={food.id}
              role="radio"
              label={food.name}
              selected={food === graph?.food}
              onPress={() => setFoodId(food.id)}
            />
          ))}
        </Inline>
      )}
      <Text role="heading" variant="strong">
        Dose, {graph?.unit ?? 'mg'} protein
      </Text>

      {graph ? (
        <>
          <MemoizedLine graph={graph} fullWidth={width} />
          <Legend graph={graph} />
        </>
      ) : (
        <Text color="quiet" align="center" style={styles.noDoses}>
          {range === 'all' ? 'The line starts with the first dose.' : 'No doses in this period.'}
        </Text>
      )}

      <Inline role="radiogroup" aria-label="Period of the chart" gap="xs" wrap>
        {GRAPH_RANGES.map((option) => (
          <RangeButton
            key={option}
            range={option}
            selected={option === range}
            onPress={() => setRange(option)}
          />
        ))}
      </Inline>
    </Column>
  );
}

/** Explains only what this graph has. */
function Legend({ graph }: { graph: DoseGraph }): ReactElement {
  const styles = useStyles();
  const marks = graph.points.flatMap(({ reaction }) => (reaction ? reactionMarkOf(reaction) : []));
  const hasGaps = graph.points.slice(1).some(({ isJoined }) => !isJoined);

  return (
    <Inline aria-hidden wrap style={styles.legend}>
      {[...new Set(marks)].sort().map((kind) => (
        <Inline key={kind} gap="xs" style={styles.legendItem}>
          <ReactionMark kind={kind} />
          <Text variant="caption" color="quiet">
            {GRAPH_LEGEND[kind]}
          </Text>
        </Inline>
      ))}
      {hasGaps && (
        <Text variant="caption" color="quiet">
          {GRAPH_LEGEND.gaps}
        </Text>
      )}
    </Inline>
  );
}

interface RangeButtonProps {
  range: GraphRange;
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
          {GRAPH_RANGE_LABELS[range]}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  graphs: { paddingTop: SPACE.md },
  foods: { paddingBottom: SPACE.sm },
  legendItem: { maxWidth: '100%' },
  legend: { columnGap: SPACE.md, rowGap: SPACE.xs, paddingTop: SPACE.xs },
  noDoses: { paddingVertical: 2 * SPACE.xxl },
  range: { flexGrow: 1, justifyContent: 'center', minHeight: TARGET.least },
  pill: { padding: SPACE.xs, borderRadius: RADIUS.inner, borderWidth: 1, borderColor: colors.card },
  selectedPill: { backgroundColor: colors.tint, borderColor: colors.tintEdge },
}));
