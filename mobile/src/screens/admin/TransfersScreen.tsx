import {
  type PendingTransfers,
  transferInput,
  transferRoutes,
} from '@hakobicho/domain/contract/monthEnd/transfers';
import { getMonth, getToday } from '@hakobicho/domain/dates';
import { formatYen } from '@hakobicho/domain/money';
import { getStatementStage } from '@hakobicho/domain/monthEnd/statement';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { Card, Section } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { DateField } from '../../components/form/DateField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { MenuGroup } from '../../components/MenuGroup';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SelectableList, type SelectableRow, useSelection } from '../../components/SelectableList';
import { formatAccount } from '../../features/transfers/BankAccountFields';
import { TransferActions } from '../../features/transfers/TransferActions';
import { formatDay, formatInstant } from '../../i18n/format';
import { t as tStatements } from '../../i18n/messages/statements';
import { t } from '../../i18n/messages/transfers';

type PendingStatement = PendingTransfers['statements'][number];

function RemitterLink({ remitter }: Pick<PendingTransfers, 'remitter'>): ReactNode {
  const navigation = useNavigation();
  const hint = formatAccount(remitter?.bankAccount);
  return (
    <MenuGroup
      rows={[
        { icon: 'card-outline', label: t('remitter'), hint, onPress: () => navigation.navigate('Remitter') },
      ]}
    />
  );
}

function TransferList({ remitter, proposedDate, statements }: PendingTransfers): ReactNode {
  const navigation = useNavigation();
  const selection = useSelection();
  const form = useSchemaForm(transferInput.pick({ date: true }), { date: proposedDate });
  const earliestDueDate = statements[0]?.dueDate;

  function toRow(statement: PendingStatement): SelectableRow {
    const { id, driverUserId, dueDate, exportedAt, hasBankAccount } = statement;
    const stage = tStatements(`stage.${getStatementStage(statement, getToday())}`);
    return {
      id,
      title: statement.driverName,
      caption: `${tStatements('dueOn', { day: formatDay(dueDate) })}・${stage}`,
      value: formatYen(statement.total),
      warnings: [
        ...(hasBankAccount ? [] : [t('missingAccount')]),
        ...(exportedAt ? [t('exportedAt', { time: formatInstant(exportedAt) })] : []),
      ],
      isSelectedByDefault: dueDate === earliestDueDate || getMonth(dueDate) <= getMonth(proposedDate),
      onOpen: () =>
        hasBankAccount
          ? navigation.navigate('StatementDetail', { id })
          : navigation.navigate('PayeeProfile', { id: driverUserId }),
    };
  }

  const selectedStatements = statements.filter((statement) => selection.isSelected(toRow(statement)));
  return (
    <Screen
      title={t('title')}
      isRefreshable
      footer={<TransferActions form={form} selectedStatements={selectedStatements} />}
    >
      <RemitterLink remitter={remitter} />
      <Card>
        <DateField control={form.control} name="date" label={t('date')} hint={t('fileHint')} isRequired />
      </Card>
      <Section title={t('unpaidStatements')}>
        <SelectableList rows={statements.map(toRow)} selection={selection} />
      </Section>
    </Screen>
  );
}

export function TransfersScreen(): ReactNode {
  return (
    <QueryScreen title={t('title')} query={useApiQuery(transferRoutes.pending, {})}>
      {(pending) =>
        pending.statements.length > 0 ? (
          <TransferList {...pending} />
        ) : (
          <Screen title={t('title')} isRefreshable>
            <RemitterLink remitter={pending.remitter} />
            <EmptyState icon="swap-horizontal-outline" title={t('emptyTitle')} hint={t('emptyHint')} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
