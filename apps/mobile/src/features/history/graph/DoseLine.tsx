import { describeDoseGraph, isLoneDose, shiftDay, type DoseGraph } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';
import {
  Inline,
  ReactionMark,
  reactionMarkOf,
  Text,
  themedStyles,
  typeStyle,
  useColors,
} from '../../../components';
import { useFormats } from '../../../services/use-formats';

const HEIGHT = 120;
const DIGIT_WIDTH = 8;
const MARK_SIZE = 14;
/** The line stops this short of each end, so that a mark there is whole. */
const END_MARGIN = MARK_SIZE / 2;
/** Past this, the axis names months, and the line is finer so that its marks stay apart. */
const LONG_SPAN_DAYS = 300;

interface DoseLineProps {
  graph: DoseGraph;
  /** With the axis. */
  fullWidth: number;
}

export function DoseLine({ graph, fullWidth }: DoseLineProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const formats = useFormats();

  const amounts = [0, graph.top / 2, graph.top].map(formats.number);
  const axisWidth = Math.max(...amounts.map(({ length }) => length)) * DIGIT_WIDTH + SPACE.sm;
  const width = fullWidth - axisWidth - END_MARGIN;
  const dayWidth = (width - END_MARGIN) / graph.spanDays;

  const middleDay = shiftDay(graph.firstDay, Math.round(graph.spanDays / 2));
  const isLong = graph.spanDays > LONG_SPAN_DAYS;
  const formatDay = isLong ? formats.month : formats.shortDate;

  return (
    <View accessible role="img" aria-label={describeDoseGraph(graph, formats)}>
      <View aria-hidden style={styles.drawing}>
        <LineChart
          data={lineData(graph, dayWidth, isLong ? 0.6 : 1)}
          lineSegments={gaps(graph)}
          width={width}
          height={HEIGHT}
          initialSpacing={END_MARGIN}
          endSpacing={END_MARGIN}
          disableScroll
          animationDuration={0}
          color={colors.action}
          thickness={isLong ? 1.5 : 2.5}
          dataPointsColor={colors.action}
          dataPointsRadius={isLong ? 1.5 : 3}
          dataPointsWidth={MARK_SIZE}
          dataPointsHeight={MARK_SIZE}
          maxValue={graph.top}
          noOfSections={2}
          rulesType="solid"
          rulesColor={colors.hairline}
          xAxisColor={colors.hairline}
          xAxisLabelsHeight={0}
          yAxisThickness={0}
          yAxisLabelTexts={amounts}
          yAxisLabelWidth={axisWidth}
          yAxisTextStyle={styles.amount}
          allowFontScaling={false}
        />
        <Inline justify="space-between" style={[styles.dates, { marginLeft: axisWidth }]}>
          {[graph.firstDay, middleDay, graph.lastDay].map((day) => (
            <Text key={day} variant="caption" color="quiet" maxFontSizeMultiplier={1.2}>
              {formatDay(day)}
            </Text>
          ))}
        </Inline>
      </View>
    </View>
  );
}

function lineData({ points }: DoseGraph, dayWidth: number, markScale: number): lineDataItem[] {
  return points.map((point, index) => {
    const { x, amount, reaction } = point;
    const next = points[index + 1];
    return {
      value: amount,
      spacing: next ? (next.x - x) * dayWidth : 0,
      hideDataPoint: !reaction && !isLoneDose(point, index, points),
      customDataPoint: reaction
        ? () => (
            <View style={{ width: MARK_SIZE, transform: [{ scale: markScale }] }}>
              <ReactionMark kind={reactionMarkOf(reaction)} />
            </View>
          )
        : undefined,
    };
  });
}

/** The library draws one line through every point, so a gap is a stretch with no colour. */
function gaps({ points }: DoseGraph): { startIndex: number; endIndex: number; color: string }[] {
  return points.flatMap(({ isJoined }, index) =>
    index > 0 && !isJoined ? { startIndex: index - 1, endIndex: index, color: 'transparent' } : [],
  );
}

const useStyles = themedStyles((colors) => ({
  drawing: { marginTop: SPACE.lg, pointerEvents: 'none' },
  amount: { ...typeStyle('caption'), color: colors.quiet },
  dates: { marginTop: SPACE.sm },
}));
