import { SPACE } from '@smidgen/theme';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';
import { useColors } from './theme';
import type { Tone } from './tones';
import type { PressHandler } from './use-single-press';

interface EmptyProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function Empty({ icon, tone, title, message, children }: EmptyProps): ReactElement {
  return (
    <Column gap="lg" style={styles.state}>
      <Column gap="md" align="center">
        <IconTile icon={icon} tone={tone} size={72} />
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
    <Empty icon="alert-circle-outline" tone="caution" title={title} message={message}>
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
