import {
  type Expense,
  expenseInput,
  type ExpenseInput,
  expenseRoutes,
} from '@hakobicho/domain/contract/expenses';
import type { RecognizedReceipt } from '@hakobicho/domain/contract/receipts/receipts';
import { getDefaultTaxRate } from '@hakobicho/domain/expenses/categories';
import { STANDARD_RATE } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { FormScreen } from '../../components/form/FormScreen';
import { useRecordEditor } from '../../components/form/useRecordEditor';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/receipts';
import { requestConfirmation } from '../../store/confirmation';
import { DuplicateWarning } from '../expenses/DuplicateWarning';
import { ExpenseFields } from '../expenses/ExpenseFields';

interface Props {
  receipt: RecognizedReceipt;
  onSaved: (expense: Expense) => void;
  onRetake: () => void;
}

function getDefaultValues({
  id,
  isRecognized,
  doubtfulFields,
  ...fields
}: RecognizedReceipt): Partial<ExpenseInput> {
  return {
    taxRate: fields.category ? getDefaultTaxRate(fields.category) : STANDARD_RATE,
    supplierRegistered: true,
    vehicleId: null,
    receiptId: id,
    ...Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null)),
  };
}

export function ReceiptForm({ receipt, onSaved, onRetake }: Props): ReactNode {
  const form = useSchemaForm(expenseInput, getDefaultValues(receipt));
  const { dirtyFields } = useFormState({ control: form.control });
  const { saveRecord } = useRecordEditor(expenseRoutes, undefined);

  function confirmRetake(): void {
    if (Object.keys(dirtyFields).length === 0) return onRetake();
    requestConfirmation({
      title: tCommon('discardTitle'),
      message: tCommon('discardMessage'),
      confirmLabel: t('retake'),
      isDestructive: true,
      onConfirm: onRetake,
    });
  }

  return (
    <FormScreen
      title={t('review')}
      headerRight={
        <IconButton icon="camera-outline" color="accent" label={t('retake')} onPress={confirmRetake} />
      }
      form={form}
      onSubmit={saveRecord}
      onSuccess={onSaved}
    >
      {!receipt.isRecognized && <Notice tone="caution" message={t('notRecognized')} />}
      <DuplicateWarning control={form.control} />
      <ExpenseFields form={form} receipt={receipt} />
    </FormScreen>
  );
}
