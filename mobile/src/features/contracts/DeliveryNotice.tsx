import { type Contract, contractRoutes } from '@hakobicho/domain/contract/contracts/contracts';
import { getContractState } from '@hakobicho/domain/contracts/status';
import type { ComponentProps, ReactNode } from 'react';
import { mutateApi, useAction } from '../../api/mutations';
import { useConfirmedAction } from '../../api/useConfirmedAction';
import { Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { formatInstant } from '../../i18n/format';
import { t } from '../../i18n/messages/contracts';
import { showToast } from '../../store/toast';

function describeDelivery(contract: Contract): ComponentProps<typeof Notice> | undefined {
  const { linkExpiresAt, copiesMailedAt } = contract;
  const state = getContractState(contract);
  if (state === 'signed' && !copiesMailedAt) return { tone: 'caution', message: t('copiesNotMailed') };
  if (state !== 'sent') return undefined;
  if (!linkExpiresAt) return { tone: 'danger', message: t('linkNotMailed') };
  if (linkExpiresAt <= new Date().toISOString()) return { tone: 'caution', message: t('linkExpired') };
  return { tone: 'info', message: t('linkValid', { time: formatInstant(linkExpiresAt) }) };
}

/** The state of the contract's mail, with the actions that follow from it. */
export function DeliveryNotice({ contract }: { contract: Contract }): ReactNode {
  const params = { id: contract.id };
  const resending = useAction(async () => {
    await mutateApi(contractRoutes.resend, { params });
    showToast(t('resent'));
  });
  const withdrawal = useConfirmedAction(
    { title: t('withdrawTitle'), message: t('withdrawMessage'), confirmLabel: t('withdraw') },
    async () => {
      await mutateApi(contractRoutes.withdraw, { params });
      showToast(t('withdrawn'));
    },
  );

  const notice = describeDelivery(contract);
  if (!notice) return null;
  return (
    <>
      <Notice {...notice} />
      <Row className="items-stretch">
        <Button
          label={t('resend')}
          variant="secondary"
          isLoading={resending.isPending}
          onPress={resending.mutate}
          className="flex-1"
        />
        {contract.status === 'sent' && (
          <Button label={t('withdraw')} variant="secondary" {...withdrawal} className="flex-1" />
        )}
      </Row>
    </>
  );
}
