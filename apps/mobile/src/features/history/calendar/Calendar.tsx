import {
  countOf,
  dayOf,
  monthCalendar,
  monthOf,
  nextMonth,
  previousMonth,
  type Day,
  type Month,
} from '@smidgen/core';
import { SPACE, TARGET } from '@smidgen/theme';
import { useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Hint, IconButton, Inline, Loading, Text } from '../../../components';
import { useFormats } from '../../../services/use-formats';
import { useLogStatus, useMonthlyLog } from '../../../store';
import { monthTitle } from '../month-title';
import { useMinute } from '../use-minute';
import { DaySheet } from './DaySheet';
import { MonthGrid } from './MonthGrid';

export function Calendar(): ReactElement {
  const now = useMinute();
  const formats = useFormats();
  const log = useMonthlyLog();
  const { loading } = useLogStatus();
  const thisMonth = monthOf(dayOf(now));
  const [month = thisMonth, setMonth] = useState<Month>();
  const [openDay, setOpenDay] = useState<Day>();

  const { days, counts, hasEarlierDays, hasLaterDays } = useMemo(
    () => monthCalendar(log, month, now),
    [log, month, now],
  );
  const opened = days.find(({ day }) => day === openDay);
  // Until an older month is loaded, its days would show as having no dose.
  const isUnread = loading && month !== thisMonth;

  return (
    <View style={styles.calendar}>
      <Inline gap={undefined} style={styles.header}>
        <Arrow
          isShown={hasEarlierDays}
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonth(previousMonth(month))}
        />
        <Column fill accessible role="heading" aria-live="polite">
          <Text variant="strong" align="center">
            {monthTitle(month, now, formats)}
          </Text>
          {counts.days > 0 && !isUnread && (
            <Hint align="center">
              {counts.dosed} of {countOf(counts.days, 'day')} dosed
              {counts.keptDosing > 0 && `, and ${counts.keptDosing} more not logged`}
            </Hint>
          )}
        </Column>
        <Arrow
          isShown={hasLaterDays}
          icon="chevron-forward"
          label="Next month"
          onPress={() => setMonth(nextMonth(month))}
        />
      </Inline>
      {isUnread ? <Loading /> : <MonthGrid days={days} today={dayOf(now)} onPress={setOpenDay} />}
      {opened && <DaySheet {...opened} onClose={() => setOpenDay(undefined)} />}
    </View>
  );
}

type ArrowProps = ComponentProps<typeof IconButton> & { isShown: boolean };

/** A hidden arrow keeps its room, so that the title stays centred. */
function Arrow({ isShown, ...button }: ArrowProps): ReactElement {
  return <View style={styles.arrow}>{isShown && <IconButton bare immediate {...button} />}</View>;
}

const styles = StyleSheet.create({
  // Seven days need the card's margins too, to be wide enough for a thumb.
  calendar: { marginHorizontal: -SPACE.lg },
  header: { paddingVertical: SPACE.sm },
  arrow: { width: TARGET.least, height: TARGET.least },
});
