import { type Client, clientRoutes } from '@hakobicho/domain/contract/clients';
import { type Honorific, HONORIFICS } from '@hakobicho/domain/invoicing/honorific';
import { MONTH_END, type Terms } from '@hakobicho/domain/invoicing/terms';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAllItems } from '../../api/queries';
import type { Option } from '../../components/Chips';
import { t } from '../../i18n/messages/clients';

export const useClients = (): UseQueryResult<Client[]> => useAllItems(clientRoutes.list, {});

export function getHonorificOptions(): Option<Honorific>[] {
  return HONORIFICS.map((value) => ({ value, label: t(`honorific.${value}`) }));
}

const formatDayNumber = (day: number): string =>
  day === MONTH_END ? t('monthEnd') : t('dayNumber', { day });

/** Month end comes first because it is the most common choice. */
export function getDayNumberOptions(): Option<number>[] {
  return Array.from({ length: MONTH_END }, (_, index) => MONTH_END - index).map((value) => ({
    value,
    label: formatDayNumber(value),
  }));
}

export function getMonthOffsetOptions(): Option<number>[] {
  return t('monthOffsets')
    .split(',')
    .map((label, value) => ({ value, label }));
}

export function formatTerms({ closingDay, paymentMonths, paymentDay }: Terms): string {
  return t('termsSummary', {
    closingDay: formatDayNumber(closingDay),
    paymentMonth: getMonthOffsetOptions()[paymentMonths]?.label ?? '',
    paymentDay: formatDayNumber(paymentDay),
  });
}
