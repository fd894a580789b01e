import { expect, test } from 'vitest';
import { familyColors, patientColor } from './patient-colors';

// The same characters in another order, so that every one of these ids prefers the same colour.
const CLASHING_IDS = ['abcd', 'abdc', 'acbd', 'acdb', 'adbc', 'adcb', 'bacd', 'badc'].reverse();

function family(size: number) {
  return CLASHING_IDS.slice(0, size).map((id, index) => ({
    id,
    createdAt: `2027-01-0${index + 1}T12:00:00.000Z`,
  }));
}

test('an only child gets the colour of their id', () => {
  expect(familyColors(family(1)).get('badc')).toBe(patientColor('badc'));
});

test('six siblings get six colours', () => {
  expect(new Set(familyColors(family(6)).values()).size).toBe(6);
});

test('a seventh and an eighth sibling differ from each other', () => {
  const [seventh, eighth] = [...familyColors(family(8)).values()].slice(6);

  expect(seventh).not.toBe(eighth);
});

test('adding a sibling changes nobody’s colour', () => {
  const before = [...familyColors(family(3))];

  expect([...familyColors(family(4))].slice(0, 3)).toEqual(before);
});

test('phones that list the patients in different orders agree', () => {
  expect(familyColors(family(4).reverse())).toEqual(familyColors(family(4)));
});

test('phones agree on twins who were added at the same instant', () => {
  const twins = family(2).map(({ id }) => ({ id, createdAt: '2027-01-01T12:00:00.000Z' }));

  expect(familyColors([...twins].reverse())).toEqual(familyColors(twins));
});
