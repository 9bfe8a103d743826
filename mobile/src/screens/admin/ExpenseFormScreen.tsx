import { expenseRoutes } from '@hakobicho/domain/contract/expenses';
import type { ReactNode } from 'react';
import { RecordLoader } from '../../components/form/RecordLoader';
import { ExpenseForm } from '../../features/expenses/ExpenseForm';
import { t } from '../../i18n/messages/expenses';
import type { ScreenProps } from '../../types/navigation';

export function ExpenseFormScreen({ route }: ScreenProps<'ExpenseForm'>): ReactNode {
  return (
    <RecordLoader title={t('edit')} route={expenseRoutes.get} id={route.params?.id}>
      {(expense) => <ExpenseForm expense={expense} />}
    </RecordLoader>
  );
}
