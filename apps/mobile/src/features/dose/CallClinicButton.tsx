import { currentPlan } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Button } from '../../components';
import { useCall } from '../../hooks/use-call';
import { useChart } from '../../store';

interface CallClinicButtonProps {
  variant?: 'card';
  size?: 'guide';
}

/** Draws nothing in standard mode, where the app knows no allergist. */
export function CallClinicButton(look: CallClinicButtonProps): ReactElement | null {
  const clinic = currentPlan(useChart())?.clinic;
  const call = useCall();
  if (!clinic) return null;
  return (
    <Button
      label={`Call ${clinic.name}`}
      icon="call"
      {...look}
      onPress={() => call(clinic.phone)}
    />
  );
}
