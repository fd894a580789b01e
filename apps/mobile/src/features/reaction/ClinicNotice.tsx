import { currentPlan, type Chart } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { CallClinicButton } from '../dose/CallClinicButton';

export function ClinicNotice({ chart }: { chart: Chart }): ReactElement {
  const clinic = currentPlan(chart)?.clinic;
  if (!clinic) {
    return <Banner message="Nobody watches this log. If you need your allergist, call them." />;
  }

  return (
    <Banner message={`${clinic.name} doesn’t watch this log live. If you need them, call.`}>
      <CallClinicButton variant="card" size="guide" />
    </Banner>
  );
}
