import { type SeriesScope, type Shift, shiftRoutes } from '@hakobicho/domain/contract/team/shifts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { mutateApi, useAction } from '../../api/mutations';
import { Button } from '../../components/Button';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/shifts';
import { requestConfirmation } from '../../store/confirmation';
import { showToast } from '../../store/toast';

export function DeleteShiftButton({ id, scope }: { id: string; scope: SeriesScope }): ReactNode {
  const navigation = useNavigation();
  const deletion = useAction(async () => {
    await mutateApi(shiftRoutes.remove, { params: { id }, query: { scope } });
    showToast(tCommon('deleted'));
    navigation.goBack();
  });

  function confirmDeletion(): void {
    requestConfirmation({
      title: t(`deleteTitle.${scope}`),
      message: t('deleteMessage'),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
      onConfirm: () => deletion.mutate(),
    });
  }

  return (
    <Button
      label={t(`delete.${scope}`)}
      icon="trash-outline"
      variant="dangerText"
      isLoading={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}

/** Renders nothing once the shift has been declined or has ended. */
export function DeclineShiftButton({ shift }: { shift: Shift }): ReactNode {
  const decline = useAction(async (reason: string) => {
    await mutateApi(shiftRoutes.decline, { params: { id: shift.id }, body: { reason } });
    showToast(t('declineDone'));
  });

  function confirmDecline(): void {
    requestConfirmation({
      title: t('declineTitle'),
      message: t('declineMessage'),
      confirmLabel: t('declineConfirm'),
      hasReasonField: true,
      isDestructive: true,
      onConfirm: decline.mutate,
    });
  }

  if (shift.declinedAt || shift.end <= new Date().toISOString()) return null;
  return (
    <Button
      label={t('decline')}
      icon="close-circle-outline"
      variant="dangerText"
      isLoading={decline.isPending}
      onPress={confirmDecline}
    />
  );
}
