import { SPACE } from '@smidgen/theme';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import type { RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../basics/Layout';
import { LargestTextScaleContext } from '../basics/text-room';
import { themedStyles, useColors } from '../basics/theme';
import { TitleBar, type TitleBarProps } from './TitleBar';
import { useTopEdge } from './use-top-edge';
import { useSinglePress } from '../buttons/use-single-press';

const LARGEST_FOOTER_SCALE = 1.4;

interface ScreenProps extends Partial<TitleBarProps> {
  /** Turn it off for a virtualised list, which then scrolls and sets its gutters itself. */
  scroll?: boolean;
  /** In place of a title: a tinted header from edge to edge, which scrolls with the content. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

export function Screen({
  title,
  scroll = true,
  header,
  footer,
  onRefresh,
  children,
  ...titleBar
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const topEdge = useTopEdge();
  const bottomEdge = { paddingBottom: Math.max(insets.bottom + SPACE.xs, SPACE.lg) };
  // The keyboard covers the home bar, so a footer above it needs no room for that.
  const keyboardOffset = footer ? SPACE.md - bottomEdge.paddingBottom : 0;

  // Edge-to-edge Android does not resize the window for the keyboard, so it needs padding too.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.page}
    >
      <View style={[{ height: insets.top }, Boolean(header) && styles.tinted]} />
      {title !== undefined && <TitleBar title={title} {...titleBar} />}
      {scroll ? (
        <ScrollView
          {...(title !== undefined && topEdge)}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, !footer && bottomEdge]}
        >
          {Boolean(header) && <View style={styles.header}>{header}</View>}
          {children}
        </ScrollView>
      ) : (
        <Column fill style={!footer && { paddingBottom: insets.bottom }}>
          {children}
        </Column>
      )}
      {Boolean(footer) && (
        <View style={[styles.footer, bottomEdge]}>
          <LargestTextScaleContext value={LARGEST_FOOTER_SCALE}>{footer}</LargestTextScaleContext>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** Pull to refresh, for a list's `refreshControl`. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const { press, running } = useSinglePress(onRefresh);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={running}
      onRefresh={press}
      tintColor={colors.action}
      colors={[colors.action]}
      progressBackgroundColor={colors.card}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    gap: SPACE.lg,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.lg,
  },
  tinted: { backgroundColor: colors.tint },
  header: { marginHorizontal: -SPACE.gutter, marginTop: -SPACE.xs },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
