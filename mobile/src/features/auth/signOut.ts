import { authRoutes } from '@hakobicho/domain/contract/auth';
import { callApi } from '../../api/client';
import { endSession } from '../../api/session';
import { t } from '../../i18n/messages/auth';
import { requestConfirmation } from '../../store/confirmation';

/** Signing out works offline: the token is deleted locally even when the API cannot revoke it. */
async function signOut(): Promise<void> {
  await Promise.allSettled([callApi(authRoutes.signOut, {}, { isBackground: true }), endSession()]);
}

export function confirmSignOut(): void {
  requestConfirmation({
    title: t('signOutTitle'),
    message: t('signOutMessage'),
    confirmLabel: t('signOut'),
    isDestructive: true,
    onConfirm: signOut,
  });
}
