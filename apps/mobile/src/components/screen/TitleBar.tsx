import { SPACE, type TypeVariant } from '@smidgen/theme';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconButton } from '../buttons/IconButton';
import { Column, Inline } from '../basics/Layout';
import { Hint, Text } from '../basics/Text';
import { useIconsFit } from '../basics/text-room';
import { Avatar, type AvatarPatient } from '../status/Avatar';
import { useGoBack } from './navigation';
import type { PressHandler } from '../buttons/use-single-press';

/** The patient whose screens these are. */
export const TitlePatientContext = createContext<AvatarPatient | null>(null);

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** A screen with no way back is a root, and has a larger title. */
  leading?: 'back' | 'close' | 'none';
  /** In place of leaving the screen. */
  onBack?: PressHandler;
  /** At the right, in place of the patient's initial. */
  actions?: ReactNode;
}

// The bar does not scroll, so large text must leave room for the screen under it.
const LARGEST_SCALE = 1.3;
const LEAST_WIDTH_FOR_LARGE_TYPE = 375;
const MOST_CHARACTERS_IN_LARGE_TYPE = 24;

export function TitleBar({
  title,
  subtitle,
  leading = 'back',
  onBack,
  actions,
}: TitleBarProps): ReactElement {
  const goBack = useGoBack();
  const patient = useContext(TitlePatientContext);
  const isWide = useWindowDimensions().width >= LEAST_WIDTH_FOR_LARGE_TYPE;
  const initialFits = useIconsFit();
  const leave = onBack ?? goBack;

  function titleType(): TypeVariant {
    if (title.length > MOST_CHARACTERS_IN_LARGE_TYPE) return 'strong';
    if (leading === 'none') return isWide ? 'pageTitle' : 'title';
    return isWide ? 'title' : 'cardTitle';
  }

  return (
    <Inline gap="md" style={styles.bar}>
      {leading === 'back' && <IconButton icon="chevron-back" label="Back" onPress={leave} />}
      {leading === 'close' && <IconButton icon="close" label="Close" onPress={leave} />}
      <Column fill>
        <Text role="heading" variant={titleType()} maxFontSizeMultiplier={LARGEST_SCALE}>
          {title}
        </Text>
        {Boolean(subtitle) && <Hint maxFontSizeMultiplier={LARGEST_SCALE}>{subtitle}</Hint>}
      </Column>
      {actions ?? (patient && initialFits && <Avatar patient={patient} />)}
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md },
});
