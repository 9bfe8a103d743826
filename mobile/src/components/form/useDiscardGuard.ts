import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useUnsavedFormCount } from '../../store/unsavedForms';
import { confirmDiscard } from './confirmDiscard';

/** Asks before leaving the screen while `isDirty`. Returns a function that disables the guard. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isDisabled = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isDisabled.current) return leaveScreen();
    confirmDiscard(leaveScreen);
  });

  useEffect(() => {
    if (!isDirty) return;
    useUnsavedFormCount.setState((count) => count + 1);
    return () => useUnsavedFormCount.setState((count) => count - 1);
  }, [isDirty]);

  return () => {
    isDisabled.current = true;
  };
}
