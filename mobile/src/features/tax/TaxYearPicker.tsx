import { getToday } from '@hakobicho/domain/dates';
import { getDefaultTaxYear, TAX_YEARS } from '@hakobicho/domain/tax/years';
import type { ReactNode } from 'react';
import { SegmentedControl } from '../../components/SegmentedControl';
import { t } from '../../i18n/messages/tax';

/** A screen's `year` parameter, or the year that is due for filing. */
export function getYearParam(params: { year?: string } | undefined): string {
  return params?.year ?? String(getDefaultTaxYear(getToday()));
}

export function TaxYearPicker({
  year,
  onChange,
}: {
  year: string;
  onChange: (year: string) => void;
}): ReactNode {
  const options = TAX_YEARS.map((value) => ({
    value: String(value),
    label: t('yearOption', { year: value }),
  }));
  return <SegmentedControl label={t('year')} options={options} value={year} onChange={onChange} />;
}
