import { useLocalSearchParams, useRoute, useRouter, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Failure, Screen, ToastProvider } from '../components';
import { EmergencyCallButton } from './EmergencyCallButton';

const ADVICE =
  'Everything that you saved is safe. If this keeps happening, close Smidgen and open it again.';

// Where one of these crashed, the guide with no patient stands in: it reads none of their records.
const ROUTES_OF_OWN_GUIDE = ['[patientId]', 'reaction'];

/** Stands in for a screen that failed to draw. The screens around it keep working. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const router = useRouter();
  const { patientId } = useLocalSearchParams<{ patientId?: string }>();
  const guideCrashed = ROUTES_OF_OWN_GUIDE.includes(useRoute().name);
  const guide = patientId && !guideCrashed ? `/patients/${patientId}/reaction` : '/reaction';

  return (
    <Screen
      title="Smidgen"
      leading={router.canGoBack() ? 'back' : 'none'}
      footer={
        <>
          <Button
            label="Help with a reaction"
            variant="dangerTint"
            size="guide"
            icon="medkit"
            onPress={() => router.navigate(guide)}
          />
          {guideCrashed && <EmergencyCallButton />}
        </>
      }
    >
      <Failure title="This screen ran into a problem" message={ADVICE} onRetry={retry} />
    </Screen>
  );
}

/** The last resort, for a crash in the root layout, where no other screen can be opened. */
export function AppCrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ToastProvider>
      <Screen footer={<EmergencyCallButton />}>
        <Failure title="Smidgen ran into a problem" message={ADVICE} onRetry={retry} />
      </Screen>
    </ToastProvider>
  );
}
