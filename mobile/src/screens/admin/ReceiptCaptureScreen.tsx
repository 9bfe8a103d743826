import type { Expense } from '@hakobicho/domain/contract/expenses';
import type { RecognizedReceipt } from '@hakobicho/domain/contract/receipts/receipts';
import { formatYen } from '@hakobicho/domain/money';
import { type ReactNode, useState } from 'react';
import { Notice } from '../../components/Notice';
import { ReceiptCapture } from '../../features/receipts/ReceiptCapture';
import { ReceiptForm } from '../../features/receipts/ReceiptForm';
import { t } from '../../i18n/messages/receipts';
import type { ScreenProps } from '../../types/navigation';

/** Returns to the camera step after each save, since receipts are usually entered in a batch. */
export function ReceiptCaptureScreen({ navigation }: ScreenProps<'ReceiptCapture'>): ReactNode {
  const [receipt, setReceipt] = useState<RecognizedReceipt>();
  const [savedExpense, setSavedExpense] = useState<Expense>();

  function closeForm(expense?: Expense): void {
    setSavedExpense(expense);
    setReceipt(undefined);
  }

  if (receipt) return <ReceiptForm receipt={receipt} onSaved={closeForm} onRetake={() => closeForm()} />;
  return (
    <ReceiptCapture onUploaded={setReceipt}>
      {savedExpense && (
        <Notice
          tone="success"
          message={t('saved', { vendor: savedExpense.vendor, amount: formatYen(savedExpense.amount) })}
          action={{ label: t('seeExpenses'), onPress: () => navigation.popTo('Expenses') }}
        />
      )}
    </ReceiptCapture>
  );
}
