import type { expenseInput } from '@hakobicho/domain/contract/expenses';
import type { RecognizedReceipt } from '@hakobicho/domain/contract/receipts/receipts';
import type { ReactNode } from 'react';
import { Box } from '../../components/Box';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { YenField } from '../../components/form/YenField';
import { t } from '../../i18n/messages/expenses';
import { MarkedField } from '../receipts/MarkedField';
import { ReceiptPhoto } from '../receipts/ReceiptPhoto';

interface Props extends Pick<SchemaForm<typeof expenseInput>, 'control'> {
  receiptId: string | null | undefined;
  receipt: RecognizedReceipt | undefined;
}

/** Date and amount. With a photo they stand beside it, together with the tax, for comparison. */
export function ExpenseAmountFields({ control, receiptId, receipt }: Props): ReactNode {
  const dateField = <DateField control={control} name="date" label={t('date')} isRequired />;
  const amountField = <YenField control={control} name="amount" label={t('amount')} isRequired />;
  if (!receiptId) {
    return (
      <FieldRow>
        <Box className="flex-1">{dateField}</Box>
        <Box className="flex-1">{amountField}</Box>
      </FieldRow>
    );
  }
  return (
    <FieldRow>
      <ReceiptPhoto receiptId={receiptId} />
      <Box className="min-w-34 flex-1 gap-3">
        <MarkedField control={control} receipt={receipt} name="date">
          {dateField}
        </MarkedField>
        <MarkedField control={control} receipt={receipt} name="amount">
          {amountField}
        </MarkedField>
        <MarkedField control={control} receipt={receipt} name="tax">
          <YenField control={control} name="tax" label={t('tax')} placeholder={t('taxAutomatic')} />
        </MarkedField>
      </Box>
    </FieldRow>
  );
}
