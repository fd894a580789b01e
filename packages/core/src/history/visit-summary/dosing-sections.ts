import type { DayStatus, Plan } from '../../dosing';
import type { Day } from '../../model';
import { daysFromTo, shiftDay, type Formats } from '../../time';
import { countDays, type CountedLog } from './day-counts';
import { html, type Html } from './html';

const DAYS_IN_ROW = 28;

/** Each has a sign of its own, so that the page also reads in black and white. */
const DAY_SIGNS: Partial<Record<DayStatus, { sign: string; label: string }>> = {
  taken: { sign: '✓', label: 'Taken' },
  reduced: { sign: 'R', label: 'Reduced' },
  deferred: { sign: 'D', label: 'Deferred' },
  missed: { sign: 'M', label: 'Missed' },
  held: { sign: 'H', label: 'On hold' },
};

export function countsSection(log: CountedLog, firstDay: Day, plan: Plan | null): Html {
  function row(label: string, from: Day): Html {
    const counts = countDays(from, log);
    return html`<tr>
      <th scope="row">${label}</th>
      <td><b>${counts.dosed}</b> of ${counts.days}</td>
      <td>${counts.reduced}</td>
      <td>${counts.deferred}</td>
      <td>${counts.missed}</td>
      <td>${counts.held}</td>
      <td>${counts.reactions}</td>
    </tr>`;
  }

  const columns = ['Days dosed', 'Reduced', 'Deferred', 'Missed', 'On hold', 'Reactions'];
  return html`<table>
    <tr class="quiet">
      <th><h2>Dosing</h2></th>
      ${columns.map((column) => html`<th scope="col">${column}</th>`)}
    </tr>
    ${plan ? row('On this step', plan.stepSince) : []}
    ${row('Last 30 days', shiftDay(log.today, -29))} ${row('Whole log', firstDay)}
  </table>`;
}

export function calendarSection({ today, statusOn }: CountedLog, formats: Formats): Html {
  function tile(day: Day): Html {
    const status = statusOn(day);
    return html`<span class="day ${status}">${DAY_SIGNS[status]?.sign ?? ''}</span>`;
  }

  const rows = [2, 1, 0].map((rowsBack) => {
    const last = shiftDay(today, -rowsBack * DAYS_IN_ROW);
    const first = shiftDay(last, 1 - DAYS_IN_ROW);
    return html`<div class="days">
      <span class="dates quiet">${formats.shortDate(first)} – ${formats.shortDate(last)}</span>
      ${daysFromTo(first, last).map(tile)}
    </div>`;
  });
  const legend = Object.values(DAY_SIGNS).map(({ sign, label }) => `${sign} ${label}`);

  return html`<section>
    <div class="heading">
      <h2>Last 12 weeks</h2>
      <span class="quiet">${legend.join(' · ')}</span>
    </div>
    ${rows}
  </section>`;
}
