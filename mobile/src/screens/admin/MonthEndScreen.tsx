import { month as monthField } from '@hakobicho/domain/contract/fields';
import { type ClosingOverview, closingRoutes } from '@hakobicho/domain/contract/monthEnd/closing';
import type { Month } from '@hakobicho/domain/dates';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useApiQuery } from '../../api/queries';
import { EmptyState } from '../../components/EmptyState';
import { MenuGroup } from '../../components/MenuGroup';
import { MonthSwitcher } from '../../components/MonthSwitcher';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useDrafting } from '../../features/monthEnd/useDrafting';
import { useIssuing } from '../../features/monthEnd/useIssuing';
import { WorkChecks } from '../../features/monthEnd/WorkChecks';
import { t as tInvoices } from '../../i18n/messages/invoices';
import { t } from '../../i18n/messages/monthEnd';
import { t as tTransfers } from '../../i18n/messages/transfers';
import { t as tWork } from '../../i18n/messages/workRecords';
import type { ScreenProps } from '../../types/navigation';

function NothingToClose({ hasAssignments }: Pick<ClosingOverview, 'hasAssignments'>): ReactNode {
  const navigation = useNavigation();
  if (!hasAssignments) {
    const action = { label: tWork('addAssignment'), onPress: () => navigation.navigate('AssignmentForm') };
    return (
      <EmptyState
        icon="pricetags-outline"
        title={tWork('noAssignmentsTitle')}
        hint={tWork('noAssignmentsHint')}
        action={action}
      />
    );
  }
  return (
    <>
      <EmptyState icon="checkmark-done-outline" tone="success" title={t('doneTitle')} hint={t('doneHint')} />
      <MenuGroup
        rows={[
          {
            icon: 'document-text-outline',
            label: tInvoices('title'),
            onPress: () => navigation.navigate('Invoices'),
          },
          {
            icon: 'swap-horizontal-outline',
            label: tTransfers('title'),
            onPress: () => navigation.navigate('Transfers'),
          },
          {
            icon: 'pie-chart-outline',
            label: t('report'),
            onPress: () => navigation.navigate('MarginReport'),
          },
        ]}
      />
    </>
  );
}

function MonthEndView({
  overview,
  onMonthChange,
}: {
  overview: ClosingOverview;
  onMonthChange: (month: Month) => void;
}): ReactNode {
  const drafting = useDrafting(overview);
  const issuing = useIssuing(overview.drafts);
  const hasSteps = Boolean(drafting.button || issuing.button);
  return (
    <Screen
      title={t('title')}
      isRefreshable
      footer={
        hasSteps && (
          <>
            {drafting.button}
            {issuing.button}
          </>
        )
      }
    >
      <MonthSwitcher month={overview.month} onChange={onMonthChange} />
      <WorkChecks overview={overview} />
      {issuing.content}
      {drafting.content}
      {!hasSteps && <NothingToClose hasAssignments={overview.hasAssignments} />}
    </Screen>
  );
}

export function MonthEndScreen({ navigation, route }: ScreenProps<'MonthEnd'>): ReactNode {
  const month = monthField.safeParse(route.params?.month).data;
  const query = useApiQuery(closingRoutes.overview, { query: { month } }, { keepPrevious: true });
  const proposedMonth = month === undefined && !query.isFetching ? query.data?.month : undefined;

  // Fixes the server's proposal, which otherwise moves on as soon as that month is closed.
  useEffect(() => {
    if (proposedMonth) navigation.setParams({ month: proposedMonth });
  }, [navigation, proposedMonth]);

  return (
    <QueryScreen title={t('title')} query={query}>
      {(overview) => (
        <MonthEndView
          key={overview.month}
          overview={overview}
          onMonthChange={(selected) => navigation.setParams({ month: selected })}
        />
      )}
    </QueryScreen>
  );
}
