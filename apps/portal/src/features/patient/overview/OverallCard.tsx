import { weightText, type LinkedPatient } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Card } from '../../../components/cards/Card';
import { FactList } from '../../../components/cards/FactList';
import { formats } from '../../../formats';

/** A phone that lacks the plan has a notice of its own. */
function planReceipt({ phones, phoneHasCurrentPlan }: LinkedPatient): string | undefined {
  if (!phoneHasCurrentPlan) return undefined;
  return `${phones.length === 1 ? 'The' : 'Every'} phone has the current plan.`;
}

export function OverallCard({ patient }: { patient: LinkedPatient }): ReactElement {
  const { dosedDays, totalDays } = patient.adherence;
  const { weightKg, lastSyncAt } = patient;
  return (
    <Card title="Overall" hint={planReceipt(patient)}>
      <FactList
        facts={[
          {
            label: 'Days dosed',
            value: dosedDays > 0 ? `${dosedDays} of ${totalDays}` : 'None yet',
          },
          {
            label: 'Weight',
            value: weightKg === null ? 'Not given' : weightText(weightKg, formats.decimalMark),
          },
          { label: 'Last sync', value: lastSyncAt ? formats.ago(lastSyncAt, new Date()) : 'None' },
        ]}
      />
    </Card>
  );
}
