import { reactionLevelText, STATUS_LABELS, type CalendarDay, type Day } from '@smidgen/core';
import { SPACE, TARGET } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayCircle, reactionMarkOf, Text, Touchable } from '../../../components';
import { useServices } from '../../../services/context';
import { useFormats } from '../../../services/use-formats';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

/** Seven columns leave no room for larger type. */
const LARGEST_SCALE = 1.5;

interface MonthGridProps {
  days: CalendarDay[];
  today: Day;
  onPress: (day: Day) => void;
}

export function MonthGrid({ days, today, onPress }: MonthGridProps): ReactElement {
  const [first] = days;
  const { firstWeekday } = useServices().locale;
  const weekdays = WEEKDAY_INITIALS.map((_, column) => (firstWeekday + column) % 7);
  const blankCount = first ? weekdays.indexOf(new Date(first.day).getUTCDay()) : 0;

  return (
    <View style={styles.grid}>
      {weekdays.map((weekday) => (
        <View key={weekday} aria-hidden style={styles.cell}>
          <Text variant="caption" weight={600} color="quiet" maxFontSizeMultiplier={LARGEST_SCALE}>
            {WEEKDAY_INITIALS[weekday]}
          </Text>
        </View>
      ))}
      {Array.from({ length: blankCount }, (_, index) => (
        <View key={index} style={styles.cell} />
      ))}
      {days.map((it) => (
        <DayCell key={it.day} {...it} isToday={it.day === today} onPress={() => onPress(it.day)} />
      ))}
    </View>
  );
}

interface DayCellProps extends CalendarDay {
  isToday: boolean;
  onPress: () => void;
}

function DayCell({ day, status, reaction, isToday, onPress }: DayCellProps): ReactElement {
  const formats = useFormats();
  const number = (
    <Text
      variant="caption"
      weight={isToday ? 700 : undefined}
      color={isToday ? 'text' : 'quiet'}
      maxFontSizeMultiplier={LARGEST_SCALE}
    >
      {new Date(day).getUTCDate()}
    </Text>
  );
  if (!status)
    return (
      <View aria-hidden style={[styles.cell, styles.idle]}>
        {number}
      </View>
    );

  const reactionText = reaction ? `. ${reactionLevelText(reaction)}` : '';
  return (
    <Touchable
      aria-label={`${formats.longDate(day)}: ${STATUS_LABELS[status]}${reactionText}`}
      onPress={onPress}
      style={styles.cell}
    >
      {number}
      <DayCircle
        size="small"
        status={status}
        reaction={reaction ? reactionMarkOf(reaction) : undefined}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Just under a seventh, so that rounding never pushes Saturday to the next line.
  cell: { width: '14.28%', alignItems: 'center', paddingBottom: SPACE.sm },
  idle: { minHeight: TARGET.least - SPACE.md },
});
