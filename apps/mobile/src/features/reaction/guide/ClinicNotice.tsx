import { activeTreatment, type PatientChart } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner } from '../../../components';
import { CallAllergistButton } from '../../allergist/CallAllergistButton';

export function ClinicNotice({ chart }: { chart: PatientChart }): ReactElement {
  const clinic = activeTreatment(chart)?.clinic;
  const message = clinic
    ? `${clinic.name} doesn’t watch this log live. If you need them, call.`
    : 'Nobody watches this log. If you need your allergist, call them.';

  return (
    <Banner tone={clinic ? 'clinic' : 'tint'} message={message}>
      <CallAllergistButton variant="card" size="guide" />
    </Banner>
  );
}
