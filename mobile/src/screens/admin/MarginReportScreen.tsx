import { marginReportRoutes } from '@hakobicho/domain/contract/monthEnd/marginReport';
import { addMonths, getMonth, getMonthPeriod, getToday, getYear } from '@hakobicho/domain/dates';
import { type ReactNode, useState } from 'react';
import { useApiQuery } from '../../api/queries';
import { MonthSwitcher } from '../../components/MonthSwitcher';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { MarginReportView } from '../../features/monthEnd/MarginReportView';
import { t } from '../../i18n/messages/monthEnd';

export function MarginReportScreen(): ReactNode {
  const [month, setMonth] = useState(() => addMonths(getMonth(getToday()), -1));
  const [isYearToDate, setIsYearToDate] = useState(false);
  const { from, to } = getMonthPeriod(month);
  const query = useApiQuery(marginReportRoutes.get, {
    query: { from: isYearToDate ? `${getYear(month)}-01-01` : from, to },
  });
  const spanOptions = [
    { value: false, label: t('singleMonth') },
    { value: true, label: t('yearToDate') },
  ];
  return (
    <Screen title={t('report')} isRefreshable>
      <MonthSwitcher month={month} onChange={setMonth} />
      <SegmentedControl
        label={t('reportSpan')}
        options={spanOptions}
        value={isYearToDate}
        onChange={setIsYearToDate}
      />
      <QueryView query={query}>{(report) => <MarginReportView {...report} />}</QueryView>
    </Screen>
  );
}
