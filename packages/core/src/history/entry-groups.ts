import { repeatedOfficeDoses } from '../dosing';
import { byTime, type Entry } from '../model';
import { groupBy } from '../group-by';

/** The entries that record one event. */
interface EntryGroup {
  entry: Entry;
  /** Oldest first. */
  attached: Entry[];
}

/** Puts each of `entries` in one group. One whose parent is not among them leads its own. */
export function groupEntries(entries: Entry[]): EntryGroup[] {
  const parentIdOf = parentIds(entries);
  const children = groupBy(entries, parentIdOf);
  const placed = new Set<Entry>();

  function gather(entry: Entry): EntryGroup {
    const members = [entry];
    placed.add(entry);
    // The list grows as it is read, so it reaches notes on notes.
    for (const { id } of members) {
      for (const child of children.get(id) ?? []) {
        if (!placed.has(child)) members.push(child);
        placed.add(child);
      }
    }
    return { entry, attached: members.slice(1).sort(byTime) };
  }

  const groups = entries.filter((entry) => parentIdOf(entry) === undefined).map(gather);
  for (const entry of entries) {
    if (!placed.has(entry)) groups.push(gather(entry));
  }
  return groups;
}

/** Gives the id of the entry that another is read with, if there is one. */
function parentIds(entries: Entry[]): (entry: Entry) => string | undefined {
  const repeats = repeatedOfficeDoses(entries);
  const causesBySave = new Map(entries.filter(canChangeStep).map((it) => [saveKey(it), it.id]));

  return (entry) => {
    if (entry.kind === 'dose') return entry.duplicateOf ?? repeats.get(entry.id)?.id;
    if (entry.kind === 'reaction') return entry.duplicateOf ?? undefined;
    if (entry.kind === 'dose_outcome') return entry.doseId;
    if (entry.removedAt) return undefined;
    switch (entry.kind) {
      case 'added_note':
        return entry.entryId;
      case 'visit':
        return entry.doseId ?? undefined;
      case 'step_change':
        return causesBySave.get(saveKey(entry));
      default:
        return undefined;
    }
  };
}

function canChangeStep(entry: Entry): boolean {
  if (entry.removedAt) return false;
  return entry.kind === 'visit' || (entry.kind === 'dose' && entry.flags.includes('up_dose'));
}

/** The same for entries that were saved together. */
function saveKey({ author, createdAt }: Entry): string {
  return `${author} ${createdAt}`;
}
