import type { ImportReport } from '@hakobicho/domain/contract/imports/imports';
import type { ImportKind } from '@hakobicho/domain/imports/fields';
import type { ImportedRecords } from '@hakobicho/domain/imports/rowRules';
import { formatAddressee } from '@hakobicho/domain/invoicing/honorific';
import { formatNumber, formatYen } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { Box, Row } from '../../components/Box';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatDay } from '../../i18n/format';
import { tCategory } from '../../i18n/messages/expenses';

interface Summary {
  title: string;
  details: (string | null)[];
  amount?: number;
}

const SUMMARIZERS: { [Kind in ImportKind]: (record: ImportedRecords[Kind]) => Summary } = {
  vehicles: ({ plate, model, odometerKm }) => ({
    title: plate,
    details: [model, `${formatNumber(odometerKm)} km`],
  }),
  clients: ({ name, honorific, address, email }) => ({
    title: formatAddressee(name, honorific),
    details: [address, email],
  }),
  drivers: ({ name, email }) => ({ title: name || email, details: [name && email] }),
  incomes: ({ payer, workDate, gross }) => ({ title: payer, details: [formatDay(workDate)], amount: gross }),
  expenses: ({ vendor, date, category, amount }) => ({
    title: vendor,
    details: [formatDay(date), tCategory(category)],
    amount,
  }),
};

const summarizeRecord = <Kind extends ImportKind>(kind: Kind, record: ImportedRecords[Kind]): Summary =>
  SUMMARIZERS[kind](record);

export function SampleRows({
  kind,
  rows,
}: {
  kind: ImportKind;
  rows: ImportReport['sampleRows'];
}): ReactNode {
  const summaries = rows.map((row) => summarizeRecord(kind, row as ImportedRecords[ImportKind]));
  return (
    <Card className="gap-0 py-0">
      {summaries.map(({ title, details, amount }, index) => (
        <Row key={index} className={['py-3', index > 0 && 'border-t border-line']}>
          <Box className="flex-1">
            <Text variant="strong" numberOfLines={1}>
              {title}
            </Text>
            {details.some(Boolean) && (
              <Text variant="caption" numberOfLines={2}>
                {details.filter(Boolean).join('・')}
              </Text>
            )}
          </Box>
          {amount !== undefined && <Text variant="strong">{formatYen(amount)}</Text>}
        </Row>
      ))}
    </Card>
  );
}
