import { month } from '@hakobicho/domain/contract/fields';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { DashboardView } from '../../features/home/DashboardView';
import { t } from '../../i18n/messages/assistant';
import type { ScreenProps } from '../../types/navigation';

export function MonthlySummaryScreen({ route }: ScreenProps<'MonthlySummary'>): ReactNode {
  const initialMonth = month.safeParse(route.params.id).data;
  return (
    <Screen title={t('monthlySummary')} isRefreshable>
      <DashboardView key={initialMonth} initialMonth={initialMonth} />
    </Screen>
  );
}
