import { describe, expect, test } from 'vitest';
import { COLORS, type ColorName } from './colors';

// The formulas are those of WCAG 2.2.
function luminance(hex: string) {
  const channel = (start: number) => {
    const value = parseInt(hex.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

function contrast(first: string, second: string) {
  const levels = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

function eachPair(inks: ColorName[], grounds: ColorName[]) {
  return inks.flatMap((ink) => grounds.map((ground) => ({ ink, ground })));
}

const SURFACES: ColorName[] = ['page', 'card', 'tint'];

const TEXT_PAIRS = [
  ...eachPair(['text', 'quiet', 'action', 'emergency'], SURFACES),
  ...eachPair(['good', 'caution', 'warning', 'danger'], SURFACES),
  ...eachPair(['text', 'quiet'], ['goodFill', 'cautionFill', 'warningFill', 'dangerFill']),
  ...eachPair(['action', 'warning'], ['cautionFill', 'warningFill', 'dangerFill']),
  ...eachPair(['good'], ['goodFill']),
  ...eachPair(['caution'], ['cautionFill']),
  ...eachPair(['danger'], ['dangerFill']),
  ...eachPair(['onAction'], ['action', 'emergency']),
  ...eachPair(['page'], ['text']),
];

test('black on white measures 21:1', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(COLORS))('in the %s scheme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('$ink text on $ground reaches 4.5:1', ({ ink, ground }) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(eachPair(['outline'], ['page', 'card']))(
    'a field’s outline on $ground reaches 3:1',
    ({ ink, ground }) => {
      expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(3);
    },
  );
});
