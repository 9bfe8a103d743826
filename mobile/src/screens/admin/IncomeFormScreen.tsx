import { incomeRoutes } from '@hakobicho/domain/contract/incomes';
import type { ReactNode } from 'react';
import { RecordLoader } from '../../components/form/RecordLoader';
import { IncomeForm } from '../../features/incomes/IncomeForm';
import { t } from '../../i18n/messages/incomes';
import type { ScreenProps } from '../../types/navigation';

export function IncomeFormScreen({ route }: ScreenProps<'IncomeForm'>): ReactNode {
  return (
    <RecordLoader title={t('edit')} route={incomeRoutes.get} id={route.params?.id}>
      {(income) => <IncomeForm income={income} />}
    </RecordLoader>
  );
}
