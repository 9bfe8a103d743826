import { day, month as monthField } from '@hakobicho/domain/contract/fields';
import { formatPeriod, getMonth, getMonthPeriod, getToday } from '@hakobicho/domain/dates';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Checkbox } from '../../components/Checkbox';
import { Chips } from '../../components/Chips';
import { MonthSwitcher } from '../../components/MonthSwitcher';
import { Text } from '../../components/Text';
import { useMemberOptions } from '../../features/team/useMembers';
import { WorkRecordList } from '../../features/workRecords/WorkRecordList';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/workRecords';
import { useMembership } from '../../store/session';
import type { ScreenProps } from '../../types/navigation';

const periodParams = z.object({ from: day, to: day });

export function WorkRecordsScreen({ navigation, route }: ScreenProps<'WorkRecords'>): ReactNode {
  const membership = useMembership();
  const driverUserId = route.params?.driverUserId;
  const month = monthField.safeParse(route.params?.month).data ?? getMonth(getToday());
  const fixedPeriod = periodParams.safeParse(route.params).data;
  const period = fixedPeriod ?? getMonthPeriod(month);
  const isUnassignedOnly = route.params?.filter === 'unassigned';
  const driverOptions = useMemberOptions(driverUserId);
  const isAdmin = membership?.role === 'admin';
  const addAction = {
    label: t('add'),
    onPress: () => navigation.navigate('WorkRecordForm', { driverUserId }),
  };
  return (
    <WorkRecordList
      title={t('title')}
      filter={{ ...period, driverUserId, hasAssignment: isUnassignedOnly ? false : undefined }}
      add={membership?.status === 'active' ? addAction : undefined}
    >
      {fixedPeriod ? (
        <Text variant="strong" className="text-center">
          {formatPeriod(fixedPeriod)}
        </Text>
      ) : (
        <MonthSwitcher month={month} onChange={(selected) => navigation.setParams({ month: selected })} />
      )}
      {isAdmin && driverOptions.length > 1 && (
        <Chips
          options={[{ value: undefined, label: tCommon('all') }, ...driverOptions]}
          value={driverUserId}
          onChange={(selected) => navigation.setParams({ driverUserId: selected })}
        />
      )}
      {isAdmin && (
        <Checkbox
          label={t('unassignedOnly')}
          isChecked={isUnassignedOnly}
          onChange={(isChecked) => navigation.setParams({ filter: isChecked ? 'unassigned' : undefined })}
        />
      )}
    </WorkRecordList>
  );
}
