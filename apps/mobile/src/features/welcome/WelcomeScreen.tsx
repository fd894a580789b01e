import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, HillsHero, Screen, Text } from '../../components';
import { useIsTallPhone } from '../../hooks/use-is-tall-phone';
import { SignedOutNotice } from '../sync-status/SignedOutNotice';
import { useIsKeyboardOpen } from './use-is-keyboard-open';
import { WelcomeForm } from './WelcomeForm';

export function WelcomeScreen(): ReactElement {
  const router = useRouter();
  const isKeyboardOpen = useIsKeyboardOpen();

  return (
    <Screen
      header={<Brand />}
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
      <SignedOutNotice>
        <WelcomeForm />
      </SignedOutNotice>
    </Screen>
  );
}

/** A short phone gets the name alone, so that the form’s button stays in view. */
function Brand(): ReactElement {
  const isTall = useIsTallPhone();
  return (
    <HillsHero edgeToEdge low={!isTall}>
      <Text role="heading" variant="display" maxFontSizeMultiplier={1.2}>
        Smidgen
      </Text>
      {isTall && <Text>Food allergy treatment, one small dose at a time</Text>}
    </HillsHero>
  );
}
