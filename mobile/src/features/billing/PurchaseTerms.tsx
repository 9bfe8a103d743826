import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAction } from '../../api/mutations';
import { Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { t as tPrivacy } from '../../i18n/messages/privacy';
import { t } from '../../i18n/messages/subscription';
import { t as tTerms } from '../../i18n/messages/terms';
import { getDeviceServices } from '../../services/device';
import { restorePlan } from './purchases';

/** The restore button, renewal terms and legal links that both stores require beside a subscription. */
export function PurchaseTerms({ businessId }: { businessId: string }): ReactNode {
  const navigation = useNavigation();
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
      <Row className="flex-wrap justify-center gap-0">
        <Button label={tTerms('title')} variant="text" onPress={() => navigation.navigate('Terms')} />
        <Button label={tPrivacy('title')} variant="text" onPress={() => navigation.navigate('Privacy')} />
      </Row>
    </>
  );
}
