import { type Driver, driverRoutes } from '@hakobicho/domain/contract/team/drivers';
import type { ReactNode } from 'react';
import { mutateApi, useAction } from '../../api/mutations';
import { Button } from '../../components/Button';
import { t } from '../../i18n/messages/drivers';
import { requestConfirmation } from '../../store/confirmation';
import { showToast } from '../../store/toast';

export function RemoveDriverButton({ driver }: { driver: Driver }): ReactNode {
  const removal = useAction(async () => {
    await mutateApi(driverRoutes.remove, { params: { id: driver.userId } });
    showToast(t('removeDone'));
  });

  function confirmRemoval(): void {
    requestConfirmation({
      title: t('removeTitle', { name: driver.displayName }),
      message: t('removeMessage'),
      confirmLabel: t('removeConfirm'),
      isDestructive: true,
      onConfirm: () => removal.mutate(),
    });
  }

  return (
    <Button
      label={t('remove')}
      icon="person-remove-outline"
      variant="dangerText"
      isLoading={removal.isPending}
      onPress={confirmRemoval}
    />
  );
}
