import { useLocalSearchParams, useRoute, useRouter, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Button, Failure, Screen, ToastProvider } from '../components';
import { patientHref } from '../hooks/patient-routes';
import { useServices } from '../services/context';
import { EmergencyCallButton } from './EmergencyCallButton';

const ADVICE =
  'Everything that you saved is safe. If this keeps happening, close Smidgen and open it again.';

// A crash in one of these breaks the patient's own guide. The standard guide reads no records.
const PATIENT_GUIDE_ROUTES = ['[patientId]', 'reaction'];

/** Stands in for a screen that failed to draw. The screens around it keep working. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useReportCrash(error);
  const router = useRouter();
  const { patientId } = useLocalSearchParams<{ patientId?: string }>();
  const guideCrashed = PATIENT_GUIDE_ROUTES.includes(useRoute().name);
  const guide = patientId && !guideCrashed ? patientHref(patientId, 'reaction') : '/reaction';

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
export function AppCrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useReportCrash(error);
  return (
    <ToastProvider>
      <Screen footer={<EmergencyCallButton />}>
        <Failure title="Smidgen ran into a problem" message={ADVICE} onRetry={retry} />
      </Screen>
    </ToastProvider>
  );
}

function useReportCrash(error: Error): void {
  const { errors } = useServices();
  useEffect(() => errors.report('render', error), [errors, error]);
}
