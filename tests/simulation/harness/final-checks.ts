import { isDeepStrictEqual } from 'node:util';
import { byKey } from '@smidgen/api/src/family/sync/merge-records';
import { patientIdOf, recordKey, type Reaction, type ServerRecord } from '@smidgen/core';
import type { RecordTables } from '@smidgen/dev/memory-server/memory';
import { checkAdvice } from './advice-checks';
import { checkFields } from './field-checks';
import type { Ledger, Save } from './ledger';
import type { Phone } from './phone';
import { holdsAtLeast } from './watch-screens';

type Records = Map<string, ServerRecord>;

/** The server may raise these in any version of a reaction. */
const RAISED = { tier: null, holdCause: null, minimumHoldCause: null };

function hasSameContent(a: { data: object }, b: { data: object } | undefined): boolean {
  return isDeepStrictEqual({ ...a.data, ...RAISED }, { ...b?.data, ...RAISED });
}

/** Two phones can save the same content separately, and then either of them may win. */
function timesMade(version: { data: object }, history: Save[]): number {
  return history.filter(({ change }) => hasSameContent(version, change)).length;
}

function reactionsOn(tables: RecordTables): Reaction[] {
  const records = [...tables.records.values()].map(({ stored }) => stored.record.data);
  return records.filter(({ kind }) => kind === 'reaction');
}

/** Joining two entries of one reaction is the app's own edit of both. */
function wasJoined(entryId: string, tables: RecordTables): boolean {
  return reactionsOn(tables).some(
    ({ id, duplicateOf }) => duplicateOf && [id, duplicateOf].includes(entryId),
  );
}

function* checkJoins(tables: RecordTables): Generator<string> {
  for (const { id, duplicateOf, actionsDone, note } of reactionsOn(tables)) {
    if (duplicateOf && (actionsDone.length > 0 || note)) {
      yield `a step or a note is hidden in duplicate reaction ${id}`;
    }
  }
}

function* checkSave(save: Save, history: Save[], tables: RecordTables): Generator<string> {
  const { by, key, change } = save;
  const current = tables.records.get(key)?.stored.record;
  if (!current) {
    yield `the server lacks ${key}, which ${by} saved`;
    return;
  }

  if (change.type !== 'entry') return;

  const earlier = [...tables.versions.values()].filter(({ data }) => data.id === change.data.id);
  const isKept = [current, ...earlier].some((version) => hasSameContent(change, version));
  // A phone holds one version of an entry, so its own next edit may overtake an unsent one.
  const editedAgain = history.slice(history.indexOf(save) + 1).some((it) => it.by === by);
  // So may the app's own edit, which moves back an entry from a clock that was ahead.
  const wasMovedBack = [current, ...earlier].some(
    ({ data }) => data.createdAt < change.data.createdAt,
  );
  // Or the app's undo of a change of step that crossed a lower one.
  const wasUndone =
    change.data.kind === 'step_change' &&
    [current, ...earlier].some(({ data }) =>
      hasSameContent(change, { data: { ...data, removedAt: null } }),
    );
  if (!isKept && !editedAgain && !wasMovedBack && !wasUndone && !wasJoined(change.data.id, tables))
    yield `the server lacks a version of ${key} that ${by} saved`;
  // A later merge can bring the entry back to what an earlier version said.
  const keptCopies = earlier.filter((version) => hasSameContent(change, version)).length;
  if (keptCopies > timesMade(change, history)) yield `the server holds a version of ${key} twice`;

  if (change.data.openUntil === null && !holdsAtLeast(current.data, change.data.holdCause)) {
    yield `the server has lowered the hold of ${key}`;
  }
}

function* checkSaves(ledger: Ledger, tables: RecordTables): Generator<string> {
  function isOnServer({ key, change }: Save): boolean {
    const current = tables.records.get(key)?.stored.record;
    return hasSameContent(change, current) && timesMade(change, ledger.historyOf(key)) === 1;
  }

  for (const saves of ledger.actions) {
    // An action that a kill cut short is stored whole or not at all.
    if (!saves.some((save) => save.confirmed || isOnServer(save))) continue;
    for (const save of saves) {
      if (tables.deletedPatients.has(patientIdOf(save.change))) continue;
      yield* checkSave(save, ledger.historyOf(save.key), tables);
    }
  }
}

/** The app makes an up-dose's missing dose from its change of step. */
function sourceKey({ type, data }): string {
  return recordKey({ type, data: { ...data, id: data.id.replace(/^(dose|extra)-/, '') } });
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
    } else if (kind !== 'link' && ledger.historyOf(sourceKey(record)).length === 0) {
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
    const expected = { ...onServer.get(key), syncState: 'synced', refusal: null, conflicts: null };
    if (!onPhone.has(key)) {
      yield `${phone.name} lacks ${key}`;
    } else if (!isDeepStrictEqual({ ...onPhone.get(key), conflicts: null }, expected)) {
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
  for (const [key, { record }] of records) {
    if (record.data.kind === 'reaction' && wasJoined(record.data.id, tables)) continue;
    yield* checkFields(record, ledger.historyOf(key));
  }
  yield* checkJoins(tables);
  yield* checkNothingIsMadeUp(ledger, records);
  yield* checkDeletions(ledger, tables);
  for (const phone of phones) {
    yield* checkAgreement(phone, records);
    yield* checkAdvice(phone, [...records.values()]);
  }
}
