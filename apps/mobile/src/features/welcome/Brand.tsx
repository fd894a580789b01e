import { SPACE, TARGET } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Inline, Logo, Text } from '../../components';
import { useIsTallPhone } from '../../hooks/use-is-tall-phone';

/** On a short phone it shrinks to one line, so that the form's button stays in sight. */
export function Brand(): ReactElement {
  const isTall = useIsTallPhone();
  const name = (
    <Text role="heading" variant="pageTitle">
      Smidgen
    </Text>
  );

  if (!isTall) {
    return (
      <Inline gap="md" justify="center" style={styles.short}>
        <Logo size={TARGET.least} />
        {name}
      </Inline>
    );
  }

  return (
    <Column gap="sm" align="center" style={styles.tall}>
      <Logo />
      {name}
      <Text color="quiet" align="center">
        Food allergy treatment, one dose at a time
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  short: { paddingTop: SPACE.sm },
  tall: { paddingTop: SPACE.xl, paddingBottom: SPACE.xs },
});
