import { currentPlan, type Chart } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner, Button } from '../../components';
import { useCall } from '../../hooks/use-call';

export function ClinicNotice({ chart }: { chart: Chart }): ReactElement {
  const call = useCall();
  const clinic = currentPlan(chart)?.clinic;
  if (!clinic) {
    return <Banner message="Nobody watches this log. If you need your allergist, call them." />;
  }

  return (
    <Banner message={`${clinic.name} doesn’t watch this log live. If you need them, call.`}>
      {clinic.phone !== '' && (
        <Button
          label={`Call ${clinic.name}`}
          variant="card"
          size="guide"
          icon="call-outline"
          onPress={() => call(clinic.phone)}
        />
      )}
    </Banner>
  );
}
