import { RADIUS, SPACE } from '@smidgen/theme';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../buttons/IconButton';
import { useDelayTouches } from '../buttons/touch-guard';
import { Touchable } from '../buttons/Touchable';
import { Inline } from '../basics/Layout';
import { Text } from '../basics/Text';
import { themedStyles } from '../basics/theme';
import { TextColorContext } from '../basics/tones';
import { useTopEdge } from './use-top-edge';

export interface SheetProps {
  visible: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** iOS shows one at a time, so change a sheet's content rather than open another as it closes. */
export function Sheet({ visible, ...panel }: SheetProps): ReactElement | null {
  // A modal covers every screen, so hide it while another, such as a notification's, is in front.
  const isScreenInFront = useIsFocused();
  if (!visible || !isScreenInFront) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={panel.onClose}
    >
      <SafeAreaProvider>
        <TextColorContext value="text">
          <Panel {...panel} />
        </TextColorContext>
      </SafeAreaProvider>
    </Modal>
  );
}

function Panel({ title, message, onClose, children }: Omit<SheetProps, 'visible'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const topEdge = useTopEdge();
  useDelayTouches(title);

  // KeyboardAvoidingView misses a keyboard that is already open, which would cover the panel.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Touchable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View
        onAccessibilityEscape={onClose}
        style={[styles.panel, { marginTop: insets.top + SPACE.xl }]}
      >
        <Inline gap="md" justify="space-between" style={styles.header}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <IconButton icon="close" label="Dismiss" onPress={onClose} />
        </Inline>
        <ScrollView
          {...topEdge}
          style={[topEdge.style, styles.scroller]}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + SPACE.gutter }]}
        >
          {message !== undefined && <Text color="quiet">{message}</Text>}
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.page,
    boxShadow: `0 0 0 1px ${colors.hairline}`,
  },
  header: { padding: SPACE.gutter, paddingBottom: SPACE.sm },
  // On a phone a scroll view grows by default, and would stretch a short sheet to the top.
  scroller: { flexGrow: 0 },
  body: { gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.xs },
}));
