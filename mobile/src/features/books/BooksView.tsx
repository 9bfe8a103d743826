import type { BooksSummary } from '@hakobicho/domain/contract/tax/preview';
import { BOOK_EXPORTS, taxRoutes } from '@hakobicho/domain/contract/tax/returns';
import { formatNumber, formatYen, sumBy } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { callApi } from '../../api/client';
import { Card, Section } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/books';
import { FileCard } from '../tax/FileCard';

function BalanceCard({
  totalLabel,
  balances,
}: {
  totalLabel: string;
  balances: BooksSummary['balanceSheet']['assets'];
}): ReactNode {
  const rows = balances.map(({ account, closing }) => ({ label: account, value: formatYen(closing) }));
  const total = formatYen(sumBy(balances, ({ closing }) => closing));
  return (
    <Card>
      <DetailRows rows={[...rows, { label: totalLabel, value: total, isTotal: true }]} />
    </Card>
  );
}

export function BooksView({ year, books }: { year: string; books: BooksSummary }): ReactNode {
  return (
    <>
      <Text variant="caption">{t('intro', { entries: formatNumber(books.entryCount) })}</Text>
      <Section title={t('profitAndLoss')}>
        <Card>
          <DetailRows
            rows={[
              { label: t('revenue'), value: formatYen(books.revenue), isTotal: true },
              ...books.expenses.map(({ account, amount }) => ({ label: account, value: formatYen(-amount) })),
              { label: t('profit'), value: formatYen(books.profit), isTotal: true },
            ]}
          />
        </Card>
      </Section>
      <Section title={t('balanceSheet')}>
        <BalanceCard totalLabel={t('assetTotal')} balances={books.balanceSheet.assets} />
        <BalanceCard totalLabel={t('liabilityTotal')} balances={books.balanceSheet.liabilitiesAndEquity} />
        <Text variant="caption">{t('ownerAccountsHint')}</Text>
      </Section>
      <Section title={t('exports')}>
        {BOOK_EXPORTS.map((format) => (
          <FileCard
            key={format}
            title={t(`export.${format}`)}
            isPdf={format.endsWith('_pdf')}
            fetchFile={() => callApi(taxRoutes.exportBook, { params: { year }, query: { format } })}
          />
        ))}
      </Section>
    </>
  );
}
