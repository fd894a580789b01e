import { instantOf } from '@smidgen/core';
import { useServices } from '../services/context';
import { useAccount, useActions, usePreferences } from '../store';

interface DisclaimerConsent {
  accepted: boolean;
  setAccepted: (accepted: boolean) => void;
}

export function useDisclaimer(): DisclaimerConsent {
  const { clock } = useServices();
  const { setPreferences } = useActions();
  const onThisPhone = usePreferences().disclaimerAcceptedAt;
  const onTheAccount = useAccount()?.disclaimerAcceptedAt;

  function setAccepted(accepted: boolean): void {
    // If it can't be stored it still holds for now, and the next start asks again.
    void setPreferences({ disclaimerAcceptedAt: accepted ? instantOf(clock.now()) : null });
  }

  return { accepted: Boolean(onThisPhone ?? onTheAccount), setAccepted };
}
