import type { Drawing } from './drawing';

const SQUARE = { width: 64, height: 64 };

const PEANUT: Drawing = {
  ...SQUARE,
  transform: 'rotate(38 32 32)',
  shapes: [
    {
      d: 'M32 4c8 0 13 6 13 13 0 6-3 9-3 14s4 8 4 15c0 8-6 14-14 14s-14-6-14-14c0-7 4-10 4-15s-3-8-3-14c0-7 5-13 13-13z',
      fill: '#E3B27A',
    },
    {
      d: 'M36 4.6c6 1.6 9 6.6 9 12.4 0 6-3 9-3 14s4 8 4 15c0 8-6 14-14 14 6-3 8-8 8-14 0-7-3-10-3-15s3-8 3-14c0-5-1-9-4-12.4z',
      fill: '#CF9759',
    },
    {
      d: 'M26 13v3M32 11v3M28 21v3M34 19v3M25 41v3M32 38v3M27 49v3M34 46v3',
      stroke: '#A9713A',
      strokeWidth: 2,
    },
  ],
};

const MILK: Drawing = {
  ...SQUARE,
  shapes: [
    { d: 'M15 7h34l-4 47a4 4 0 0 1-4 4H23a4 4 0 0 1-4-4z', fill: '#BCD8E6' },
    { d: 'M19.5 21c5-3 8 3 13 1s8-3 12-1L42 53a2 2 0 0 1-2 2H24a2 2 0 0 1-2-2z', fill: '#FFFFFF' },
    { d: 'M38 29l-1.5 19', stroke: '#DCEBF2', strokeWidth: 2.5 },
  ],
};

const EGG: Drawing = {
  ...SQUARE,
  shapes: [
    {
      d: 'M32 5c11 0 20 19 20 33 0 12-9 20-20 20s-20-8-20-20C12 24 21 5 32 5z',
      fill: '#FFFFFF',
      stroke: '#E2D5BF',
      strokeWidth: 2,
    },
    { cx: 32, cy: 38, r: 11, fill: '#F4B63F' },
    { d: 'M26 36a7 7 0 0 1 5-5', stroke: '#FCE3A6', strokeWidth: 2.5 },
  ],
};

const WHEAT: Drawing = {
  ...SQUARE,
  transform: 'rotate(24 32 32)',
  shapes: [
    { d: 'M32 20v42', stroke: '#B8893A', strokeWidth: 2.5 },
    {
      d: 'M32 2c5 5 5 12 0 17-5-5-5-12 0-17zM19 15c8 1 12 6 12 13-8-1-12-6-12-13zM19 26c8 1 12 6 12 13-8-1-12-6-12-13zM19 37c8 1 12 6 12 13-8-1-12-6-12-13z',
      fill: '#E9BF62',
    },
    {
      d: 'M45 15c-8 1-12 6-12 13 8-1 12-6 12-13zM45 26c-8 1-12 6-12 13 8-1 12-6 12-13zM45 37c-8 1-12 6-12 13 8-1 12-6 12-13z',
      fill: '#D7A443',
    },
  ],
};

const CASHEW: Drawing = {
  ...SQUARE,
  shapes: [
    {
      d: 'M24 8c6-1 11 3 10 9-1 5-5 7-4 13 1 5 6 7 12 5 7-3 13 1 13 8 0 9-11 14-22 13C18 54 8 44 9 29 10 18 16 9 24 8z',
      fill: '#EFD3A3',
    },
    {
      d: 'M55 43c0 9-11 14-22 13C18 54 8 44 9 29c3 12 12 20 25 21 9 1 17-2 21-7z',
      fill: '#DDB676',
    },
    { d: 'M23 17c-5 8-4 19 4 24', stroke: '#C79A55', strokeWidth: 2 },
  ],
};

const TREE_NUT: Drawing = {
  ...SQUARE,
  shapes: [
    { d: 'M32 7c9 5 22 14 22 29 0 13-10 21-22 21S10 49 10 36C10 21 23 12 32 7z', fill: '#B9783F' },
    { d: 'M32 7c9 5 22 14 22 29 0 4-1 7-2 10h-8c4-14-1-28-12-39z', fill: '#9C5F2E' },
    {
      d: 'M12 45c4-4 8-1 11-3s6-2 9 0c3-2 6-2 9 0s7-1 11 3c-3 8-11 12-20 12s-17-4-20-12z',
      fill: '#E9C999',
    },
    { d: 'M25 19c-4 4-6 8-7 13', stroke: '#DDA96F', strokeWidth: 2.5 },
  ],
};

const BOWL: Drawing = {
  ...SQUARE,
  shapes: [
    { d: 'M38 30L52 9', stroke: '#CF9759', strokeWidth: 5 },
    { d: 'M13 31c1-6 6-8 10-7 3-5 11-5 14 0 6-2 12 1 13 7z', fill: '#F3D98B' },
    { d: 'M7 30h50c0 12-7 20-15 22v3H22v-3C14 50 7 42 7 30z', fill: '#7BAF9A' },
    { d: 'M50 30h7c0 12-7 20-15 22v3h-7v-3c9-3 15-11 15-22z', fill: '#5F9681' },
    { cx: 22, cy: 43, r: 1.5, fill: '#FFFFFF' },
    { cx: 28, cy: 41, r: 2.2, fill: '#FFFFFF' },
    { cx: 36, cy: 38.5, r: 3.2, fill: '#FFFFFF' },
  ],
};

const KNOWN_FOODS = [
  { name: 'Peanut', drawing: PEANUT },
  { name: 'Milk', drawing: MILK },
  { name: 'Egg', drawing: EGG },
  { name: 'Wheat', drawing: WHEAT },
  { name: 'Cashew', drawing: CASHEW },
  { name: 'Hazelnut', drawing: TREE_NUT },
  { name: 'Tree nut', drawing: TREE_NUT },
];

/** The names that have a picture of their own. */
export const KNOWN_FOOD_NAMES = KNOWN_FOODS.map(({ name }) => name);

/** Only a whole name matches, so that "cashew milk" gets the bowl and never shows cow's milk. */
export function foodDrawing(food: string): Drawing {
  const wanted = food.trim().toLowerCase();
  return KNOWN_FOODS.find(({ name }) => name.toLowerCase() === wanted)?.drawing ?? BOWL;
}
