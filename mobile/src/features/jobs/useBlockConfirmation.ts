import { type BlockInput, moderationRoutes } from '@hakobicho/domain/contract/jobs/moderation';
import { mutateApi } from '../../api/mutations';
import { useConfirmedAction } from '../../api/useConfirmedAction';
import { t } from '../../i18n/messages/jobs';
import { showToast } from '../../store/toast';

/** Returns a function that asks for confirmation and then blocks the business called `name`. */
export function useBlockConfirmation(name: string, body: BlockInput, onBlocked?: () => void): () => void {
  const blocking = useConfirmedAction(
    { title: t('blockTitle', { name }), message: t('blockMessage'), confirmLabel: t('blockConfirm') },
    async () => {
      await mutateApi(moderationRoutes.block, { body });
      showToast(t('blocked'));
      onBlocked?.();
    },
  );
  return blocking.onPress;
}
