import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { Entry, Medication } from '../../model';
import { MEDICATION_ROUTE_LABELS, medicationDoseText } from '../../reaction';
import { countOf, formatMinutes, type Formats } from '../../time';
import { describeEntry } from '../describe-entry';
import { entryFlags } from '../entry-flags';
import { doseOfReaction, type LogItem } from '../log-items';
import { html, type Html } from './html';

// With every row's height fixed by the stylesheet, these limits keep the summary to one page.
const MOST_REACTIONS = 4;
const MOST_EXCEPTIONS = 6;
const MOST_MEDICATIONS = 5;

interface List<Item> {
  title: string;
  items: Item[];
  limit: number;
  row: (item: Item) => Html;
}

function listSection<Item>({ title, items, limit, row }: List<Item>): Html {
  const rows = items.slice(0, limit).map(row);
  return html`<section>
    <div class="heading">
      <h2>${title}</h2>
      <span class="quiet">${items.length > limit ? `${limit} of ${items.length} shown` : ''}</span>
    </div>
    ${
      rows.length > 0
        ? html`<table>
            ${rows}
          </table>`
        : html`<p class="quiet">None recorded.</p>`
    }
  </section>`;
}

export function reactionsSection(items: LogItem[], formats: Formats): Html {
  const oldestFirst = items.map(({ entry }) => entry).reverse();

  function onset(reaction: Entry): string {
    const dose = doseOfReaction(reaction, oldestFirst);
    if (!dose) return formats.timeAt(reaction.deviceTime, reaction.utcOffsetMinutes);
    const minutes = differenceInMinutes(reaction.deviceTime, dose.deviceTime);
    const hours = Math.floor(minutes / 60);
    const delay = hours < 3 ? formatMinutes(minutes) : countOf(hours, 'hour');
    return `${delay} after ${formats.amount(dose.takenMg)}`;
  }

  return listSection({
    title: 'Reactions and their treatment',
    items: byImportance(items.filter(({ entry }) => entry.kind === 'reaction')),
    limit: MOST_REACTIONS,
    row: (item) => {
      const { label, tone, details } = describeEntry(item.entry, formats);
      const [symptoms = '', ...treatment] = details;
      return html`<tr>
        <td class="first">
          ${formats.date(item.entry.day)}<br /><span class="quiet">${onset(item.entry)}</span>
        </td>
        <td class="second"><b class="${tone}">${label}</b><br />${warningsOf(item).join('. ')}</td>
        <td class="symptoms"><p class="three-lines">${symptoms}</p></td>
        <td><p class="three-lines">${treatment.join('. ') || 'No treatment recorded'}</p></td>
      </tr>`;
    },
  });
}

export function exceptionsSection(items: LogItem[], formats: Formats): Html {
  return listSection({
    title: 'Latest deferrals, missed days and changed doses',
    items: items.filter(isException),
    limit: MOST_EXCEPTIONS,
    row: (item) => {
      const { title, tone, summary } = describeEntry(item.entry, formats);
      return html`<tr>
        <td class="first">${formats.date(item.entry.day)}</td>
        <td class="second"><b class="${tone}">${title}</b></td>
        <td>${[...warningsOf(item), summary].filter(Boolean).join('. ')}</td>
      </tr>`;
    },
  });
}

export function medicationsSection(medications: Medication[], formats: Formats): Html {
  const isEpinephrine = ({ kind }: Medication): boolean => kind === 'epinephrine';
  return listSection({
    title: 'Medications',
    items: [
      ...medications.filter(isEpinephrine),
      ...medications.filter((it) => !isEpinephrine(it)),
    ],
    limit: MOST_MEDICATIONS,
    row: (medication) => {
      const { name, route, strength, expiresOn } = medication;
      const details = [
        MEDICATION_ROUTE_LABELS[route],
        strength && `Strength ${strength}`,
        expiresOn && `Use by ${formats.date(expiresOn)}`,
      ];
      return html`<tr>
        <td class="medicine">${name}</td>
        <td><b>${medicationDoseText(medication)}</b> · ${details.filter(Boolean).join(' · ')}</td>
      </tr>`;
    },
  });
}

/** The latest few, and then the serious ones, so that mild reactions never crowd those out. */
function byImportance(reactions: LogItem[]): LogItem[] {
  const latest = reactions.slice(0, MOST_REACTIONS - 1);
  const serious = reactions.filter(({ entry }) => entry.kind === 'reaction' && entry.holdCause);
  return [...new Set([...latest, ...serious, ...reactions])];
}

function warningsOf(item: LogItem): string[] {
  return entryFlags(item)
    .filter(({ tone }) => tone !== 'tint')
    .map(({ label }) => label);
}

function isException(item: LogItem): boolean {
  const { entry } = item;
  if (entry.kind === 'dose') return entry.status === 'reduced' || warningsOf(item).length > 0;
  return ['deferral', 'missed', 'extra_dose', 'pause'].includes(entry.kind);
}
