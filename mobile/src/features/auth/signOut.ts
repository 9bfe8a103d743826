import { authRoutes } from '@hakobicho/domain/contract/auth';
import { callApi } from '../../api/client';
import { endSession } from '../../api/session';
import { t } from '../../i18n/messages/auth';
import { t as tQueue } from '../../i18n/messages/queue';
import { requestConfirmation } from '../../store/confirmation';
import { countUnsentRecords } from '../queue/queue';

/** Signing out works offline: the token is deleted locally even when the API cannot revoke it. */
async function signOut(): Promise<void> {
  await Promise.allSettled([callApi(authRoutes.signOut, {}, { isBackground: true }), endSession()]);
}

export function confirmSignOut(): void {
  const recordCount = countUnsentRecords();
  requestConfirmation({
    title: t('signOutTitle'),
    message: recordCount > 0 ? tQueue('signOutWarning', { recordCount }) : t('signOutMessage'),
    confirmLabel: t('signOut'),
    isDestructive: true,
    onConfirm: signOut,
  });
}
