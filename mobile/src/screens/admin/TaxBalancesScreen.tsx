import type { ReactNode } from 'react';
import { BalancesForm } from '../../features/books/BalancesForm';
import { TaxReturnLoader } from '../../features/tax/TaxReturnLoader';
import { t } from '../../i18n/messages/books';
import type { ScreenProps } from '../../types/navigation';

export function TaxBalancesScreen({ route }: ScreenProps<'TaxBalances'>): ReactNode {
  return (
    <TaxReturnLoader title={t('balances')} year={route.params.year}>
      {(taxReturn) => <BalancesForm taxReturn={taxReturn} />}
    </TaxReturnLoader>
  );
}
