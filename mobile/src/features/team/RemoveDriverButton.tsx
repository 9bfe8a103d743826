import { type Driver, driverRoutes } from '@hakobicho/domain/contract/team/drivers';
import type { ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { useConfirmedAction } from '../../api/useConfirmedAction';
import { Button } from '../../components/Button';
import { t } from '../../i18n/messages/drivers';
import { showToast } from '../../store/toast';

export function RemoveDriverButton({ driver }: { driver: Driver }): ReactNode {
  const removal = useConfirmedAction(
    {
      title: t('removeTitle', { name: driver.displayName }),
      message: t('removeMessage'),
      confirmLabel: t('removeConfirm'),
    },
    async () => {
      await mutateApi(driverRoutes.remove, { params: { id: driver.userId } });
      showToast(t('removeDone'));
    },
  );
  return <Button {...removal} label={t('remove')} icon="person-remove-outline" variant="dangerText" />;
}
