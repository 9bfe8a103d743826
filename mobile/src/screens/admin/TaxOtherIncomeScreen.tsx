import type { ReactNode } from 'react';
import { OtherIncomeForm } from '../../features/tax/OtherIncomeForm';
import { TaxReturnLoader } from '../../features/tax/TaxReturnLoader';
import { t } from '../../i18n/messages/taxInterview';
import type { ScreenProps } from '../../types/navigation';

export function TaxOtherIncomeScreen({ route }: ScreenProps<'TaxOtherIncome'>): ReactNode {
  return (
    <TaxReturnLoader title={t('otherIncome')} year={route.params.year}>
      {(taxReturn) => <OtherIncomeForm taxReturn={taxReturn} />}
    </TaxReturnLoader>
  );
}
