import type { Invoice } from '@hakobicho/domain/contract/invoices';
import { formatAddressee } from '@hakobicho/domain/invoicing/honorific';
import { getAmountDue, isUnpaid } from '@hakobicho/domain/invoicing/status';
import { formatYen } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { Box, Row } from '../../components/Box';
import { Card } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { Text } from '../../components/Text';
import { formatDay, formatInstant } from '../../i18n/format';
import { t } from '../../i18n/messages/invoices';
import { InvoiceBadges } from './InvoiceBadges';

export function InvoiceOverview({ invoice }: { invoice: Invoice }): ReactNode {
  return (
    <Card>
      <Row>
        <Box className="flex-1">
          <Text variant="strong">
            {invoice.clientId ? formatAddressee(invoice.clientName, invoice.honorific) : t('noClient')}
          </Text>
          <Text variant="display">{formatYen(invoice.total)}</Text>
        </Box>
        <InvoiceBadges invoice={invoice} />
      </Row>
      <DetailRows
        rows={[
          { label: t('number'), value: invoice.number },
          { label: t('issueDate'), value: formatDay(invoice.issueDate) },
          { label: t('dueDate'), value: formatDay(invoice.dueDate) },
          { label: t('mailedAt'), value: invoice.mailedAt && formatInstant(invoice.mailedAt) },
          { label: t('paidAmount'), value: invoice.paidAmount > 0 ? formatYen(invoice.paidAmount) : null },
          { label: t('amountDue'), value: isUnpaid(invoice) ? formatYen(getAmountDue(invoice)) : null },
        ]}
      />
    </Card>
  );
}
