import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner, Button, Screen } from '../../components';
import { useAccount, useActions } from '../../store';
import { EmailCodeStep } from './EmailCodeStep';

export function ConfirmEmailScreen(): ReactElement {
  const router = useRouter();
  const { sendEmailCode } = useActions();
  const { email = '', emailConfirmedAt } = useAccount() ?? {};

  if (emailConfirmedAt) {
    return (
      <Screen title="Confirm email">
        <Banner large tone="good" title="Your email is confirmed" message={email} />
      </Screen>
    );
  }

  return (
    <EmailCodeStep
      email={email}
      reason="Password resets go to this address, so it has to be yours. Enter the code from our email, or send a new one."
      doneMessage="Email confirmed"
      sendCode={sendEmailCode}
    >
      <Button
        label="That’s not my address"
        variant="text"
        size="small"
        onPress={() => router.replace('/settings/change-email')}
      />
    </EmailCodeStep>
  );
}
