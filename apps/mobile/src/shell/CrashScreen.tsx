import { useLocalSearchParams, useRoute, useRouter, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Failure, Screen } from '../components';

/** Stands in for a screen that failed to draw. The screens around it keep working. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const router = useRouter();
  const { patientId } = useLocalSearchParams<{ patientId?: string }>();
  // The guide with no patient reads none of their records, so it can stand in for their own.
  const guideCrashed = useRoute().name === 'reaction';
  const guide = patientId && !guideCrashed ? `/patients/${patientId}/reaction` : '/reaction';

  return (
    <Screen
      title="Smidgen"
      leading={router.canGoBack() ? 'back' : 'none'}
      footer={
        <Button
          label="Help with a reaction"
          variant="dangerTint"
          size="guide"
          icon="medkit"
          onPress={() => router.navigate(guide)}
        />
      }
    >
      <Failure
        title="This screen ran into a problem"
        message="Everything that you saved is safe. Try again, and if it keeps happening, close Smidgen and open it again."
        onRetry={retry}
      />
    </Screen>
  );
}
