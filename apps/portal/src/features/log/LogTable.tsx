import {
  authorOf,
  describeItem,
  givenAmounts,
  type EntryRow,
  type FoodAmount,
  type PatientLogRow,
  type StaffNoteRow,
} from '@smidgen/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Stack } from '../../components/layout/Layout';
import { Hint } from '../../components/layout/Text';
import { Badge } from '../../components/status/Badge';
import { Table } from '../../components/tables/Table';
import { formats } from '../../formats';
import { dayText } from '../../patient-time';
import { dayAndTimeText, receivedText, takenOfPlanned, whenText } from './entry-words';
import { EntryDetails } from './EntryDetails';
import styles from './LogTable.module.css';

const COLUMNS = ['When', 'Entry', 'Taken / planned', 'Details', 'By'];

export function LogTable({ rows }: { rows: PatientLogRow[] }): ReactElement {
  return (
    <Table label="Log" columns={COLUMNS}>
      {rows.map((row) =>
        'entry' in row ? (
          <LoggedEntry key={row.entry.id} row={row} />
        ) : (
          <StaffNote key={row.staffNote.id} {...row} />
        ),
      )}
    </Table>
  );
}

function LoggedEntry({ row }: { row: EntryRow }): ReactElement {
  const { entry } = row;
  const { label, tone } = describeItem(row, formats);
  const received = receivedText(row);
  const struckOut = entry.removedAt && styles.removed;

  return (
    <tr className={styles.row}>
      <th scope="row" className={clsx(styles.when, struckOut)}>
        {whenText(entry)}
      </th>
      <td className={clsx(styles.label, struckOut)}>
        {entry.removedAt ? label : <Badge tone={tone}>{label}</Badge>}
      </td>
      <td className={clsx(styles.amounts, struckOut)}>
        <Stack gap="xs">
          {givenAmounts(row).map((amount) => (
            <GivenAmount key={amount.food.id} amount={amount} />
          ))}
        </Stack>
      </td>
      <td className={styles.details}>
        <EntryDetails row={row} />
      </td>
      <td className={styles.author}>
        {authorOf(entry)}
        {received && <Hint>{received}</Hint>}
      </td>
    </tr>
  );
}

function GivenAmount({ amount }: { amount: FoodAmount }): ReactElement {
  const measure = amount.mg > 0 && formats.measure(amount);
  return (
    <div>
      <p>{takenOfPlanned(amount)}</p>
      {measure && <Hint>{measure}</Hint>}
    </div>
  );
}

function StaffNote({ staffNote }: StaffNoteRow): ReactElement {
  const { text, followUpOn, followUpDoneAt, staffName } = staffNote;
  return (
    <tr className={styles.row}>
      <th scope="row">{dayAndTimeText(staffNote)}</th>
      <td>
        <Badge tone="neutral">Staff note</Badge>
      </td>
      <td />
      <td className={styles.details}>
        <p className={styles.note}>{text}</p>
        {followUpOn && (
          <Hint>
            Follow up {dayText(followUpOn)}
            {followUpDoneAt && ': done'}
          </Hint>
        )}
      </td>
      <td>{staffName}</td>
    </tr>
  );
}
