import {
  saveEntries,
  type Decision,
  type LowerDoseStage,
  type PatientChart,
  type RuleContext,
} from '../../model';
import { newEntryBase } from '../log';
import { clearHold } from '../blocks/clearances';
import { recordStepDown } from '../treatment/standard-steps';

interface AllergistClearance {
  /** The keys of the hold that was on screen. */
  holdKeys: string[];
  stages: LowerDoseStage[];
  toStepId: string | null;
  note: string;
}

function recordOrder(
  chart: PatientChart,
  { stages, toStepId }: AllergistClearance,
  context: RuleContext,
): Decision {
  if (toStepId !== null) return recordStepDown(chart, { toStepId, note: '' }, context);
  if (stages.length === 0) return saveEntries();
  return saveEntries({ ...newEntryBase(chart.patient.id, context), kind: 'lower_dose', stages });
}

/** Saves the clearance with any lower dose, so that the full dose is never advised in between. */
export function recordAllergistClearance(
  chart: PatientChart,
  input: AllergistClearance,
  context: RuleContext,
): Decision {
  const { holdKeys, note } = input;
  const clearance = clearHold(chart, { basis: 'allergist_cleared', holdKeys, note }, context);
  if (!clearance.ok) return clearance;

  const order = recordOrder(chart, input, context);
  return order.ok ? { ok: true, changes: [...order.changes, ...clearance.changes] } : order;
}
