import { TYPE, type ColorName, type TypeVariant } from '@smidgen/theme';
import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Column, Inline } from './Layout';
import { Text } from './Text';
import { useTextWidth } from './text-room';

interface IconLineProps {
  icon: IconName;
  variant?: TypeVariant;
  color?: ColorName;
  iconColor?: ColorName;
  centered?: boolean;
  children: ReactNode;
}

/** Text with a small icon before its first line. */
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
  const lineHeight = useTextWidth(TYPE[variant].line);
  return (
    <Inline align="flex-start" justify={centered ? 'center' : undefined}>
      <Column justify="center" style={{ minHeight: lineHeight }}>
        <Icon name={icon} size={iconSize} color={iconColor} />
      </Column>
      <Text variant={variant} color={color}>
        {children}
      </Text>
    </Inline>
  );
}
