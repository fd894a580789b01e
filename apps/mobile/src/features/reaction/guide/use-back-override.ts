import { useNavigation } from 'expo-router';
import { useRef } from 'react';
import { useGoBack, usePreventLeave } from '../../../components';

/** While `active`, Android's back calls `onBack`. The returned function really leaves. */
export function useBackOverride(active: boolean, onBack: () => void): () => void {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const leaving = useRef(false);

  usePreventLeave(active, (action) => {
    const isBack = action.type === 'GO_BACK' || action.type === 'POP';
    if (isBack && !leaving.current) onBack();
    else navigation.dispatch(action);
  });

  return () => {
    leaving.current = true;
    goBack();
  };
}
