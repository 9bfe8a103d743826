import {
  type PendingTransfers,
  transferInput,
  transferRoutes,
} from '@hakobicho/domain/contract/monthEnd/transfers';
import { getMonth, getToday } from '@hakobicho/domain/dates';
import { formatYen } from '@hakobicho/domain/money';
import { getStatementStage } from '@hakobicho/domain/monthEnd/statement';
import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useApiQuery } from '../../api/queries';
import { Card, Section } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { DateField } from '../../components/form/DateField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { MenuGroup } from '../../components/MenuGroup';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectableList, type SelectableRow, useSelection } from '../../components/SelectableList';
import { formatAccount } from '../../features/transfers/BankAccountFields';
import { TransferActions } from '../../features/transfers/TransferActions';
import { formatDay } from '../../i18n/format';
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

/** `statements` are either all in a file or all in none. `children` are shown first. */
function TransferList({
  remitter,
  proposedDate,
  statements,
  children,
}: PropsWithChildren<PendingTransfers>): ReactNode {
  const navigation = useNavigation();
  const selection = useSelection();
  const earliestDueDate = statements[0]?.dueDate;
  const fileDate = statements[0]?.transferDate ?? null;
  const isExported = fileDate !== null;
  const form = useSchemaForm(transferInput.pick({ date: true }), { date: fileDate ?? proposedDate });

  function isSelectedByDefault({ dueDate, transferDate, hasBankAccount }: PendingStatement): boolean {
    if (isExported) return transferDate === fileDate;
    if (remitter && !hasBankAccount) return false;
    return dueDate === earliestDueDate || getMonth(dueDate) <= getMonth(proposedDate);
  }

  function toRow(statement: PendingStatement): SelectableRow {
    const { id, driverUserId, dueDate, transferDate, hasBankAccount } = statement;
    const dateLabel = transferDate
      ? t('exportedFor', { day: formatDay(transferDate) })
      : tStatements('dueOn', { day: formatDay(dueDate) });
    const stage = tStatements(`stage.${getStatementStage(statement, getToday())}`);
    return {
      id,
      title: statement.driverName,
      caption: `${dateLabel}・${stage}`,
      value: formatYen(statement.total),
      warnings: hasBankAccount ? [] : [t('missingAccount')],
      isSelectedByDefault: isSelectedByDefault(statement),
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
      footer={<TransferActions form={form} selectedStatements={selectedStatements} isExported={isExported} />}
    >
      {children}
      {isExported && <Notice tone="info" message={t('exportedNotice')} />}
      <RemitterLink remitter={remitter} />
      <Card>
        <DateField
          control={form.control}
          name="date"
          label={t('date')}
          hint={isExported ? undefined : t('fileHint')}
          isRequired
        />
      </Card>
      <Section title={t('unpaidStatements')}>
        <SelectableList rows={statements.map(toRow)} selection={selection} />
      </Section>
    </Screen>
  );
}

/** Separates the statements that a file contains from the rest, so that the next file cannot repeat them. */
function TransferGroups({ statements, ...pending }: PendingTransfers): ReactNode {
  const [prefersExported, setPrefersExported] = useState(true);
  const exported = statements.filter(({ transferDate }) => transferDate !== null);
  const notExported = statements.filter(({ transferDate }) => transferDate === null);
  const hasBothGroups = exported.length > 0 && notExported.length > 0;
  const showsExported = hasBothGroups ? prefersExported : exported.length > 0;
  const groupOptions = [
    { value: false, label: t('notExported', { statementCount: notExported.length }) },
    { value: true, label: t('exported', { statementCount: exported.length }) },
  ];
  return (
    <TransferList
      key={String(showsExported)}
      {...pending}
      statements={showsExported ? exported : notExported}
    >
      {hasBothGroups && (
        <SegmentedControl
          label={t('unpaidStatements')}
          options={groupOptions}
          value={showsExported}
          onChange={setPrefersExported}
        />
      )}
    </TransferList>
  );
}

export function TransfersScreen(): ReactNode {
  return (
    <QueryScreen title={t('title')} query={useApiQuery(transferRoutes.pending, {})}>
      {(pending) =>
        pending.statements.length > 0 ? (
          <TransferGroups {...pending} />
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
