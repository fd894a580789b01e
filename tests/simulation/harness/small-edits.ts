import {
  EPINEPHRINE_DEVICES,
  addMedication,
  canEdit,
  deviceMedication,
  editMedication,
  editNote,
  editPatient,
  refuse,
  removeMedication,
} from '@smidgen/core';
import type { Form } from './forms';

// Each changes one field, so that two phones' edits of a record have to be merged.

export const note: Form = (chart, context, random) => {
  const entry = chart.entries.findLast((it) => canEdit(it, context.now));
  if (!entry) return refuse('There is nothing to edit.');
  return editNote(chart, { entryId: entry.id, note: random.note() }, context);
};

export const medication: Form = (chart, context, random, shown) => {
  const own = random.pick(shown.ownMedications);
  const device = deviceMedication(random.pick(EPINEPHRINE_DEVICES));
  if (!own) return addMedication(chart, device, context);
  if (random.chance(0.2)) return removeMedication(chart, own.id, context);

  const change = random.pick([
    { name: `Injector ${random.serial()}` },
    { dose: device.dose, route: device.route },
    { expiresOn: `${random.integer(2028, 2040)}-01-31` },
  ]);
  return editMedication(chart, { ...own, ...change });
};

export const details: Form = (chart, _context, random, shown) => {
  const { name, birthDate, weightKg } = shown.patient;
  const change = random.pick([
    { name: `Child${random.serial()}` },
    { weightKg: weightKg + random.integer(1, 2) },
  ]);
  return editPatient(chart, { name, birthDate, weightKg, ...change });
};
