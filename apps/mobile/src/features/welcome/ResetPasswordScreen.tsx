import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { NewPasswordStep } from './NewPasswordStep';
import { RequestCodeStep } from './RequestCodeStep';

export function ResetPasswordScreen(): ReactElement {
  const typedOnWelcome = useLocalSearchParams<{ email?: string }>().email;
  const [email, setEmail] = useState(typedOnWelcome ?? '');
  const [codeSent, setCodeSent] = useState(false);

  if (codeSent) return <NewPasswordStep email={email} onBack={() => setCodeSent(false)} />;

  return (
    <RequestCodeStep
      email={email}
      onSent={(address) => {
        setEmail(address);
        setCodeSent(true);
      }}
    />
  );
}
