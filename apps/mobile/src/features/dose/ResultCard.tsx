import type { ReactElement, ReactNode } from 'react';
import { Hero, Icon, Text, type IconName } from '../../components';

interface ResultCardProps {
  tone: 'caution' | 'warning' | 'danger' | 'clinic' | 'tint';
  icon: IconName;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** An answer that is the whole point of its screen. */
export function ResultCard({
  tone,
  icon,
  title,
  message,
  children,
}: ResultCardProps): ReactElement {
  const color = tone === 'tint' ? 'action' : tone;
  return (
    <Hero tone={tone}>
      <Icon name={icon} size={44} color={color} />
      <Text role="heading" variant="title" color={color}>
        {title}
      </Text>
      <Text>{message}</Text>
      {children}
    </Hero>
  );
}
