import { tCommon } from '../../i18n/messages/common';
import { requestConfirmation } from '../../store/confirmation';

/** Asks whether unsaved input may be discarded. */
export function confirmDiscard(onConfirm: () => void): void {
  requestConfirmation({
    title: tCommon('discardTitle'),
    message: tCommon('discardMessage'),
    confirmLabel: tCommon('discard'),
    isDestructive: true,
    onConfirm,
  });
}
