import { COLORS } from '@smidgen/theme';
import { html } from './html';

const colors = COLORS.light;

// iOS prints no margins from `@page`, so the body has them. Its Letter page is the smallest that
// the summary must fit: about 765 by 990 px. Only `.whole` text wraps freely, and `trimToPage`
// makes room for it.
export const STYLESHEET = html`<style>
  @page {
    margin: 0;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 9px;
    padding: 30px 40px 0;
    font:
      11px/15px -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    color: ${colors.text};
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
  }
  h1,
  p,
  th,
  td {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  h1 {
    font-size: 22px;
    line-height: 28px;
  }
  h2 {
    font-size: 10px;
    letter-spacing: 0.6px;
    text-transform: uppercase;
    color: ${colors.action};
  }
  table {
    width: 100%;
    table-layout: fixed;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 2px 10px 2px 0;
    border-bottom: 1px solid ${colors.hairline};
    font-weight: normal;
    text-align: left;
    vertical-align: top;
  }
  .counts {
    table-layout: auto;
  }
  .heading {
    display: flex;
    justify-content: space-between;
    margin-bottom: 3px;
  }
  .plan {
    display: grid;
    grid-template-columns: minmax(0, 4fr) minmax(0, 5fr);
    align-items: center;
    gap: 14px;
    padding: 10px 14px;
    border: 1px solid ${colors.tintEdge};
    border-radius: 10px;
    background: ${colors.tint};
  }
  .figure {
    font-size: 17px;
    line-height: 23px;
    margin-right: 6px;
    font-weight: bold;
  }
  .first {
    width: 84px;
  }
  .second {
    width: 136px;
  }
  .reaction {
    width: 145px;
  }
  .reaction + td {
    width: 150px;
  }
  .reaction + td + td {
    width: 215px;
  }
  .medicine {
    width: 320px;
  }
  .whole {
    white-space: normal;
    overflow-wrap: anywhere;
  }
  .three-lines {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 3;
    white-space: normal;
  }
  .days {
    display: flex;
    align-items: center;
    gap: 3px;
    margin-top: 3px;
  }
  .dates {
    width: 97px;
    white-space: nowrap;
  }
  .day {
    flex: 1;
    height: 17px;
    border: 1px solid ${colors.hairline};
    border-radius: 4px;
    font-size: 9px;
    font-weight: bold;
    text-align: center;
  }
  .taken,
  .reduced,
  .partial,
  .kept_dosing {
    background: ${colors.goodFill};
  }
  .day.clinic {
    background: ${colors.clinicFill};
  }
  .deferred {
    background: ${colors.cautionFill};
  }
  .extra,
  .held {
    background: ${colors.warningFill};
  }
  .missed {
    background: ${colors.dangerFill};
  }
  .quiet {
    color: ${colors.quiet};
  }
  .good {
    color: ${colors.good};
  }
  .clinic {
    color: ${colors.clinic};
  }
  .caution {
    color: ${colors.caution};
  }
  .warning {
    color: ${colors.warning};
  }
  .danger {
    color: ${colors.danger};
  }
</style>`;
