import { invoiceRoutes } from '@hakobicho/domain/contract/invoices';
import { INVOICE_FILTERS } from '@hakobicho/domain/invoicing/status';
import { formatYen } from '@hakobicho/domain/money';
import { type ReactNode, useState } from 'react';
import { useApiList } from '../../api/queries';
import { Chips } from '../../components/Chips';
import { ListScreen } from '../../components/ListScreen';
import { RecordCard } from '../../components/RecordCard';
import { SearchInput } from '../../components/SearchInput';
import { InvoiceBadges } from '../../features/invoices/InvoiceBadges';
import { formatDay } from '../../i18n/format';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/invoices';
import type { ScreenProps } from '../../types/navigation';

export function InvoicesScreen({ navigation, route }: ScreenProps<'Invoices'>): ReactNode {
  const [search, setSearch] = useState('');
  const status = INVOICE_FILTERS.find((filter) => filter === route.params?.status);
  const statusOptions = [
    { value: undefined, label: tCommon('all') },
    ...INVOICE_FILTERS.map((value) => ({ value, label: t(`status.${value}`) })),
  ];
  return (
    <ListScreen
      title={t('title')}
      query={useApiList(invoiceRoutes.list, { query: { search, status } })}
      add={{ label: t('add'), onPress: () => navigation.navigate('InvoiceForm') }}
      empty={{ icon: 'document-text-outline', title: t('emptyTitle'), hint: t('emptyHint') }}
      isFiltered={search !== '' || status !== undefined}
      renderItem={(invoice) => (
        <RecordCard
          title={invoice.clientName || t('noClient')}
          subtitle={[invoice.number, formatDay(invoice.issueDate)].filter(Boolean).join('・')}
          trailing={<InvoiceBadges invoice={invoice} />}
          footer={{ label: t('dueOn', { day: formatDay(invoice.dueDate) }), value: formatYen(invoice.total) }}
          onPress={() => navigation.navigate('InvoiceDetail', { id: invoice.id })}
        />
      )}
    >
      <SearchInput placeholder={t('searchPlaceholder')} onSearch={setSearch} />
      <Chips
        options={statusOptions}
        value={status}
        onChange={(selected) => navigation.setParams({ status: selected })}
      />
    </ListScreen>
  );
}
