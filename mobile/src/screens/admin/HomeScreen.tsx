import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { DashboardView } from '../../features/home/DashboardView';
import { FirstStepsCard } from '../../features/home/FirstStepsCard';
import { Greeting } from '../../features/home/Greeting';
import { QuickAdd } from '../../features/home/QuickAdd';
import { ReceivablesCard } from '../../features/home/ReceivablesCard';
import { NotificationBell } from '../../features/notifications/NotificationBell';
import { TodayCard } from '../../features/safety/TodayCard';
import { TodayBoardCard } from '../../features/team/TodayBoardCard';
import { tCommon } from '../../i18n/messages/common';

export function HomeScreen(): ReactNode {
  return (
    <Screen title={tCommon('tabHome')} isRefreshable headerRight={<NotificationBell />}>
      <Greeting />
      <TodayCard />
      <TodayBoardCard />
      <FirstStepsCard isHiddenWhenDone />
      <DashboardView />
      <QuickAdd />
      <ReceivablesCard />
    </Screen>
  );
}
