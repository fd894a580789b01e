import { reducedAmount, reducedDoseMg } from '../../amounts';
import {
  RECENT_DOSES,
  type Day,
  type Dose,
  type Entry,
  type EntryOf,
  type LowerDoseProgress,
  type LowerDoseStage,
  type StepFood,
} from '../../model';
import { isWellAfter } from '../clock-ahead';

export type LowerDoseCause =
  | { kind: 'order'; order: EntryOf<'lower_dose'> }
  /** `foods` names those that were left out while others were given. */
  | { kind: 'restart'; daysWithoutDose: number; foods: string[] };

/** The lower doses that one order, or one restart rule, still calls for. */
export interface Course {
  cause: LowerDoseCause;
  /** The share of the step's dose for each dose to come, the next one first. */
  percentsLeft: number[];
  /** The days on which one of its doses was given. */
  countedDays: Day[];
  /** All doses since it began, counted or not. */
  dosesSince: number;
}

/** The temporary lower dose that applies to the next dose. */
export interface LowerDose extends LowerDoseProgress {
  cause: LowerDoseCause;
  /** The next share that differs from this one. It is 100 where the full dose follows. */
  thenPercent: number;
}

export function newCourse(cause: LowerDoseCause, stages: LowerDoseStage[]): Course {
  const percentsLeft = stages.flatMap(({ percentOfDose, doseCount }) =>
    Array.from({ length: doseCount }, () => percentOfDose),
  );
  return { cause, percentsLeft, countedDays: [], dosesSince: 0 };
}

/** Whether that much of a food keeps to that share, be it measured or typed in mg. */
export function isWithinShare(mg: number, food: StepFood, percentOfDose: number): boolean {
  if (percentOfDose === 100) return mg <= food.plannedMg;
  if (mg >= food.plannedMg) return false;
  const cut = 100 - percentOfDose;
  return mg <= reducedDoseMg(food.plannedMg, cut) || mg <= reducedAmount(food, cut).mg;
}

/** A chart holds only the last `RECENT_DOSES` doses for certain, so no course outlasts them. */
function isRunning(course: Course): boolean {
  return course.percentsLeft.length > 0 && course.dosesSince < RECENT_DOSES;
}

/** A clock that is a little fast can date a dose after an order that really came later. */
function mayPrecedeOrder({ cause }: Course, dose: Dose): boolean {
  if (cause.kind !== 'order' || dose.author === 'clinic' || dose.lowerDose) return false;
  return !isWellAfter(dose.deviceTime, cause.order.deviceTime);
}

/** A full dose does not count, nor does one with a food left out, nor a day's second dose. */
function countsToward(course: Course, dose: Dose): boolean {
  const [percentOfDose = 100] = course.percentsLeft;
  const isLower = dose.foods.every(
    (food) => food.takenMg > 0 && isWithinShare(food.takenMg, food, percentOfDose),
  );
  return isLower && !course.countedDays.includes(dose.day) && !mayPrecedeOrder(course, dose);
}

/** A dose that was not all eaten does not show that it is tolerated, so it is not counted. */
export function coursesAfterDose(
  courses: Course[],
  dose: Dose,
  unfinishedIds: Set<string>,
): Course[] {
  function advance(course: Course): Course {
    const dosesSince = course.dosesSince + 1;
    if (unfinishedIds.has(dose.id) || !countsToward(course, dose)) return { ...course, dosesSince };
    const countedDays = [...course.countedDays, dose.day];
    return { ...course, dosesSince, countedDays, percentsLeft: course.percentsLeft.slice(1) };
  }
  return courses.map(advance).filter(isRunning);
}

/**
 * The orders that still run after one more entry. An order outlasts a change of step, and ends
 * with its clinic's plan. One that the family recorded never replaces another, which they may
 * not have seen.
 */
export function ordersAfter(orders: Course[], entry: Entry, unfinishedIds: Set<string>): Course[] {
  switch (entry.kind) {
    case 'dose':
      return coursesAfterDose(orders, entry, unfinishedIds);
    case 'lower_dose': {
      const kept = entry.author === 'clinic' ? [] : orders;
      return [...kept, newCourse({ kind: 'order', order: entry }, entry.stages)].filter(isRunning);
    }
    case 'link':
    case 'unlink':
      return [];
    default:
      return orders;
  }
}

/** Where several courses run at once, each dose takes the lowest share. Cuts never multiply. */
export function lowestOf(courses: Course[]): LowerDose | null {
  const percentAt = (index: number): number =>
    Math.min(100, ...courses.map(({ percentsLeft }) => percentsLeft[index] ?? 100));
  const percentOfDose = percentAt(0);
  const deciding = courses.find(({ percentsLeft }) => percentsLeft[0] === percentOfDose);
  if (!deciding) return null;

  const dosesLeft = Math.max(...courses.map(({ percentsLeft }) => percentsLeft.length));
  const percentsLeft = Array.from({ length: dosesLeft }, (_, index) => percentAt(index));
  const dosesGiven = deciding.countedDays.length;
  return {
    cause: deciding.cause,
    percentOfDose,
    doseNumber: dosesGiven + 1,
    doseCount: dosesGiven + dosesLeft,
    thenPercent: percentsLeft.find((percent) => percent !== percentOfDose) ?? 100,
  };
}
