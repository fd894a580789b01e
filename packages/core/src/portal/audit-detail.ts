import { plannedAmounts } from '../amounts';
import { createExportFormats, describeEntry, describeStep } from '../history';
import { TIER_LEVELS, type ActionPlan, type ClinicPlan, type Entry, type Protocol } from '../model';
import { TIER_LABELS, medicationText, symptomsText } from '../reaction';
import { countOf } from '../time';
import type { RecordContent } from '../wire';
import type { IssuedLinkCode } from './link-codes';

// The audit list says what was set. It keeps no note, since a note can name the patient.

const formats = createExportFormats();

function protocolLines(protocol: Protocol): string[] {
  const steps = protocol.steps.map((step) => {
    const amounts = plannedAmounts(step);
    const measures = amounts.map(formats.measure).filter(Boolean);
    return [`Step of ${formats.foods(amounts)}`, ...measures, countOf(step.minDays, 'day')].join(
      ', ',
    );
  });
  const rules = protocol.rules.map((rule) =>
    rule.outcome === 'defer'
      ? `“${rule.question}” defers ${countOf(rule.deferHours, 'hour')}`
      : `“${rule.question}” reduces ${rule.reducePercent}%`,
  );
  const restarts = protocol.restartRules.map(
    ({ afterDays, percentOfDose, doseCount }) =>
      `After ${countOf(afterDays, 'day')} with no dose, ${percentOfDose}% for ${countOf(doseCount, 'dose')}`,
  );
  return [
    ...steps,
    ...rules,
    ...restarts,
    `A hold after ${countOf(protocol.holdAfterDays, 'day')} with no dose`,
    `Watch ${countOf(protocol.watchMinutes, 'minute')}, rest ${countOf(protocol.restMinutes, 'minute')}`,
  ];
}

function actionPlanLines({ tiers, twoSystemsAreSevere }: ActionPlan): string[] {
  const tierLines = TIER_LEVELS.flatMap((level) => [
    `${TIER_LABELS[level]} symptoms: ${symptomsText(tiers[level].symptoms)}`,
    ...tiers[level].actions.map(({ text }) => `${TIER_LABELS[level]} action “${text}”`),
  ]);
  return twoSystemsAreSevere ? [...tierLines, 'Two body systems are severe'] : tierLines;
}

function planLines({ protocol, actionPlan, medications }: ClinicPlan): string[] {
  return [
    ...protocolLines(protocol),
    ...(actionPlan ? actionPlanLines(actionPlan) : ['The standard action plan']),
    ...medications.map((medication) => medicationText(medication)),
  ];
}

function changedLines(before: string[], after: string[]): string[] {
  return [
    ...before.filter((line) => !after.includes(line)).map((line) => `Was: ${line}`),
    ...after.filter((line) => !before.includes(line)).map((line) => `Now: ${line}`),
  ];
}

function entryLine(entry: Entry): string {
  const { title, summary, details } = describeEntry(entry, formats);
  const text = [...new Set([title, ...summary, ...details])].join('. ');
  return entry.removedAt ? `Removed: ${text}` : text;
}

/** What a save for one patient set, from the plan before it and the records that it wrote. */
export function patientAuditDetail(before: ClinicPlan, written: RecordContent[]): string {
  const lines = written.flatMap(({ type, data }) => {
    if (type === 'clinicPlan') return changedLines(planLines(before), planLines(data));
    return type === 'entry' ? entryLine(data) : [];
  });
  return lines.join('\n');
}

export function templateAuditDetail(
  before: Protocol | ActionPlan,
  after: Protocol | ActionPlan,
): string {
  const linesOf = (content: Protocol | ActionPlan): string[] => [
    `Named “${content.name}”`,
    ...('steps' in content ? protocolLines(content) : actionPlanLines(content)),
  ];
  return changedLines(linesOf(before), linesOf(after)).join('\n');
}

export function linkCodeAuditDetail({ protocolName, step }: IssuedLinkCode): string {
  return `${protocolName}: ${describeStep(step, formats)}`;
}
