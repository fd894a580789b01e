import { periodName } from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner, type IconName } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useAccess } from '../../store';
import { LOCK_REASONS } from './subscription-words';

interface Notice {
  icon: IconName;
  title: string;
  message: string;
}

/** Says that logging is locked or soon will be. A new account gets the trial's offer instead. */
export function AccessBanner(): ReactElement | null {
  const router = useRouter();
  const notice = useNotice();
  if (!notice) return null;
  return <Banner tone="caution" {...notice} onPress={() => router.navigate('/subscription')} />;
}

export function useHasAccessBanner(): boolean {
  return useNotice() !== null;
}

function useNotice(): Notice | null {
  const { state, lock, warning } = useAccess();
  const formats = useFormats();
  const now = useNow();

  if (lock && lock !== 'none') {
    const message = `${LOCK_REASONS[lock]} Reminders have stopped.`;
    return { icon: 'lock-closed', title: 'Logging is locked', message };
  }
  if (!warning) return null;

  const end = formats.when(warning.endsAt, now);
  if (warning.kind === 'unconfirmed') {
    return {
      icon: 'cloud-offline',
      title: 'Connect to confirm your subscription',
      message: `Go online by ${end} to keep logging and reminders on.`,
    };
  }
  if (new Date(warning.endsAt) <= now) {
    const message = 'Arrange payment to keep logging and reminders on.';
    return { icon: 'time', title: `Your ${periodName(state)} has ended`, message };
  }
  const message = `Arrange payment by ${end} to keep logging and reminders on.`;
  return { icon: 'time', title: `Your ${periodName(state)} ends soon`, message };
}
