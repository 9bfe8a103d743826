import { type Day, getYear, type Month, REIWA_OFFSET } from '../dates';

export const TAX_YEARS = [2025, 2026, 2027] as const;
export type TaxYear = (typeof TAX_YEARS)[number];

interface FilingCalendar {
  opensOn: Day;
  incomeTaxDeadline: Day;
  consumptionTaxDeadline: Day;
  /** The relief for a person who is taxable only because of invoice registration. */
  reliefMethod: 'special20' | 'special30';
  /** The year's law and forms are not final. */
  isEstimate: boolean;
}

export const FILING_CALENDAR: Record<TaxYear, FilingCalendar> = {
  2025: {
    opensOn: '2026-02-16',
    incomeTaxDeadline: '2026-03-16',
    consumptionTaxDeadline: '2026-03-31',
    reliefMethod: 'special20',
    isEstimate: false,
  },
  2026: {
    opensOn: '2027-02-16',
    incomeTaxDeadline: '2027-03-15',
    consumptionTaxDeadline: '2027-03-31',
    reliefMethod: 'special20',
    isEstimate: false,
  },
  2027: {
    opensOn: '2028-02-16',
    incomeTaxDeadline: '2028-03-15',
    consumptionTaxDeadline: '2028-03-31',
    reliefMethod: 'special30',
    isEstimate: true,
  },
};

export function parseTaxYear(value: string | number | undefined): TaxYear | undefined {
  return TAX_YEARS.find((year) => String(year) === String(value));
}

/** The latest supported year that has ended by `today`. */
export function getDefaultTaxYear(today: Day): TaxYear {
  return TAX_YEARS.filter((year) => year < getYear(today)).pop() ?? TAX_YEARS[0];
}

export function listYearMonths(year: number): Month[] {
  return Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`);
}

export const formatReiwaYear = (year: number): string => `令和${year - REIWA_OFFSET}年`;
