import {
  authorOf,
  countOf,
  describeItem,
  entryFlags,
  givenAmounts,
  howItWent,
  loneItem,
  notedEntries,
  DOSE_OUTCOME_LABELS,
  shortTime,
  stepsDone,
  type EntryRow,
  type LogItem,
  type Reaction,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { Badge } from '../../components/status/Badge';
import { Row, Stack } from '../../components/layout/Layout';
import { Hint } from '../../components/layout/Text';
import { useListParams } from '../../components/tables/use-list-params';
import { formats } from '../../formats';
import { takenOfPlanned, whenText } from './entry-words';
import styles from './LogTable.module.css';

export function EntryDetails({ row }: { row: EntryRow }): ReactElement {
  const { entry, addedNotes, earlierVersions } = row;
  const flags = entryFlags(row);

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
      <Words item={row} />
      {addedNotes.map((added) => (
        <div key={added.id}>
          <p className={styles.note}>“{added.note}”</p>
          <Hint>
            Added {shortTime(added.deviceTime, entry, formats)} by {authorOf(added)}
          </Hint>
        </div>
      ))}
      {entry.kind === 'reaction' && stepsDone(entry).length > 0 && <StepsDone reaction={entry} />}
      {earlierVersions.length > 0 && <EarlierVersions row={row} />}
    </Stack>
  );
}

function Words({ item }: { item: LogItem }): ReactElement {
  const went = howItWent(item);
  const answer = went === DOSE_OUTCOME_LABELS.fine ? 'Went fine' : went && `How it went: ${went}`;
  const details = [...describeItem(item, formats).details, answer].filter(Boolean);
  return (
    <>
      {details.length > 0 && <p>{details.join('. ')}</p>}
      {notedEntries(item).map(({ id, note }) => (
        <p key={id} className={styles.note}>
          “{note}”
        </p>
      ))}
    </>
  );
}

function StepsDone({ reaction }: { reaction: Reaction }): ReactElement {
  return (
    <details className={styles.more}>
      <summary>What was done, and when</summary>
      <ol>
        {stepsDone(reaction).map(({ text, doneAt }, index) => (
          <li key={index}>
            <strong>{shortTime(doneAt, reaction, formats)}</strong> {text}
          </li>
        ))}
      </ol>
    </details>
  );
}

function EarlierVersions({ row }: { row: EntryRow }): ReactElement {
  const { entry, earlierVersions, earlierVersionCount } = row;
  const { page, change } = useListParams();
  return (
    <details className={styles.more}>
      <summary>See {countOf(earlierVersionCount, 'earlier version')}</summary>
      <ol>
        {earlierVersions.map(loneItem).map((version, index) => (
          <li key={index}>
            <strong>
              {describeItem(version, formats).label}{' '}
              {givenAmounts(version).map(takenOfPlanned).join(', ')}
            </strong>
            <Hint>{whenText(version.entry)}</Hint>
            <Words item={version} />
          </li>
        ))}
      </ol>
      {earlierVersions.length < earlierVersionCount && (
        <Button variant="plain" onClick={() => change({ allVersionsOf: entry.id, page })}>
          Show the older ones
        </Button>
      )}
    </details>
  );
}
