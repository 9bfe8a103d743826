import type { ReactNode } from 'react';
import { useAction } from '../../api/mutations';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/subscription';
import { getDeviceServices } from '../../services/device';
import { LegalLinks } from '../account/LegalLinks';
import { restorePlan } from './purchases';

/** The restore button, renewal terms and legal links that both stores require beside a subscription. */
export function PurchaseTerms({ businessId }: { businessId: string }): ReactNode {
  const restore = useAction(() => restorePlan(businessId));
  return (
    <>
      <Button
        label={t('restore')}
        icon="refresh-outline"
        variant="secondary"
        isLoading={restore.isPending}
        onPress={restore.mutate}
      />
      <Text className="text-xs text-muted">
        {t('renewalTerms', { store: t(`store.${getDeviceServices().billing.store}`) })}
      </Text>
      <LegalLinks />
    </>
  );
}
