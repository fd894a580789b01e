import { useFocusEffect, useNavigation, useRouter } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useCallback } from 'react';

/** Leaves the screen. One that a link opened has nothing behind it, so it goes to the start. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}

/** Leaves a patient's tabs for the screen beneath them, where going back would stop at Today. */
export function useLeaveTabs(): () => void {
  const router = useRouter();
  return () => (router.canDismiss() ? router.dismiss() : router.replace('/'));
}

/**
 * While `prevent` is true, the screen stays open and `onLeave` gets the action that tried to close
 * it. Dispatch that action to leave after all.
 */
export function usePreventLeave(
  prevent: boolean,
  onLeave: (action: NavigationAction) => void,
): void {
  const navigation = useNavigation();

  usePreventRemove(prevent, ({ data }) => onLeave(data.action));

  // iOS can freeze when a sheet opens during a swipe back (react-native-screens#2125).
  useFocusEffect(
    useCallback(() => {
      if (!prevent) return;
      allowSwipeBack(navigation, false);
      return () => allowSwipeBack(navigation, true);
    }, [prevent, navigation]),
  );
}

interface Navigator {
  setOptions: (options: { gestureEnabled: boolean }) => void;
  getParent: () => Navigator | undefined;
}

/** Sets every enclosing stack too, since one of those handles the swipe on a stack's first screen. */
function allowSwipeBack(navigator: Navigator, gestureEnabled: boolean): void {
  navigator.setOptions({ gestureEnabled });
  const parent = navigator.getParent();
  if (parent) allowSwipeBack(parent, gestureEnabled);
}
