import { SPACE, type TypeVariant } from '@smidgen/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconButton } from './IconButton';
import { Column, Inline } from './Layout';
import { Text } from './Text';
import { useGoBack } from './use-go-back';
import type { PressHandler } from './use-single-press';

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** A screen with no way back is a root, and has a larger title. */
  leading?: 'back' | 'close' | 'none';
  /** In place of leaving the screen. */
  onBack?: PressHandler;
  actions?: ReactNode;
}

// The bar does not scroll, so large text must leave room for the screen under it.
const LARGEST_SCALE = 1.3;
const LEAST_WIDTH_FOR_PAGE_TITLE = 375;
const MOST_CHARACTERS_IN_LARGE_TYPE = 24;

export function TitleBar({
  title,
  subtitle,
  leading = 'back',
  onBack,
  actions,
}: TitleBarProps): ReactElement {
  const goBack = useGoBack();
  const isWide = useWindowDimensions().width >= LEAST_WIDTH_FOR_PAGE_TITLE;
  const leave = onBack ?? goBack;

  function titleType(): TypeVariant {
    if (title.length > MOST_CHARACTERS_IN_LARGE_TYPE) return 'strong';
    return leading === 'none' && isWide ? 'pageTitle' : 'title';
  }

  return (
    <Inline gap="md" style={styles.bar}>
      {leading === 'back' && <IconButton icon="chevron-back" label="Back" onPress={leave} />}
      {leading === 'close' && <IconButton icon="close" label="Close" onPress={leave} />}
      <Column fill>
        <Text role="heading" variant={titleType()} maxFontSizeMultiplier={LARGEST_SCALE}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="hint" color="quiet" maxFontSizeMultiplier={LARGEST_SCALE}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md },
});
