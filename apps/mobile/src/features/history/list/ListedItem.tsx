import { dayOf, monthOf, type LogItem } from '@smidgen/core';
import { RADIUS, SPACE } from '@smidgen/theme';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider, GroupLabel, themedStyles } from '../../../components';
import { useFormats } from '../../../services/use-formats';
import { monthTitle } from '../month-title';
import { EntryRow } from './EntryRow';

interface ListedItemProps {
  item: LogItem;
  /** Its neighbours in the list. */
  above: LogItem | undefined;
  below: LogItem | undefined;
  now: Date;
}

/** Each month is one card. The list is virtualised, so each row draws its own part of that card. */
export const ListedItem = memo(function ListedItem({
  item,
  above,
  below,
  now,
}: ListedItemProps): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const month = monthOf(item.entry.day);
  const isFirst = !above || monthOf(above.entry.day) !== month;
  const isLast = !below || monthOf(below.entry.day) !== month;
  const needsHeading = above ? isFirst : month !== monthOf(dayOf(now));

  return (
    <View style={isFirst && styles.month}>
      {needsHeading && <GroupLabel>{monthTitle(month, now, formats)}</GroupLabel>}
      <View style={[styles.card, isFirst && styles.top, isLast && styles.bottom]}>
        {!isFirst && <Divider />}
        <EntryRow item={item} now={now} />
      </View>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  month: { gap: SPACE.sm, paddingTop: SPACE.lg },
  card: {
    paddingHorizontal: SPACE.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
