import { SPACE } from '@smidgen/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, Text, type IconName, type Tone } from '../../components';

interface VerdictProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** An answer that is the whole point of its screen. */
export function Verdict({ tone, icon, title, message, children }: VerdictProps): ReactElement {
  return (
    <Card tone={tone}>
      <Column gap="md" align="center" style={styles.answer}>
        <Icon name={icon} size={60} />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text align="center">{message}</Text>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ answer: { paddingVertical: SPACE.md } });
