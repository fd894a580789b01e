import { html, type Html } from './html';

// Heights in px, which follow from the stylesheet.
const LINE_HEIGHT = 15;
const ROW_SPACING = 5;
const HEIGHT_FOR_ROWS = 470;

export interface Row {
  markup: Html;
  /** The lines of text in its tallest cell. */
  lineCount: number;
}

export interface List {
  title: string;
  rows: Row[];
  /** How many there are, shown or not. */
  itemCount: number;
}

function heightOf(lists: List[]): number {
  // An empty list takes one line to say so.
  return lists
    .flatMap(({ rows }) => (rows.length > 0 ? rows.map(({ lineCount }) => lineCount) : [1]))
    .reduce((height, lineCount) => height + lineCount * LINE_HEIGHT + ROW_SPACING, 0);
}

/** Takes rows off the end of each list in turn until all fit the page. Each keeps its first row. */
export function trimToPage(lists: List[]): void {
  for (const { rows } of lists) {
    while (rows.length > 1 && heightOf(lists) > HEIGHT_FOR_ROWS) rows.pop();
  }
}

export function listSection({ title, rows, itemCount }: List): Html {
  const shown = rows.length < itemCount ? `${rows.length} of ${itemCount} shown` : '';
  return html`<section>
    <div class="heading">
      <h2>${title}</h2>
      <span class="quiet">${shown}</span>
    </div>
    ${
      rows.length > 0
        ? html`<table>
            ${rows.map(({ markup }) => markup)}
          </table>`
        : html`<p class="quiet">None recorded.</p>`
    }
  </section>`;
}
