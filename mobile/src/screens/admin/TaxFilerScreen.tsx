import type { ReactNode } from 'react';
import { FilerForm } from '../../features/tax/FilerForm';
import { TaxReturnLoader } from '../../features/tax/TaxReturnLoader';
import { t } from '../../i18n/messages/tax';
import type { ScreenProps } from '../../types/navigation';

export function TaxFilerScreen({ route }: ScreenProps<'TaxFiler'>): ReactNode {
  return (
    <TaxReturnLoader title={t('filerTitle')} year={route.params.year}>
      {(taxReturn) => <FilerForm taxReturn={taxReturn} />}
    </TaxReturnLoader>
  );
}
