import {
  countOf,
  describeEntry,
  entryFlags,
  shortTime,
  type Entry,
  type PatientLogRow,
  type Reaction,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Row, Stack } from '../../components/Layout';
import { Hint } from '../../components/Text';
import { formats } from '../../formats';
import { amountsText, onsetText, whenText } from './entry-words';
import styles from './LogTable.module.css';

export function EntryDetails({ row }: { row: PatientLogRow }): ReactElement {
  const { entry, addedNotes, earlierVersions } = row;
  const flags = entryFlags(row);
  const onset = onsetText(row);

  return (
    <Stack gap="xs">
      {flags.length > 0 && (
        <Row gap="xs">
          {flags.map(({ label, tone }) => (
            <Badge key={label} tone={tone}>
              {label}
            </Badge>
          ))}
        </Row>
      )}
      <Words entry={entry} />
      {onset && <Hint>{onset}</Hint>}
      {addedNotes.map(({ id, deviceTime, note }) => (
        <p key={id} className={styles.note}>
          <strong>Added {shortTime(deviceTime, entry, formats)}:</strong> {note}
        </p>
      ))}
      {entry.kind === 'reaction' && entry.actionsDone.length > 0 && <Treatment reaction={entry} />}
      {earlierVersions.length > 0 && <EarlierVersions versions={earlierVersions} />}
    </Stack>
  );
}

function Words({ entry }: { entry: Entry }): ReactElement {
  const { details } = describeEntry(entry, formats);
  return (
    <>
      {details.length > 0 && <p>{details.join('. ')}</p>}
      {entry.note && <p className={styles.note}>{entry.note}</p>}
    </>
  );
}

function Treatment({ reaction }: { reaction: Reaction }): ReactElement {
  return (
    <details className={styles.more}>
      <summary>What was done, and when</summary>
      <ol>
        {reaction.actionsDone.map(({ actionId, text, doneAt }) => (
          <li key={actionId + doneAt}>
            <strong>{shortTime(doneAt, reaction, formats)}</strong> {text}
          </li>
        ))}
      </ol>
    </details>
  );
}

function EarlierVersions({ versions }: { versions: Entry[] }): ReactElement {
  return (
    <details className={styles.more}>
      <summary>See {countOf(versions.length, 'earlier version')}</summary>
      <ol>
        {versions.map((version, index) => (
          <li key={index}>
            <strong>
              {describeEntry(version, formats).label} {amountsText(version)}
            </strong>
            <Hint>{whenText(version)}</Hint>
            <Words entry={version} />
          </li>
        ))}
      </ol>
    </details>
  );
}
