import type { DoseOutcome, SkipReason, VisitOutcome } from '../../model';

export const DOSE_OUTCOME_LABELS: Record<DoseOutcome, string> = {
  fine: 'Fine',
  ate_quarter: 'Ate about a quarter',
  ate_half: 'Ate about half',
  ate_most: 'Ate most of it',
  ate_unknown_part: 'Ate only part',
  spat_out: 'Spat it out',
};

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  too_late: 'Too late',
  travel: 'Travel',
  refused: 'Refused',
  ran_out: 'Ran out',
  other: 'Another reason',
};

export const VISIT_OUTCOME_LABELS: Record<VisitOutcome, string> = {
  tolerated: 'Tolerated',
  reacted: 'Reacted to the dose',
  not_dosed: 'No dose given',
};
