import { lastOrderTime, type LinkedPatient } from '@smidgen/core';
import { nanoid } from 'nanoid';
import { useState } from 'react';
import { actOnPatient, type Orders } from '../../../api/patient-changes';
import { hasCode, mayHaveBeenSaved } from '../../../api/portal-error';

export interface PendingOrder<Order> {
  patient: LinkedPatient;
  save: (order: Order) => Promise<void>;
}

/**
 * When a reply is lost, the reloaded patient may already show the order. The form keeps the patient
 * that it was filled in for, so that Save sends the same order again and not one on top of it.
 */
export function useOrder<Path extends keyof Orders>(
  latest: LinkedPatient,
  path: Path,
): PendingOrder<Orders[Path]> {
  const [requestId] = useState(() => nanoid());
  const [patientAtSave, setPatientAtSave] = useState<LinkedPatient | null>(null);
  const patient = patientAtSave ?? latest;
  // A colleague's order that loads behind the open form is not seen until a refusal tells of it.
  const [patientAtOpen, setPatientAtOpen] = useState<LinkedPatient | null>(latest);

  async function save(order: Orders[Path]): Promise<void> {
    setPatientAtSave(patient);
    const lastOrderAt = lastOrderTime((patientAtOpen ?? patient).chart);
    try {
      await actOnPatient<keyof Orders>(patient.linkId, path, order, requestId, lastOrderAt);
    } catch (error) {
      if (!mayHaveBeenSaved(error)) setPatientAtSave(null);
      if (hasCode(error, 'newer_order')) setPatientAtOpen(null);
      throw error;
    }
  }

  return { patient, save };
}
