import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { NewPasswordStep } from './NewPasswordStep';
import { RequestCodeStep } from './RequestCodeStep';

export function ResetPasswordScreen(): ReactElement {
  const typedOnWelcome = useLocalSearchParams<{ email?: string }>().email;
  const [email, setEmail] = useState(typedOnWelcome ?? '');
  const [hasCode, setHasCode] = useState(false);

  if (hasCode) return <NewPasswordStep email={email} onBack={() => setHasCode(false)} />;

  return (
    <RequestCodeStep
      email={email}
      onHasCode={(address) => {
        setEmail(address);
        setHasCode(true);
      }}
    />
  );
}
