import type { Day } from '../model';

/** As "smidgen-log-maya-ellis-2027-01-07". Plain ASCII, so it is safe in a path and in a header. */
export function exportFileName(
  patientName: string,
  content: 'log' | 'summary' | 'action-plan',
  day: Day,
): string {
  const withoutAccents = patientName.normalize('NFD').replace(/[\u0300-\u036F]/g, '');
  const words = withoutAccents.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return ['smidgen', content, ...words, day].join('-');
}
