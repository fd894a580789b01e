import { SPACE } from '@smidgen/theme';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, Column, Logo, Screen, Text } from '../../components';
import { useSignedOutNotice } from '../../store';
import { WelcomeForm } from './WelcomeForm';

export function WelcomeScreen(): ReactElement {
  const router = useRouter();
  const notice = useSignedOutNotice();

  return (
    <Screen
      footer={
        <Button
          label="Help with a reaction"
          variant="dangerTint"
          icon="medkit"
          onPress={() => router.navigate('/reaction')}
        />
      }
    >
      <Column gap="xs" align="center" style={styles.brand}>
        <Logo />
        <Text role="heading" variant="pageTitle" style={styles.name}>
          Smidgen
        </Text>
        <Text color="quiet" align="center">
          Food allergy treatment, one dose at a time
        </Text>
      </Column>
      {notice !== null && <Banner tone="caution" message={notice} />}
      <WelcomeForm />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: SPACE.xl, paddingBottom: SPACE.xs },
  name: { marginTop: SPACE.xs },
});
