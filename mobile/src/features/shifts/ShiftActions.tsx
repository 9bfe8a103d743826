import { type SeriesScope, type Shift, shiftRoutes } from '@hakobicho/domain/contract/team/shifts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { useConfirmedAction } from '../../api/useConfirmedAction';
import { Button } from '../../components/Button';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/shifts';
import { useCurrentMinute } from '../../services/clock';
import { showToast } from '../../store/toast';

export function DeleteShiftButton({ id, scope }: { id: string; scope: SeriesScope }): ReactNode {
  const navigation = useNavigation();
  const deletion = useConfirmedAction(
    { title: t(`deleteTitle.${scope}`), message: t('deleteMessage'), confirmLabel: tCommon('delete') },
    async () => {
      await mutateApi(shiftRoutes.remove, { params: { id }, query: { scope } });
      showToast(tCommon('deleted'));
      navigation.goBack();
    },
  );
  return <Button {...deletion} label={t(`delete.${scope}`)} icon="trash-outline" variant="dangerText" />;
}

/** Renders nothing once the shift has been declined or has ended. */
export function DeclineShiftButton({ shift }: { shift: Shift }): ReactNode {
  const now = useCurrentMinute();
  const decline = useConfirmedAction(
    {
      title: t('declineTitle'),
      message: t('declineMessage'),
      confirmLabel: t('declineConfirm'),
      hasReasonField: true,
    },
    async (reason) => {
      await mutateApi(shiftRoutes.decline, { params: { id: shift.id }, body: { reason } });
      showToast(t('declineDone'));
    },
  );
  if (shift.declinedAt || shift.end <= now) return null;
  return <Button {...decline} label={t('decline')} icon="close-circle-outline" variant="dangerText" />;
}
