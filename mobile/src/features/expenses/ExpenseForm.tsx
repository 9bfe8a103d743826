import {
  type Expense,
  expenseInput,
  type ExpenseInput,
  expenseRoutes,
} from '@hakobicho/domain/contract/expenses';
import { getToday } from '@hakobicho/domain/dates';
import { resolveExpenseTax } from '@hakobicho/domain/expenses/tax';
import { STANDARD_RATE } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { useRecordEditor } from '../../components/form/useRecordEditor';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { t } from '../../i18n/messages/expenses';
import { DuplicateWarning } from './DuplicateWarning';
import { ExpenseFields } from './ExpenseFields';

function getDefaultValues(expense: Expense | undefined): Partial<ExpenseInput> {
  if (!expense)
    return {
      date: getToday(),
      category: 'fuel',
      taxRate: STANDARD_RATE,
      supplierRegistered: true,
      vehicleId: null,
    };
  // A calculated tax is left blank, so that it follows a changed amount.
  const isTaxCalculated = resolveExpenseTax({ ...expense, tax: null }).tax === expense.tax;
  return { ...expense, tax: isTaxCalculated ? null : expense.tax };
}

export function ExpenseForm({ expense }: { expense: Expense | undefined }): ReactNode {
  const form = useSchemaForm(expenseInput, getDefaultValues(expense));
  const { saveRecord, deletion, reasonField } = useRecordEditor(expenseRoutes, expense?.id);
  return (
    <FormScreen title={t(expense ? 'edit' : 'add')} form={form} onSubmit={saveRecord} deletion={deletion}>
      {!expense && <DuplicateWarning control={form.control} />}
      <ExpenseFields form={form} />
      {reasonField}
    </FormScreen>
  );
}
