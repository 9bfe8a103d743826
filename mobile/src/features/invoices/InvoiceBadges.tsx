import type { InvoiceSummary } from '@hakobicho/domain/contract/invoices';
import { getToday } from '@hakobicho/domain/dates';
import { type InvoiceStatus, isOverdue } from '@hakobicho/domain/invoicing/status';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Box } from '../../components/Box';
import { t } from '../../i18n/messages/invoices';

const STYLES: Record<InvoiceStatus, Omit<BadgeProps, 'label'>> = {
  draft: { tone: 'muted', icon: 'create-outline' },
  issued: { tone: 'info', icon: 'paper-plane-outline' },
  partially_paid: { tone: 'caution', icon: 'time-outline' },
  paid: { tone: 'success', icon: 'checkmark-circle-outline' },
  void: { tone: 'muted', icon: 'close-circle-outline' },
};

export function InvoiceBadges({ invoice }: { invoice: InvoiceSummary }): ReactNode {
  return (
    <Box className="gap-1 self-start">
      <Badge {...STYLES[invoice.status]} label={t(`status.${invoice.status}`)} />
      {isOverdue(invoice, getToday()) && (
        <Badge tone="danger" icon="alert-circle-outline" label={t('status.overdue')} />
      )}
    </Box>
  );
}
