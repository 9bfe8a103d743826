import type { ClosingOverview, DriverDay } from '@hakobicho/domain/contract/monthEnd/closing';
import { getMonth } from '@hakobicho/domain/dates';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { MenuGroup, type MenuRow } from '../../components/MenuGroup';
import { Notice } from '../../components/Notice';
import { formatShortDay } from '../../i18n/format';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/monthEnd';
import { useMemberNames } from '../team/useMembers';

const DAYS_PER_PAGE = 10;

interface DayCheckProps {
  messageKey: 'shiftsWithoutWork' | 'repeatedWork' | 'unassignedWork';
  days: DriverDay[];
  onOpenDay: (day: DriverDay) => void;
}

function DayCheck({ messageKey, days, onOpenDay }: DayCheckProps): ReactNode {
  const getMemberName = useMemberNames();
  const [visibleCount, setVisibleCount] = useState(0);
  if (days.length === 0) return null;
  const isExpanded = visibleCount > 0;
  const rows = days.slice(0, visibleCount).map((day): MenuRow => ({
    icon: 'calendar-outline',
    tone: 'caution',
    label: `${formatShortDay(day.date)} ${getMemberName(day.driverUserId)}`,
    onPress: () => onOpenDay(day),
  }));
  return (
    <>
      <Notice
        tone="caution"
        message={t(messageKey, { dayCount: days.length })}
        action={{
          label: isExpanded ? tCommon('close') : t('showDays'),
          onPress: () => setVisibleCount(isExpanded ? 0 : DAYS_PER_PAGE),
        }}
      />
      <MenuGroup rows={rows} />
      {isExpanded && visibleCount < days.length && (
        <Button
          label={t('showMore')}
          variant="text"
          onPress={() => setVisibleCount(visibleCount + DAYS_PER_PAGE)}
        />
      )}
    </>
  );
}

/** Work that is missing, repeated or unpriced. */
export function WorkChecks({ overview }: { overview: ClosingOverview }): ReactNode {
  const navigation = useNavigation();
  const openRecords = ({ driverUserId, date }: DriverDay, filter?: 'unassigned'): void =>
    navigation.navigate('WorkRecords', { driverUserId, month: getMonth(date), filter });
  return (
    <>
      <DayCheck
        messageKey="shiftsWithoutWork"
        days={overview.shiftsWithoutWork}
        onOpenDay={(day) => navigation.navigate('WorkRecordForm', day)}
      />
      <DayCheck
        messageKey="unassignedWork"
        days={overview.unassignedWork}
        onOpenDay={(day) => openRecords(day, 'unassigned')}
      />
      <DayCheck messageKey="repeatedWork" days={overview.repeatedWork} onOpenDay={openRecords} />
    </>
  );
}
