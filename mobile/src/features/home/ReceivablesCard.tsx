import { dashboardRoutes } from '@hakobicho/domain/contract/dashboard';
import { formatYen } from '@hakobicho/domain/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { Badge } from '../../components/Badge';
import { RecordCard } from '../../components/RecordCard';
import { t } from '../../i18n/messages/home';

export function ReceivablesCard(): ReactNode {
  const navigation = useNavigation();
  const receivables = useApiQuery(dashboardRoutes.receivables, {}).data;
  if (!receivables?.count) return null;
  const { count, amount, overdueCount } = receivables;
  return (
    <RecordCard
      title={t('receivables')}
      trailing={
        overdueCount > 0 && (
          <Badge
            tone="danger"
            icon="alert-circle-outline"
            label={t('overdueCount', { count: overdueCount })}
          />
        )
      }
      footer={{ label: t('invoiceCount', { count }), value: formatYen(amount) }}
      onPress={() => navigation.navigate('Invoices', { status: 'unpaid' })}
    />
  );
}
