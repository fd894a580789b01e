import { describeDoseChart, shiftDay, type DoseChart } from '@smidgen/core';
import { SPACE, type Colors } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';
import { Inline, Text, themedStyles, typeStyle, useColors } from '../../components';
import { useFormats } from '../../services/use-formats';

const HEIGHT = 104;
const CARD_INSET = SPACE.gutter + SPACE.lg + 1;
const DIGIT_WIDTH = 8;
/** The line stops this short of each end, so that a dot there is whole. */
const DOT_RADIUS = 5;
/** Past this, the axis names months, and the line is finer so that its marks stay apart. */
const LONG_SPAN_DAYS = 300;

export function DoseLine({ chart }: { chart: DoseChart }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const formats = useFormats();
  const window = useWindowDimensions();

  const amounts = [0, chart.top / 2, chart.top].map(formats.number);
  const axisWidth = Math.max(...amounts.map(({ length }) => length)) * DIGIT_WIDTH + SPACE.sm;
  const width = window.width - 2 * CARD_INSET - axisWidth - DOT_RADIUS;
  const dayWidth = (width - DOT_RADIUS) / chart.spanDays;
  const lineWidth = (chart.points.at(-1)?.x ?? 0) * dayWidth;
  const meanSpacing = lineWidth / Math.max(chart.points.length - 1, 1);

  const middleDay = shiftDay(chart.firstDay, Math.round(chart.spanDays / 2));
  const isLong = chart.spanDays > LONG_SPAN_DAYS;
  const formatDay = isLong ? formats.month : formats.shortDate;

  return (
    <View accessible role="img" aria-label={describeDoseChart(chart, formats)}>
      <View aria-hidden style={styles.drawing}>
        <LineChart
          data={lineData(chart, dayWidth, colors)}
          width={width}
          height={HEIGHT}
          // The library ends the shaded area by this, and not by each point's own spacing.
          spacing={meanSpacing}
          initialSpacing={DOT_RADIUS}
          endSpacing={DOT_RADIUS}
          disableScroll
          animationDuration={0}
          color={colors.action}
          thickness={isLong ? 1.25 : 2.5}
          dataPointsRadius={isLong ? DOT_RADIUS / 2 : DOT_RADIUS}
          areaChart
          startFillColor={colors.action}
          endFillColor={colors.action}
          startOpacity={0.14}
          endOpacity={0.08}
          maxValue={chart.top}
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
          {[chart.firstDay, middleDay, chart.lastDay].map((day) => (
            <Text key={day} variant="caption" color="quiet" maxFontSizeMultiplier={1.2}>
              {formatDay(day)}
            </Text>
          ))}
        </Inline>
      </View>
    </View>
  );
}

function lineData({ points }: DoseChart, dayWidth: number, colors: Colors): lineDataItem[] {
  return points.map(({ x, amount, reaction }, index) => {
    const next = points[index + 1];
    return {
      value: amount,
      spacing: next ? (next.x - x) * dayWidth : 0,
      // A single dose makes no line, so it shows as a dot.
      hideDataPoint: reaction === null && points.length > 1,
      dataPointColor: reaction ? colors.emergency : colors.action,
    };
  });
}

const useStyles = themedStyles((colors) => ({
  drawing: { marginTop: SPACE.lg, pointerEvents: 'none' },
  amount: { ...typeStyle('caption'), color: colors.quiet },
  dates: { marginTop: SPACE.sm },
}));
