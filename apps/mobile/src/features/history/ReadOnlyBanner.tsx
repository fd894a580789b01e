import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useAccess } from '../../store';

export function ReadOnlyBanner(): ReactElement | null {
  const router = useRouter();
  const { locked } = useAccess();
  if (!locked) return null;

  return (
    <Banner
      icon="lock-closed-outline"
      title="History is read-only"
      message="Changes need a subscription. Exports still work."
      onPress={() => router.navigate('/subscription')}
    />
  );
}
