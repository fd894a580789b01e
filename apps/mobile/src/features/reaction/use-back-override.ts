import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useGoBack } from '../../components';

/** While `active`, a swipe or Android's back calls `onBack`. The returned function really leaves. */
export function useBackOverride(active: boolean, onBack: () => void): () => void {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const leaving = useRef(false);

  usePreventRemove(active, ({ data }) => {
    const isBack = data.action.type === 'GO_BACK' || data.action.type === 'POP';
    if (isBack && !leaving.current) onBack();
    else navigation.dispatch(data.action);
  });

  return () => {
    leaving.current = true;
    goBack();
  };
}
