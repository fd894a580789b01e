import { TYPE, type ColorName, type TypeVariant } from '@smidgen/theme';
import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

interface IconLineProps {
  icon: IconName;
  variant?: TypeVariant;
  color?: ColorName;
  iconColor?: ColorName;
  centered?: boolean;
  children: ReactNode;
}

/** A line of text with a small icon before it. */
export function IconLine({
  icon,
  variant = 'hint',
  color,
  iconColor = color,
  centered,
  children,
}: IconLineProps): ReactElement {
  // Body and smaller text share one icon size, so that their lines start in one column.
  const iconSize = TYPE[variant].size > TYPE.body.size ? 24 : 20;
  return (
    <Inline justify={centered ? 'center' : undefined}>
      <Icon name={icon} size={iconSize} color={iconColor} />
      <Text variant={variant} color={color}>
        {children}
      </Text>
    </Inline>
  );
}
