import { isDeepStrictEqual } from 'node:util';
import { byKey } from '@smidgen/api/src/services/sync/record-key';
import { patientIdOf, type ServerRecord } from '@smidgen/core';
import type { RecordTables } from '@smidgen/dev/memory-server/memory';
import type { Ledger, Save } from './ledger';
import type { Phone } from './phone';
import { holdsAtLeast } from './watch-screens';

type Records = Map<string, ServerRecord>;

/** But for the hold, which the server may raise in any version of a reaction. */
function saySame(a: { data: object }, b: { data: object } | undefined): boolean {
  return isDeepStrictEqual({ ...a.data, holdCause: null }, { ...b?.data, holdCause: null });
}

/** Two phones can come to the same words separately, and then either of them may win. */
function timesMade(version: { data: object }, history: Save[]): number {
  return history.filter(({ change }) => saySame(version, change)).length;
}

function* checkSave(save: Save, history: Save[], tables: RecordTables): Generator<string> {
  const { by, key, change, replaces } = save;
  const current = tables.records.get(key)?.stored.record;
  if (!current) {
    yield `the server lacks ${key}, which ${by} saved`;
    return;
  }

  if (saySame(current, replaces) && timesMade(current, history) <= 1) {
    yield `an edit of ${key} by ${by} lost to the version that it edited`;
  }
  if (change.type !== 'entry') return;

  const earlier = [...tables.versions.values()].filter(({ data }) => data.id === change.data.id);
  const copies = [current, ...earlier].filter((version) => saySame(change, version)).length;
  // A phone holds one version of an entry, so its own next edit may overtake an unsent one.
  const editedAgain = history.some((it) => it.by === by && saySame(change, it.replaces));
  if (copies === 0 && !editedAgain) yield `the server lacks a version of ${key} that ${by} saved`;
  if (copies > timesMade(change, history)) yield `the server holds a version of ${key} twice`;

  if (change.data.kind === 'reaction' && !holdsAtLeast(current.data, change.data.holdCause)) {
    yield `the server has lowered the hold of ${key}`;
  }
}

function* checkSaves(ledger: Ledger, tables: RecordTables): Generator<string> {
  function leftItsMark({ key, change }: Save): boolean {
    const current = tables.records.get(key)?.stored.record;
    return saySame(change, current) && timesMade(change, ledger.historyOf(key)) === 1;
  }

  for (const saves of ledger.presses) {
    // A press that a kill cut short is stored whole or not at all.
    if (!saves.some((save) => save.confirmed || leftItsMark(save))) continue;
    for (const save of saves) {
      if (tables.deletedPatients.has(patientIdOf(save.change))) continue;
      yield* checkSave(save, ledger.historyOf(save.key), tables);
    }
  }
}

/** An entry that was stored a second time under a new id shows up here. */
function* checkNothingIsMadeUp(ledger: Ledger, records: Records): Generator<string> {
  const missedDays = new Set<string>();

  for (const [key, { record }] of records) {
    if (record.type !== 'entry') continue;
    const { kind, id, patientId, day } = record.data;
    if (kind === 'missed') {
      if (missedDays.has(patientId + day)) yield `patient ${patientId} missed ${day} twice`;
      missedDays.add(patientId + day);
    } else if (kind === 'unlink') {
      const linkId = id.replace('unlink-', '');
      if (!ledger.linksAskedToEnd.has(linkId)) yield `nobody asked to end link ${linkId}`;
    } else if (kind !== 'link' && ledger.historyOf(key).length === 0) {
      yield `the server holds ${key}, which nobody saved`;
    }
  }
}

function* checkDeletions(ledger: Ledger, tables: RecordTables): Generator<string> {
  const patientsOnServer = new Set([
    ...[...tables.records.values()].map(({ stored }) => patientIdOf(stored.record)),
    ...[...tables.versions.values()].map(({ data }) => data.patientId),
  ]);
  for (const id of ledger.patientsDeleted.keys()) {
    if (patientsOnServer.has(id)) yield `the server still holds deleted patient ${id}`;
  }
  for (const id of tables.deletedPatients.keys()) {
    if (!ledger.patientsAskedToDelete.has(id)) yield `nobody asked to delete patient ${id}`;
  }
}

function* checkAgreement(phone: Phone, onServer: Records): Generator<string> {
  const onPhone = byKey(phone.records);
  if (onPhone.size < phone.records.length) yield `${phone.name} holds a record twice`;

  for (const key of new Set([...onServer.keys(), ...onPhone.keys()])) {
    const expected = { ...onServer.get(key), syncState: 'synced', refusal: null };
    if (!onPhone.has(key)) {
      yield `${phone.name} lacks ${key}`;
    } else if (!isDeepStrictEqual(onPhone.get(key), expected)) {
      yield `${phone.name} and the server disagree on ${key}`;
    }
  }
}

/** All that is wrong once the faults have stopped and the phones have synced. */
export function* finalProblems(
  ledger: Ledger,
  tables: RecordTables,
  phones: Phone[],
): Generator<string> {
  const records = byKey([...tables.records.values()].map(({ stored }) => stored));
  yield* checkSaves(ledger, tables);
  yield* checkNothingIsMadeUp(ledger, records);
  yield* checkDeletions(ledger, tables);
  for (const phone of phones) yield* checkAgreement(phone, records);
}
