import { COLORS } from '@smidgen/theme';
import { html, type Html } from '../../history/visit-summary/html';
import type { TierForReading } from './plan-for-reading';

const colors = COLORS.light;

// iOS's Letter page is the smallest that the plan must fit: about 765 by 990 px. These are what
// it leaves for the tiers, once the longest heading and the footer have their room.
const TIERS_HEIGHT_PX = 740;
const SIGNS_WIDTH_PX = 265;
const STEPS_WIDTH_PX = 330;

const TEXT_SIZES_PX = [15, 14, 13, 12, 11, 10, 9, 8];
const SMALLEST_TEXT_PX = 7;
const LINE_HEIGHT = 1.3;
/** The average letter's width, as a share of the text's size. */
const LETTER_WIDTH = 0.5;

function estimatedHeightPx({ signs, steps }: TierForReading, sizePx: number): number {
  const linesOf = (texts: string[], widthPx: number): number =>
    texts.reduce(
      (sum, text) => sum + Math.ceil((text.length * sizePx * LETTER_WIDTH) / widthPx),
      0,
    );

  const signTexts = signs.map(({ label, text }) => `${label}: ${text}`);
  const stepTexts = steps.flatMap(({ title, medicine, detail }) => [title, medicine, detail]);
  const [headingLines, gapLines, paddingLines] = [2.5, 0.4, 1.2];
  const lines = Math.max(
    linesOf(signTexts, SIGNS_WIDTH_PX) + headingLines,
    linesOf(stepTexts, STEPS_WIDTH_PX) + gapLines * steps.length,
  );
  return (lines + paddingLines) * sizePx * LINE_HEIGHT;
}

/** No step may be cut short, so a longer plan gets smaller type, and a huge one a second page. */
function textSizePx(tiers: TierForReading[]): number {
  const fits = (sizePx: number): boolean =>
    tiers.reduce((sum, tier) => sum + estimatedHeightPx(tier, sizePx), 0) <= TIERS_HEIGHT_PX;
  return TEXT_SIZES_PX.find(fits) ?? SMALLEST_TEXT_PX;
}

// iOS prints no margins from `@page`, so the body has them.
export function stylesheetFor(tiers: TierForReading[]): Html {
  return html`<style>
    @page {
      margin: 0;
    }
    body,
    h1,
    h2,
    p,
    ol {
      margin: 0;
    }
    body {
      padding: 32px 40px 0;
      font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif;
      font-size: 12px;
      line-height: ${LINE_HEIGHT};
      color: ${colors.text};
      overflow-wrap: anywhere;
      -webkit-text-size-adjust: none;
      -webkit-print-color-adjust: exact;
    }
    header {
      display: flex;
      align-items: flex-start;
      gap: 20px;
    }
    h1 {
      font-size: 24px;
      line-height: 1.15;
    }
    .patient {
      flex: 1;
    }
    .patient .label {
      color: ${colors.action};
    }
    .phones {
      max-width: 32%;
      text-align: right;
    }
    .emergency {
      color: ${colors.emergency};
      font-size: 14px;
    }
    .emergency b {
      font-size: 28px;
    }
    .label {
      font-size: 0.8em;
      font-weight: bold;
      letter-spacing: 0.06em;
      text-transform: uppercase;
    }
    .quiet,
    footer {
      color: ${colors.quiet};
    }
    .detail {
      white-space: pre-line;
    }
    section {
      display: flex;
      margin-top: 10px;
      border: 1.5px solid var(--ink);
      border-radius: 12px;
      overflow: hidden;
      font-size: ${textSizePx(tiers)}px;
      break-inside: avoid;
    }
    .severe {
      --ink: ${colors.emergency};
      --fill: ${colors.dangerFill};
    }
    .moderate {
      --ink: ${colors.warning};
      --fill: ${colors.warningFill};
    }
    .mild {
      --ink: ${colors.caution};
      --fill: ${colors.cautionFill};
    }
    h2 {
      color: var(--ink);
      font-size: 1.5em;
    }
    .signs {
      flex: 0 0 ${SIGNS_WIDTH_PX}px;
      padding: 0.7em 14px;
      background: var(--fill);
    }
    .signs .label {
      margin-bottom: 0.3em;
    }
    ol {
      flex: 1;
      padding: 0.5em 14px;
      list-style: none;
      counter-reset: step;
    }
    li {
      position: relative;
      margin: 0.5em 0;
      padding-left: 2.1em;
      counter-increment: step;
    }
    li::before {
      content: counter(step);
      position: absolute;
      top: -0.1em;
      left: 0;
      width: 1.5em;
      border-radius: 50%;
      background: var(--ink);
      color: ${colors.onAction};
      font-weight: bold;
      line-height: 1.5;
      text-align: center;
    }
    .severe li:first-child b {
      font-size: 1.3em;
      line-height: 1;
      color: var(--ink);
    }
    .blank {
      margin-top: 24px;
      padding-bottom: 3px;
      border-bottom: 1px solid ${colors.outline};
    }
    footer {
      margin-top: 10px;
      font-size: 10px;
    }
  </style>`;
}
