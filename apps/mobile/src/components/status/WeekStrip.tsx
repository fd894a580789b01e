import { STATUS_LABELS, type Day, type DayStatus } from '@smidgen/core';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFormats } from '../../services/use-formats';
import { Column, Inline } from '../basics/Layout';
import { Bounce } from './Bounce';
import { STATUS_LOOKS } from './status-looks';
import { Text } from '../basics/Text';
import { useTextWidth } from '../basics/text-room';
import { Card } from '../cards/Card';
import { Divider } from '../cards/Group';
import { DayCircle } from './DayCircle';

interface WeekStripProps {
  /** Today comes last. */
  days: { day: Day; status: DayStatus }[];
}

export function WeekStrip({ days }: WeekStripProps): ReactElement {
  const formats = useFormats();
  const today = days.at(-1)?.day;
  const spoken = days.map(
    ({ day, status }) =>
      `${day === today ? 'Today' : formats.weekday(day)}: ${STATUS_LABELS[status]}`,
  );

  return (
    <Inline
      accessible
      role="img"
      aria-label={spoken.join('. ')}
      gap={undefined}
      justify="space-between"
    >
      {days.map(({ day, status }) => (
        <Column key={day} gap="xs" align="center">
          <Text variant="caption" color="quiet" numberOfLines={1} allowFontScaling={false}>
            {day === today ? 'Today' : formats.shortWeekday(day)}
          </Text>
          {day === today ? (
            <Bounce done={STATUS_LOOKS[status].tone === 'good'}>
              <DayCircle status={status} />
            </Bounce>
          ) : (
            <DayCircle status={status} />
          )}
        </Column>
      ))}
    </Inline>
  );
}

const LEAST_WIDTH_FOR_LARGE_FIGURES = 360;
const NARROWEST_FIGURE = 64;

interface WeekCardProps extends WeekStripProps {
  figures: { value: string; label: string }[];
}

/** The past week, over a line of figures such as the streak. */
export function WeekCard({ days, figures }: WeekCardProps): ReactElement {
  const isWide = useWindowDimensions().width >= LEAST_WIDTH_FOR_LARGE_FIGURES;
  const minWidth = useTextWidth(NARROWEST_FIGURE);
  return (
    <Card>
      <WeekStrip days={days} />
      <Divider />
      <Inline wrap align="flex-start">
        {figures.map(({ value, label }) => (
          <Column key={label} accessible style={[styles.figure, { minWidth }]}>
            <Text variant={isWide ? 'cardTitle' : 'strong'} align="center">
              {value}
            </Text>
            <Text variant={isWide ? 'hint' : 'caption'} color="quiet" align="center">
              {label}
            </Text>
          </Column>
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, maxWidth: '100%' } });
