import { STANDARD_ACTION_PLAN, type Medication } from '@smidgen/core';
import type { ReactElement } from 'react';
import { savePlanPart } from '../../api/patients';
import { useToast } from '../../components/feedback/Toast';
import { MedicationsCard } from '../medications/MedicationsCard';
import { usePatient } from './use-patient';

export function MedicationsTab(): ReactElement {
  const { linkId, plan } = usePatient();
  const toast = useToast();

  async function save(medications: Medication[]): Promise<void> {
    await savePlanPart(linkId, 'medications', { medications, version: plan.version });
    toast('Saved');
  }

  return (
    <MedicationsCard
      medications={plan.medications}
      actionPlan={plan.actionPlan ?? STANDARD_ACTION_PLAN}
      onChange={save}
    />
  );
}
