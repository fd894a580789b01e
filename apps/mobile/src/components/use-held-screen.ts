import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useCallback } from 'react';

interface Level {
  setOptions: (options: { gestureEnabled: boolean }) => void;
  getParent: () => Level | undefined;
}

/** While `held`, whatever would close the screen goes to `onLeave`, which may dispatch it again. */
export function useHeldScreen(held: boolean, onLeave: (action: NavigationAction) => void): void {
  const navigation = useNavigation();

  usePreventRemove(held, ({ data }) => onLeave(data.action));

  // iOS can freeze when a sheet opens while it takes a swipe back (react-native-screens#2125).
  useFocusEffect(
    useCallback(() => {
      if (!held) return;
      allowSwipeBack(navigation, false);
      return () => allowSwipeBack(navigation, true);
    }, [held, navigation]),
  );
}

/** On the first screen of a stack, the swipe belongs to a stack further out. */
function allowSwipeBack(screen: Level, gestureEnabled: boolean): void {
  for (let level: Level | undefined = screen; level; level = level.getParent()) {
    level.setOptions({ gestureEnabled });
  }
}
