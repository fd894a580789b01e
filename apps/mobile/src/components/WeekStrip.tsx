import type { Day, DayStatus } from '@smidgen/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormats } from '../services/use-formats';
import { IconTile } from './IconTile';
import { Column, Inline } from './Layout';
import { STATUS_LOOKS } from './status-looks';
import { Text } from './Text';
import { themedStyles } from './theme';

const TILE_SIZE = 32;

interface WeekStripProps {
  /** Today comes last. */
  days: { day: Day; status: DayStatus }[];
}

export function WeekStrip({ days }: WeekStripProps): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const today = days.at(-1)?.day;
  const spoken = days.map(
    ({ day, status }) =>
      `${day === today ? 'Today' : formats.weekday(day)}: ${STATUS_LOOKS[status].label}`,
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
        <Column key={day} gap="xs" align="center" style={styles.day}>
          <Text variant="caption" color="quiet" numberOfLines={1} allowFontScaling={false}>
            {day === today ? 'Today' : formats.shortWeekday(day)}
          </Text>
          <DayTile status={status} />
        </Column>
      ))}
    </Inline>
  );
}

function DayTile({ status }: { status: DayStatus }): ReactElement {
  const styles = useStyles();
  const { icon, tone } = STATUS_LOOKS[status];
  return icon ? <IconTile icon={icon} tone={tone} size={TILE_SIZE} /> : <View style={styles.due} />;
}

const useStyles = themedStyles((colors) => ({
  day: { flexShrink: 1, minWidth: TILE_SIZE },
  due: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: 9,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.action,
  },
}));
