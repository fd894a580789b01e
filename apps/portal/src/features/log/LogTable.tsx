import { describeEntry, shortTime, type PatientLogRow } from '@smidgen/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Table } from '../../components/Table';
import { formats } from '../../formats';
import { amountsText, whenText } from './entry-words';
import { EntryDetails } from './EntryDetails';
import styles from './LogTable.module.css';

const COLUMNS = ['When (patient’s time)', 'Entry', 'Taken / planned', 'Details', 'Received'];

export function LogTable({ rows }: { rows: PatientLogRow[] }): ReactElement {
  return (
    <Table label="Log" columns={COLUMNS}>
      {rows.map((row) => (
        <LogRow key={row.entry.id} row={row} />
      ))}
    </Table>
  );
}

function LogRow({ row }: { row: PatientLogRow }): ReactElement {
  const { entry, serverTime } = row;
  const { label, tone } = describeEntry(entry, formats);
  const struckOut = clsx(entry.removedAt && styles.removed);

  return (
    <tr className={styles.row}>
      <th scope="row" className={struckOut}>
        {whenText(entry)}
      </th>
      <td className={struckOut}>{entry.removedAt ? label : <Badge tone={tone}>{label}</Badge>}</td>
      <td className={struckOut}>{amountsText(entry)}</td>
      <td className={styles.details}>
        <EntryDetails row={row} />
      </td>
      <td>{shortTime(serverTime, entry, formats)}</td>
    </tr>
  );
}
