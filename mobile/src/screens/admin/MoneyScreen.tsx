import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { QuickAdd } from '../../features/home/QuickAdd';
import { ReceivablesCard } from '../../features/home/ReceivablesCard';
import { ScreenMenu } from '../../features/menu/ScreenMenu';
import { MonthEndCard } from '../../features/monthEnd/MonthEndCard';
import { tCommon } from '../../i18n/messages/common';

export function MoneyScreen(): ReactNode {
  return (
    <Screen title={tCommon('tabMoney')} isRefreshable>
      <QuickAdd />
      <MonthEndCard />
      <ReceivablesCard />
      <ScreenMenu group="sales" />
      <ScreenMenu group="costs" />
      <ScreenMenu group="books" />
    </Screen>
  );
}
