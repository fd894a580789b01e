import { SPACE } from '@smidgen/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, SegmentedChoice } from '../../../components';
import { Calendar } from '../calendar/Calendar';
import { DoseGraphs } from '../graph/DoseGraphs';

const VIEWS = [
  { value: 'graph', label: 'Chart' },
  { value: 'calendar', label: 'Calendar' },
];

// On a narrower phone, seven days that a thumb can hit need the page's margins too.
const LEAST_WIDTH_WITH_MARGINS = 352;
const CARD_INSET = SPACE.gutter + SPACE.lg + 1;

export function OverviewCard(): ReactElement {
  const [view, setView] = useState('graph');
  const { width } = useWindowDimensions();
  const isNarrow = width < LEAST_WIDTH_WITH_MARGINS;
  const inset = isNarrow ? SPACE.gutter : CARD_INSET;
  return (
    <Card style={[styles.card, isNarrow && styles.edgeToEdge]}>
      <SegmentedChoice accessibilityLabel="View" options={VIEWS} value={view} onChange={setView} />
      {view === 'graph' ? <DoseGraphs width={width - 2 * inset} /> : <Calendar />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACE.sm },
  edgeToEdge: {
    marginHorizontal: -SPACE.gutter,
    paddingHorizontal: SPACE.gutter,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
});
