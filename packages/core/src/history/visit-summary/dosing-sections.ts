import { activeTreatment, countDays, type DayStatus } from '../../dosing';
import type { Day, WholeLogChart } from '../../model';
import { dayOf, daysFromTo, shiftDay, type Formats } from '../../time';
import { html, type Html } from './html';

type StatusOn = (day: Day) => DayStatus;
type IsUnknownOn = (day: Day) => boolean;

const DAYS_IN_ROW = 28;
const ROWS_BACK = [2, 1, 0];

/** Each has a sign of its own, so that the page also reads in black and white. */
const DAY_SIGNS: Record<DayStatus | 'unknown', { sign: string; label: string } | null> = {
  taken: { sign: '✓', label: 'Taken' },
  reduced: { sign: 'R', label: 'Reduced' },
  partial: { sign: 'P', label: 'Partly given' },
  clinic: { sign: 'C', label: 'At the clinic' },
  extra: { sign: 'E', label: 'Extra dose' },
  deferred: { sign: 'D', label: 'Deferred' },
  missed: { sign: 'M', label: 'Missed' },
  held: { sign: 'H', label: 'On hold' },
  kept_dosing: { sign: 'K', label: 'Kept dosing' },
  unknown: { sign: '?', label: 'Unknown' },
  due: null,
  none: null,
};

export function countsSection(
  chart: WholeLogChart,
  statusOn: StatusOn,
  isUnknownOn: IsUnknownOn,
  reactionDays: Day[],
  now: Date,
): Html {
  const treatment = activeTreatment(chart);

  function row(label: string, from?: Day): Html {
    const counts = countDays(chart, now, { from, except: isUnknownOn }, statusOn);
    const reactionCount = reactionDays.filter((day) => !from || day >= from).length;
    return html`<tr>
      <th scope="row">${label}</th>
      <td><b>${counts.dosed}</b> of ${counts.days}</td>
      <td>${counts.reduced}</td>
      <td>${counts.partial}</td>
      <td>${counts.keptDosing}</td>
      <td>${counts.deferred}</td>
      <td>${counts.missed}</td>
      <td>${counts.held}</td>
      <td>${reactionCount}</td>
    </tr>`;
  }

  const columns = [
    'Days dosed',
    'Reduced',
    'Partly given',
    'Dosed, not logged',
    'Deferred',
    'Missed',
    'On hold',
    'Reactions',
  ];
  return html`<table class="counts">
    <tr class="quiet">
      <th><h2>Dosing</h2></th>
      ${columns.map((column) => html`<th scope="col">${column}</th>`)}
    </tr>
    ${treatment ? row('On this step', treatment.stepSince) : []}
    ${row('Last 30 days', shiftDay(dayOf(now), -29))} ${row('Whole log')}
  </table>`;
}

export function calendarSection(
  statusOn: StatusOn,
  isUnknownOn: IsUnknownOn,
  now: Date,
  formats: Formats,
): Html {
  const today = dayOf(now);
  const shownStatus = (day: Day): DayStatus | 'unknown' =>
    isUnknownOn(day) ? 'unknown' : statusOn(day);

  function tile(day: Day): Html {
    const status = shownStatus(day);
    return html`<span class="day ${status}">${DAY_SIGNS[status]?.sign ?? ''}</span>`;
  }

  const rows = ROWS_BACK.map((rowsBack) => {
    const last = shiftDay(today, -rowsBack * DAYS_IN_ROW);
    const first = shiftDay(last, 1 - DAYS_IN_ROW);
    return html`<div class="days">
      <span class="dates quiet">${formats.shortDate(first)} – ${formats.shortDate(last)}</span>
      ${daysFromTo(first, last).map(tile)}
    </div>`;
  });
  const days = daysFromTo(shiftDay(today, 1 - ROWS_BACK.length * DAYS_IN_ROW), today);
  const usedSigns = new Set(days.map((day) => DAY_SIGNS[shownStatus(day)]));
  const legend = [...usedSigns].flatMap((it) => (it ? `${it.sign} ${it.label}` : []));

  return html`<section>
    <div class="heading">
      <h2>Last 12 weeks</h2>
      <span class="quiet">${legend.join(' · ')}</span>
    </div>
    ${rows}
  </section>`;
}
