import { byTime, type Entry, type Instant, type Missed } from '../../model';
import { dayOf, instantOf } from '../../time';
import type { RecordContent } from '../../wire';
import { delayedByLog } from './delays';
import { entriesAsFamilyKnewThem } from './late-orders';

function entriesAmong(records: RecordContent[]): Entry[] {
  return records.flatMap((record) => (record.type === 'entry' ? record.data : []));
}

/**
 * A phone records Missed days before it syncs, when another phone may know better. These are the
 * unsent ones that one patient's `received` records put in doubt. The phone drops them and judges
 * those days again. Marking them as removed would also remove another phone's true entry.
 */
export function missedEntriesInDoubt(
  unsent: RecordContent[],
  received: RecordContent[],
  otherPhoneUsedAt: Instant,
  now: Date,
): Missed[] {
  const receivedIds = entriesAmong(received).map(({ id }) => id);
  const isOnServer = ({ id }: Missed): boolean => receivedIds.includes(id);

  // A reminder keeps only its last change, so it may have been moved before the deadline too.
  const reminders = received.filter((record) => record.type === 'reminder');
  const mayHaveWrongDeadline = ({ day, deviceTime }: Missed): boolean =>
    day === dayOf(now) && reminders.some(({ data }) => data.activeFrom > deviceTime);

  // This phone heard neither of a block nor of its end. Another may have heard only of the block.
  const seenElsewhere = entriesAmong(received)
    .filter(({ createdAt }) => createdAt <= otherPhoneUsedAt)
    .sort(byTime);
  const delayElsewhere = delayedByLog(entriesAsFamilyKnewThem(seenElsewhere, otherPhoneUsedAt));

  function mayHaveSeemedBlocked(missed: Missed): boolean {
    const deadline = delayElsewhere(missed);
    return deadline === null || deadline > instantOf(now);
  }

  return entriesAmong(unsent)
    .filter((entry) => entry.kind === 'missed')
    .filter((it) => isOnServer(it) || mayHaveWrongDeadline(it) || mayHaveSeemedBlocked(it));
}
