import { isDeepStrictEqual } from 'node:util';
import type { RecordContent } from '@smidgen/core';
import type { Save } from './ledger';

/** What parents type or pick. It is listed apart from the product's own parts, so that it can check them. */
function fieldsOf({ data }: RecordContent): Record<string, unknown> {
  const { name, weightKg, dose, expiresOn, timeOfDay, note, foods, outcome, removedAt } = data;
  const symptoms = (data.symptoms ?? []).map((id) => [`symptom ${id}`, true]);
  const steps = (data.actionsDone ?? []).map((done) => [`step ${done.actionId}`, done]);
  return {
    ...{ name, weightKg, dose, expiresOn, timeOfDay, note, foods, outcome, removedAt },
    ...Object.fromEntries([...symptoms, ...steps]),
  };
}

/** A field that a form shows as it was when it opened, or as it is now, was left alone. */
function changedFields({ change, replaces, openedOn = replaces }: Save): string[] {
  const [after, before, shown] = [change, replaces, openedOn].map(fieldsOf);
  return Object.keys({ ...before, ...after }).filter((field) =>
    [before, shown].every((fields) => !isDeepStrictEqual(fields[field], after[field])),
  );
}

/** Whether each change was made over the last. Only notes and names are never alike by chance. */
function wereMadeInTurn(field: string, saves: Save[]): boolean {
  const sawLast = (save: Save, index: number) =>
    save.replaces.data[field] === saves[index].change.data[field];
  return ['note', 'name'].includes(field) && saves.slice(1).every(sawLast);
}

/** A field ends with its last value where only one phone changed it, or the phones did so in turn. */
export function* checkFields(current: RecordContent, history: Save[]): Generator<string> {
  const edits = history.filter(({ replaces }) => replaces);
  // Where both phones made the record, both have set each of its fields.
  if (history.length - edits.length > 1) return;

  const savesByField = new Map<string, Save[]>();
  for (const save of edits) {
    for (const field of changedFields(save)) {
      savesByField.set(field, [...(savesByField.get(field) ?? []), save]);
    }
  }

  for (const [field, saves] of savesByField) {
    const { by, key, change, confirmed } = saves.at(-1);
    const mustWin = saves.every((save) => save.by === by) || wereMadeInTurn(field, saves);
    if (!confirmed || !mustWin) continue;
    if (!isDeepStrictEqual(fieldsOf(current)[field], fieldsOf(change)[field])) {
      yield `the change that only ${by} made to ${field} of ${key} is lost`;
    }
  }
}
