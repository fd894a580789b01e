import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner, Button, Screen } from '../../components';
import { useSignedOutNotice } from '../../store';
import { Brand } from './Brand';
import { useIsKeyboardOpen } from './use-is-keyboard-open';
import { WelcomeForm } from './WelcomeForm';

export function WelcomeScreen(): ReactElement {
  const router = useRouter();
  const notice = useSignedOutNotice();
  const isKeyboardOpen = useIsKeyboardOpen();

  return (
    <Screen
      footer={
        // Just above the keyboard, it would be taken for the form's own button.
        !isKeyboardOpen && (
          <Button
            label="Help with a reaction"
            variant="dangerTint"
            icon="medkit"
            onPress={() => router.navigate('/reaction')}
          />
        )
      }
    >
      <Brand />
      {notice !== null && <Banner tone="caution" message={notice} />}
      <WelcomeForm />
    </Screen>
  );
}
