import { describe, expect, test } from 'vitest';
import { COLORS, type ColorName } from './colors';
import { PATIENT_COLORS } from './patient-colors';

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

function hueDegrees(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));
  const radians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return ((radians * 180) / Math.PI + 360) % 360;
}

function eachPair(inks: ColorName[], grounds: ColorName[]) {
  return inks.flatMap((ink) => grounds.map((ground) => ({ ink, ground })));
}

const SURFACES: ColorName[] = ['page', 'card', 'tint', 'neutralFill'];

const TEXT_PAIRS = [
  ...eachPair(['text', 'quiet', 'action', 'emergency'], SURFACES),
  ...eachPair(['good', 'caution', 'warning', 'danger', 'clinic'], SURFACES),
  ...eachPair(['text', 'quiet'], ['goodFill', 'cautionFill', 'warningFill', 'dangerFill']),
  ...eachPair(['action', 'warning'], ['cautionFill', 'warningFill', 'dangerFill']),
  ...eachPair(['good'], ['goodFill']),
  ...eachPair(['caution'], ['cautionFill']),
  ...eachPair(['danger'], ['dangerFill']),
  ...eachPair(['text', 'quiet', 'action', 'clinic'], ['clinicFill']),
  ...eachPair(['onAction'], ['action', 'caution', 'emergency']),
];

test('black on white measures 21:1', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(COLORS))('in the %s scheme', (scheme, colors) => {
  test.each(TEXT_PAIRS)('$ink text on $ground reaches 4.5:1', ({ ink, ground }) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });

  const patientColors = PATIENT_COLORS.map((color) => color[scheme]);

  test.each(patientColors)('a patient’s initial on $fill reaches 4.5:1', ({ text, fill }) => {
    expect(contrast(text, fill)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(patientColors)('a patient’s $fill is not green, amber or red', ({ fill }) => {
    expect(hueDegrees(fill)).toBeGreaterThan(185);
    expect(hueDegrees(fill)).toBeLessThan(320);
  });

  test.each(eachPair(['outline'], ['page', 'card']))(
    'a field’s outline on $ground reaches 3:1',
    ({ ink, ground }) => {
      expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(3);
    },
  );
});
