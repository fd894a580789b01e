import { COLORS } from '@smidgen/theme';
import { html, type Html } from '../../history/visit-summary/html';
import { LINE_HEIGHT, STEP_GAP, STEP_INDENT } from './page-layout';

const colors = COLORS.light;

// iOS prints no margins from `@page`, so the body has them.
export function stylesheetFor(textSizePx: number): Html {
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
      padding: 28px 40px 0;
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
      align-items: center;
      justify-content: space-between;
      gap: 20px;
      margin-bottom: 2px;
    }
    h1 {
      font-size: 22px;
      line-height: 1.15;
    }
    header .label {
      color: ${colors.action};
    }
    .emergency {
      white-space: nowrap;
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
      margin-top: 8px;
      border: 1.5px solid var(--ink);
      border-radius: 12px;
      overflow: hidden;
      font-size: ${textSizePx}px;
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
      font-size: 1.4em;
    }
    h2 .label {
      margin-left: 0.6em;
      color: ${colors.text};
      font-size: 0.6em;
    }
    .signs {
      padding: 0.4em 14px 0.5em;
      background: var(--fill);
    }
    .columns {
      display: grid;
      grid-template-columns: 1fr 1fr;
      gap: 16px;
    }
    .steps {
      padding: 0.6em 14px 0.1em;
      counter-reset: step;
    }
    ol {
      padding: 0;
      list-style: none;
    }
    li {
      position: relative;
      margin-bottom: ${STEP_GAP}em;
      padding-left: ${STEP_INDENT}em;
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
    .severe ol:first-child li:first-child b {
      font-size: 1.3em;
      line-height: 1;
      color: var(--ink);
    }
    .blank {
      margin-top: 16px;
      padding-bottom: 3px;
      border-bottom: 1px solid ${colors.outline};
    }
    footer {
      margin-top: 6px;
      font-size: 10px;
    }
  </style>`;
}
