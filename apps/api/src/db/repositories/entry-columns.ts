import { entryTags, type Entry, type EntryTags } from '@smidgen/core';

type EntryColumns = Pick<Entry, 'kind' | 'day' | 'deviceTime' | 'removedAt'> & EntryTags;

/** What `log_entries` keeps beside an entry's JSON, for queries to go by. */
export function entryColumns(entry: Entry): EntryColumns {
  const { kind, day, deviceTime, removedAt } = entry;
  return { kind, day, deviceTime, removedAt, ...entryTags(entry) };
}
