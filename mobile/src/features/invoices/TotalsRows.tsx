import type { Totals } from '@hakobicho/domain/invoicing/totals';
import { formatYen, UNTAXED } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { DetailRows } from '../../components/DetailRows';
import { t } from '../../i18n/messages/invoices';

export function TotalsRows({ totals }: { totals: Totals }): ReactNode {
  const rateRows = totals.rates.flatMap(({ rate, net, tax }) =>
    rate === UNTAXED
      ? [{ label: t('passThrough'), value: formatYen(net) }]
      : [
          { label: t('rateSubtotal', { rate }), value: formatYen(net) },
          { label: t('rateTax', { rate }), value: formatYen(tax) },
        ],
  );
  return (
    <DetailRows rows={[...rateRows, { label: t('total'), value: formatYen(totals.total), isTotal: true }]} />
  );
}
