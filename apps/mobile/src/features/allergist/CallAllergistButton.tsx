import { activeTreatment, allergistContact } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Button } from '../../components';
import { useOpenScreen } from '../../hooks/patient-routes';
import { useCall } from '../../hooks/use-call';
import { useChart } from '../../store';

interface CallAllergistButtonProps {
  variant?: 'card' | 'tint';
  size?: 'small' | 'guide';
}

/** Calls the linked clinic, or the allergist whom the family entered. With no number, it asks for one. */
export function CallAllergistButton(look: CallAllergistButtonProps): ReactElement | null {
  const chart = useChart();
  const call = useCall();
  const open = useOpenScreen();
  const contact = allergistContact(chart);
  if (contact) {
    return (
      <Button
        label={`Call ${contact.name}`}
        icon="call"
        {...look}
        onPress={() => call(contact.phone)}
      />
    );
  }

  const canEnterNumber = !activeTreatment(chart)?.clinic && chart.unlockedSince !== null;
  // A reaction is no time for a form.
  if (!canEnterNumber || look.size === 'guide') return null;
  return (
    <Button
      label="Add the allergist’s number"
      icon="call-outline"
      variant="card"
      {...look}
      onPress={() => open('allergist')}
    />
  );
}
