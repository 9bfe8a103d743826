import { addMonths, getMonth, getMonthNumber, getToday, type Month } from '@hakobicho/domain/dates';

export const FIRST_MONTH = '2026-01';
export const PARCEL_RATES = { billRate: 190, payRate: 160 };
export const ROUTE_RATES = { billRate: 17_000, payRate: 13_500 };
export const MONTHLY_ROUTE_TOLLS = 7920;

const PARCELS_BY_MONTH = [4180, 3920, 4560, 4310, 4090, 4240, 4780, 4150, 4220, 4390, 4610, 5340];

/** Earlier months have manually entered documents. From this month on, they come from work records. */
export const getFirstWorkMonth = (): Month => addMonths(getMonth(getToday()), -1);
export const getParcelCount = (month: Month): number => PARCELS_BY_MONTH[getMonthNumber(month) - 1] ?? 0;
export const getRouteDayCount = (month: Month): number => 14 + (getMonthNumber(month) % 3);
