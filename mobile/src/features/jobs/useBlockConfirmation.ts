import { type BlockInput, moderationRoutes } from '@hakobicho/domain/contract/jobs/moderation';
import { mutateApi, useAction } from '../../api/mutations';
import { t } from '../../i18n/messages/jobs';
import { requestConfirmation } from '../../store/confirmation';
import { showToast } from '../../store/toast';

/** Returns a function that asks for confirmation and then blocks the business called `name`. */
export function useBlockConfirmation(name: string, body: BlockInput, onBlocked?: () => void): () => void {
  const blocking = useAction(async () => {
    await mutateApi(moderationRoutes.block, { body });
    showToast(t('blocked'));
    onBlocked?.();
  });
  return () =>
    requestConfirmation({
      title: t('blockTitle', { name }),
      message: t('blockMessage'),
      confirmLabel: t('blockConfirm'),
      isDestructive: true,
      onConfirm: () => blocking.mutate(),
    });
}
