import { itemsSince, monthOf, type CalendarDay } from '@smidgen/core';
import { useMemo, type ReactElement } from 'react';
import { Group, Sheet, StatusBadge, Text } from '../../../components';
import { useFormats } from '../../../services/use-formats';
import { useMonthlyLog } from '../../../store';
import { EntryRow } from '../list/EntryRow';
import { useMinute } from '../use-minute';

interface DaySheetProps extends CalendarDay {
  onClose: () => void;
}

export function DaySheet({ day, status, onClose }: DaySheetProps): ReactElement {
  const now = useMinute();
  const formats = useFormats();
  const log = useMonthlyLog();
  const items = useMemo(
    () => itemsSince(log, monthOf(day), now).filter(({ entry }) => entry.day === day),
    [log, day, now],
  );

  return (
    <Sheet visible title={formats.longDate(day)} onClose={onClose}>
      {status && <StatusBadge status={status} />}
      {items.length > 0 ? (
        <Group>
          {items.map((item) => (
            <EntryRow key={item.entry.id} item={item} now={now} />
          ))}
        </Group>
      ) : (
        <Text color="quiet">Nothing is logged for this day.</Text>
      )}
    </Sheet>
  );
}
