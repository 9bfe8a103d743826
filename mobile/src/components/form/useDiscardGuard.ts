import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { tCommon } from '../../i18n/messages/common';
import { requestConfirmation } from '../../store/confirmation';
import { useUnsavedFormCount } from '../../store/unsavedForms';

/** Asks before leaving the screen while `isDirty`. Returns a function that disables the guard. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isDisabled = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isDisabled.current) return leaveScreen();
    requestConfirmation({
      title: tCommon('discardTitle'),
      message: tCommon('discardMessage'),
      confirmLabel: tCommon('discard'),
      isDestructive: true,
      onConfirm: leaveScreen,
    });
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
