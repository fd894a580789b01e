import { expect, test } from 'vitest';
import { entrySchema } from '../model';
import { LOG_FILTERS, matchesFilter } from './log-filter';
import { loneItem } from './log-items';

const LISTED_KINDS = entrySchema.options
  .map((option) => option.shape.kind.value)
  .filter((kind) => kind !== 'added_note');

test.each(LISTED_KINDS)('a %s entry is found under All and one other filter', (kind) => {
  expect(LOG_FILTERS.filter((filter) => matchesFilter(loneItem({ kind }), filter))).toHaveLength(2);
});
