import type { BoardEntry } from '@hakobicho/domain/contract/team/board';
import type { Day } from '@hakobicho/domain/dates';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../api/errors';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ShiftCalendarButton } from '../../features/shifts/ShiftCalendarButton';
import { useBoard } from '../../features/team/board';
import { BoardEntryCard } from '../../features/team/BoardEntryCard';
import { BoardSummary } from '../../features/team/BoardSummary';
import { formatShortDay } from '../../i18n/format';
import { t } from '../../i18n/messages/board';
import { tCommon } from '../../i18n/messages/common';
import { t as tShifts } from '../../i18n/messages/shifts';

function Board({ date, entries }: { date: Day; entries: BoardEntry[] }): ReactNode {
  const navigation = useNavigation();
  const working = entries.filter(({ status }) => status !== 'off');
  const offNames = entries.filter(({ status }) => status === 'off').map(({ displayName }) => displayName);
  if (working.length === 0) {
    const action = { label: tShifts('add'), onPress: () => navigation.navigate('ShiftForm') };
    return <EmptyState icon="people-outline" title={t('emptyTitle')} hint={t('emptyHint')} action={action} />;
  }
  return (
    <>
      <Card>
        <BoardSummary title={formatShortDay(date)} entries={entries} />
      </Card>
      {working.map((entry) => (
        <BoardEntryCard key={entry.userId} entry={entry} />
      ))}
      {offNames.length > 0 && (
        <Card className="gap-1">
          <Text variant="label">{t('status.off')}</Text>
          <Text>{offNames.join('・')}</Text>
        </Card>
      )}
    </>
  );
}

export function TodayBoardScreen(): ReactNode {
  const query = useBoard();
  return (
    <Screen title={t('title')} isRefreshable headerRight={<ShiftCalendarButton />}>
      {/* The board would otherwise look current while its polling fails. */}
      {query.isRefetchError && (
        <Notice
          tone="danger"
          message={getErrorMessage(query.error)}
          action={{ label: tCommon('retry'), onPress: query.refetch }}
        />
      )}
      <QueryView query={query}>{(board) => <Board {...board} />}</QueryView>
    </Screen>
  );
}
