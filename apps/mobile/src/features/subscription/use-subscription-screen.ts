import type { BillingPlan } from '@smidgen/core';
import { useEffect, useState } from 'react';
import { useGoBack, useToast } from '../../components';
import { useServices } from '../../services/context';
import { useActions } from '../../store';

interface SubscriptionScreenState {
  error: string | null;
  refresh: () => Promise<void>;
  startTrial: (plan: BillingPlan) => Promise<void>;
  restore: () => Promise<void>;
}

export function useSubscriptionScreen(): SubscriptionScreenState {
  const actions = useActions();
  const { haptics } = useServices();
  const toast = useToast();
  const goBack = useGoBack();
  const [error, setError] = useState<string | null>(null);

  useEffect(() => {
    void actions.refreshSubscription();
  }, [actions]);

  return {
    error,

    async refresh() {
      const outcome = await actions.refreshSubscription();
      setError(outcome.ok ? null : outcome.message);
    },

    async startTrial(plan) {
      const outcome = await actions.startTrial(plan);
      if (!outcome.ok) return setError(outcome.message);
      haptics.success();
      toast('Your free month has started');
      goBack();
    },

    async restore() {
      const outcome = await actions.restoreSubscription();
      if (!outcome.ok) return setError(outcome.message);
      setError(null);
      toast('Your subscription is active');
    },
  };
}
