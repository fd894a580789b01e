import { RADIUS, SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconCircle, ROW_CIRCLE_SIZE } from '../basics/Circle';
import { themedStyles } from '../basics/theme';
import { Card } from './Card';
import { Row, type RowProps } from './Row';

export interface TimelineItem extends RowProps {
  id: string;
  current?: boolean;
}

const LINE_WIDTH = 2;
/** A title and a subtitle. In a taller row, the circle stays beside those. */
const MARKER_HEIGHT = 42;
const CIRCLE_CENTER = SPACE.md + ROW_CIRCLE_SIZE / 2;

/** Rows in one card, with a line that joins their circles. The current one is tinted. */
export function Timeline({ items }: { items: TimelineItem[] }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {items.map(({ id, current, icon, tone, leading, ...row }, index) => (
        <View key={id} style={[styles.item, current && styles.current]}>
          {!current && index > 0 && <View style={[styles.line, styles.above]} />}
          {!current && index < items.length - 1 && <View style={[styles.line, styles.below]} />}
          {/* Not as the row's icon, which large text would remove from the line. */}
          <Row
            {...row}
            leading={
              <View style={styles.marker}>
                {leading ?? (icon && <IconCircle icon={icon} tone={tone} />)}
              </View>
            }
          />
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 0, padding: SPACE.sm },
  item: { paddingHorizontal: SPACE.sm },
  current: { borderRadius: RADIUS.inner, backgroundColor: colors.tint },
  line: {
    position: 'absolute',
    left: SPACE.sm + (ROW_CIRCLE_SIZE - LINE_WIDTH) / 2,
    width: LINE_WIDTH,
    backgroundColor: colors.tintEdge,
  },
  above: { top: 0, height: CIRCLE_CENTER },
  below: { top: CIRCLE_CENTER, bottom: 0 },
  marker: { alignSelf: 'stretch', justifyContent: 'center', maxHeight: MARKER_HEIGHT },
}));
