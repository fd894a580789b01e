import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Banner, Button, Column, ErrorNotice, useToast } from '../../components';
import { useAccess, useActions, useSubscription } from '../../store';

/** A new account can add a patient once its free month has started. */
export function useNeedsFreeMonth(): boolean {
  const { lock } = useAccess();
  return useSubscription()?.trialAvailable === true && lock === 'none';
}

export function FreeMonthOffer(): ReactElement {
  const router = useRouter();
  const toast = useToast();
  const { startTrial } = useActions();
  const [error, setError] = useState<string | null>(null);

  async function start(): Promise<void> {
    setError(null);
    const outcome = await startTrial('monthly');
    if (!outcome.ok) return setError(outcome.message);
    toast('Your free month has started');
    router.navigate('/add-patient');
  }

  return (
    <Banner
      icon="gift-outline"
      title="Your first month is free"
      message="One subscription covers the whole family. No card is needed to start."
    >
      <ErrorNotice message={error} />
      <Column gap="xs">
        <Button label="Start free month" onPress={start} />
        <Button
          label="See plans and prices"
          variant="text"
          size="small"
          onPress={() => router.navigate('/subscription')}
        />
      </Column>
    </Banner>
  );
}
