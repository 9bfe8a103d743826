import { payeeRoutes } from '@hakobicho/domain/contract/monthEnd/payees';
import {
  type Statement,
  STATEMENT_FILTERS,
  type StatementFilter,
  statementRoutes,
} from '@hakobicho/domain/contract/monthEnd/statements';
import { formatPeriod, getMonth } from '@hakobicho/domain/dates';
import { formatYen } from '@hakobicho/domain/money';
import { getStatementPeriod } from '@hakobicho/domain/monthEnd/statement';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useApiList, useApiQuery } from '../../api/queries';
import { Chips } from '../../components/Chips';
import { ListScreen } from '../../components/ListScreen';
import { Notice } from '../../components/Notice';
import { RecordCard } from '../../components/RecordCard';
import { StatementBadges } from '../../features/statements/StatementBadges';
import { formatDay, formatMonth } from '../../i18n/format';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/statements';
import { t as tTransfers } from '../../i18n/messages/transfers';
import { useAccount, useMembership } from '../../store/session';
import type { ScreenProps } from '../../types/navigation';

function MissingAccountNotice(): ReactNode {
  const navigation = useNavigation();
  const profile = useApiQuery(payeeRoutes.profile, { params: { userId: useAccount()?.id ?? '' } }).data;
  if (!profile || profile.bankAccount) return null;
  const action = { label: tTransfers('enterProfile'), onPress: () => navigation.navigate('OwnPayeeProfile') };
  return <Notice tone="caution" message={tTransfers('profileMissing')} action={action} />;
}

function formatPaymentDate({ paidDate, dueDate }: Statement): string {
  return paidDate ? t('paidOn', { day: formatDay(paidDate) }) : t('dueOn', { day: formatDay(dueDate) });
}

export function StatementsScreen({ navigation, route }: ScreenProps<'Statements'>): ReactNode {
  const isAdmin = useMembership()?.role === 'admin';
  const [filter, setFilter] = useState<StatementFilter>();
  const filterOptions = [
    { value: undefined, label: tCommon('all') },
    ...STATEMENT_FILTERS.map((value) => ({ value, label: t(`filter.${value}`) })),
  ];
  return (
    <ListScreen
      title={t('title')}
      query={useApiList(statementRoutes.list, {
        query: { filter, driverUserId: route.params?.driverUserId },
      })}
      add={isAdmin ? { label: t('add'), onPress: () => navigation.navigate('StatementForm') } : undefined}
      empty={{
        icon: 'reader-outline',
        title: t('emptyTitle'),
        hint: t(isAdmin ? 'adminEmptyHint' : 'driverEmptyHint'),
      }}
      isFiltered={filter !== undefined}
      renderItem={(statement) => (
        <RecordCard
          title={isAdmin ? statement.driverName : formatMonth(getMonth(statement.periodEnd))}
          subtitle={formatPeriod(getStatementPeriod(statement))}
          trailing={<StatementBadges statement={statement} />}
          footer={{ label: formatPaymentDate(statement), value: formatYen(statement.total) }}
          onPress={() => navigation.navigate('StatementDetail', { id: statement.id })}
        />
      )}
    >
      {isAdmin ? (
        <Chips options={filterOptions} value={filter} onChange={setFilter} />
      ) : (
        <MissingAccountNotice />
      )}
    </ListScreen>
  );
}
