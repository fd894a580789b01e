import type { TierForReading } from './plan-for-reading';

// iOS's Letter page is the smallest that the plan must fit: about 765 by 990 px. These are what
// it leaves for the tiers, once the longest heading and the footer have their room.
const TIERS_HEIGHT_PX = 720;
const COLUMN_WIDTH_PX = 318;

const TEXT_SIZES_PX = [15, 14, 13, 12, 11.5, 11, 10.5];
/** About 8 points on paper. */
const SMALLEST_TEXT_PX = 10;

// These are in em, as in the stylesheet.
export const LINE_HEIGHT = 1.25;
export const STEP_GAP = 0.4;
export const STEP_INDENT = 2;
const AVERAGE_LETTER_WIDTH = 0.49;
const TIER_HEADING_AND_PADDING = 3.6;

/** Split here, since iOS does not print CSS columns. */
export function inTwoColumns<Item>(items: Item[]): Item[][] {
  const half = Math.ceil(items.length / 2);
  return [items.slice(0, half), items.slice(half)];
}

/** No step may be cut short, so a longer plan gets smaller type, and a huge one a second page. */
export function textSizePx(tiers: TierForReading[]): number {
  const fits = (sizePx: number): boolean =>
    sum(tiers.map((tier) => estimatedHeightPx(tier, sizePx))) <= TIERS_HEIGHT_PX;
  return TEXT_SIZES_PX.find(fits) ?? SMALLEST_TEXT_PX;
}

function estimatedHeightPx({ signs, steps }: TierForReading, sizePx: number): number {
  const columnEm = COLUMN_WIDTH_PX / sizePx;
  const signHeights = signs.map(({ label, text }) => heightEm([`${label}: ${text}`], columnEm));
  const stepHeights = steps.map(
    ({ title, medicine, detail }) =>
      heightEm([title, medicine, ...detail.split('\n')], columnEm - STEP_INDENT) + STEP_GAP,
  );
  return (
    (TIER_HEADING_AND_PADDING + tallerColumn(signHeights) + tallerColumn(stepHeights)) * sizePx
  );
}

function heightEm(paragraphs: string[], widthEm: number): number {
  const lines = paragraphs.map(({ length }) =>
    Math.ceil((length * AVERAGE_LETTER_WIDTH) / widthEm),
  );
  return sum(lines) * LINE_HEIGHT;
}

function tallerColumn(heights: number[]): number {
  return Math.max(...inTwoColumns(heights).map(sum));
}

function sum(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}
