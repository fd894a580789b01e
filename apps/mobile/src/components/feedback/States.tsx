import { PICTURES, SPACE, type PictureName } from '@smidgen/theme';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../buttons/Button';
import { Art } from '../art/Art';
import { Column } from '../basics/Layout';
import { Text } from '../basics/Text';
import { useColors } from '../basics/theme';
import type { PressHandler } from '../buttons/use-single-press';

interface EmptyProps {
  picture: PictureName;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function Empty({ picture, title, message, children }: EmptyProps): ReactElement {
  return (
    <Column gap="lg" style={styles.state}>
      <Column gap="md" align="center">
        <Art drawing={PICTURES[picture]} width={128} />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="quiet" align="center">
            {message}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

interface FailureProps {
  title: string;
  message: string;
  onRetry: PressHandler;
}

export function Failure({ title, message, onRetry }: FailureProps): ReactElement {
  return (
    <Empty picture="cloud" title={title} message={message}>
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </Empty>
  );
}

export function Loading({ label = 'Loading…' }: { label?: string }): ReactElement {
  const colors = useColors();
  return (
    <Column gap="md" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.action} />
      <Text color="quiet" align="center">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE.xl },
});
