import { activeTreatment } from '../dosing';
import type { PatientChart } from '../model';

interface AllergistContact {
  /** Fit to follow "Call". */
  name: string;
  phone: string;
}

/** Whom to call: the linked clinic, or else the allergist whose number the family entered. */
export function allergistContact(chart: PatientChart): AllergistContact | null {
  const contact = activeTreatment(chart)?.clinic ?? chart.patient.allergist;
  if (!contact?.phone) return null;
  return { name: contact.name || 'your allergist', phone: contact.phone };
}
