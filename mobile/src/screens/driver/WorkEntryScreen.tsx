import { getMonth, getMonthPeriod, getToday } from '@hakobicho/domain/dates';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { MenuGroup } from '../../components/MenuGroup';
import { MonthSwitcher } from '../../components/MonthSwitcher';
import { QueueBanner } from '../../features/queue/QueueStatus';
import { WorkRecordList } from '../../features/workRecords/WorkRecordList';
import { tCommon } from '../../i18n/messages/common';
import { t as tStatements } from '../../i18n/messages/statements';
import { t } from '../../i18n/messages/workRecords';
import { useIsFormerMember } from '../../store/session';

export function WorkEntryScreen(): ReactNode {
  const navigation = useNavigation();
  const isActive = !useIsFormerMember();
  const currentMonth = getMonth(getToday());
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const month = selectedMonth ?? currentMonth;

  function openForm(): void {
    setSelectedMonth(undefined);
    navigation.navigate('WorkRecordForm');
  }

  return (
    <WorkRecordList
      title={tCommon('tabWorkEntry')}
      filter={getMonthPeriod(month)}
      isPersisted={month === currentMonth}
      footer={isActive && <Button label={t('add')} icon="add" onPress={openForm} />}
    >
      <QueueBanner />
      <MenuGroup
        rows={[
          {
            icon: 'reader-outline',
            label: tStatements('title'),
            onPress: () => navigation.navigate('Statements'),
          },
        ]}
      />
      <MonthSwitcher month={month} onChange={setSelectedMonth} />
    </WorkRecordList>
  );
}
