import { RADIUS, SPACE } from '@smidgen/theme';
import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconCircle } from '../basics/Circle';
import { Column, Inline } from '../basics/Layout';
import { Text } from '../basics/Text';
import { themedStyles } from '../basics/theme';
import { useAnnouncement } from '../basics/accessibility';

type ToastKind = 'done' | 'problem';
type ShowToast = (message: string, kind?: ToastKind) => void;

interface ToastProps {
  message: string;
  kind: ToastKind;
}

const SHOWN_MS: Record<ToastKind, number> = { done: 3500, problem: 7000 };

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const show = useContext(ToastContext);
  if (!show) throw new Error('useToast needs a ToastProvider above it.');
  return show;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const show = useCallback<ShowToast>((message, kind = 'done') => setToast({ message, kind }), []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), SHOWN_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  /** Any touch hides a success message, so that it is not read on another patient's screen. */
  function onTouch(): boolean {
    if (toast?.kind === 'done') setToast(null);
    // The touch goes on to whatever it was meant for.
    return false;
  }

  return (
    <ToastContext value={show}>
      <Column fill onStartShouldSetResponderCapture={onTouch}>
        {children}
      </Column>
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

function Toast({ message, kind }: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <Inline gap="md" style={[styles.toast, { marginTop: insets.top }]}>
      {kind === 'done' ? (
        <IconCircle icon="checkmark" tone="action" />
      ) : (
        <IconCircle icon="alert" tone="warning" />
      )}
      <Text role="status" weight={500}>
        {message}
      </Text>
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    // Over the title: any lower, it would hide a screen's buttons or lie under the keyboard.
    top: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.tintEdge,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));
