import { expect, test } from 'vitest';
import { hasUnknownFields, withUnknownFields } from './unknown-fields';

const parsed = { note: '', step: { mg: 20 }, actions: [{ id: 'a' }, { id: 'b' }] };
const full = {
  note: '',
  by: 'Dad',
  step: { mg: 20, brand: 'X' },
  actions: [
    { id: 'a', site: 'left' },
    { id: 'b', site: 'right' },
  ],
};

test.each([
  ['nothing more', parsed, false],
  ['a field that parsing filled in', { step: { mg: 20 } }, false],
  ['a new field', { ...parsed, by: 'Dad' }, true],
  ['a new field in a list item', { ...parsed, actions: full.actions }, true],
])('data with %s', (_, data, expected) => {
  expect(hasUnknownFields(data, parsed)).toBe(expected);
});

test('an edit keeps the unknown fields at every depth', () => {
  const edited = { ...parsed, note: 'Late', step: { mg: 10 } };

  expect(withUnknownFields(edited, full, parsed)).toEqual({
    ...full,
    note: 'Late',
    step: { mg: 10, brand: 'X' },
  });
});

test('a list item keeps its own unknown fields when it moves, and a new item gets none', () => {
  const edited = { ...parsed, actions: [{ id: 'b' }, { id: 'c' }] };

  expect(withUnknownFields(edited, full, parsed).actions).toEqual([
    { id: 'b', site: 'right' },
    { id: 'c' },
  ]);
});
