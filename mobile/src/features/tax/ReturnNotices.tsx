import { getToday } from '@hakobicho/domain/dates';
import { FILING_CALENDAR } from '@hakobicho/domain/tax/years';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n/messages/tax';
import { useFeatureGate } from '../billing/useFeatureGate';
import type { TaxFormProps } from './TaxReturnLoader';

/** Says why a year's documents should not be filed as they are. */
export function ReturnNotices({ taxReturn: { year, answers, changedSince } }: TaxFormProps): ReactNode {
  const navigation = useNavigation();
  const { runIfAvailable } = useFeatureGate('tax_filing');
  const { isEstimate, incomeTaxDeadline } = FILING_CALENDAR[year];
  const isLateBlueReturn =
    getToday() > incomeTaxDeadline && answers.filing?.choice === 'blue' && !answers.filing.wasFiledOnTime;
  const action = {
    label: t('regenerate'),
    onPress: () => runIfAvailable(() => navigation.navigate('TaxPreview', { year: String(year) })),
  };
  return (
    <>
      {changedSince && <Notice tone="caution" message={t(`changed.${changedSince}`)} action={action} />}
      {isEstimate && <Notice tone="caution" message={t('estimateNotice')} />}
      {isLateBlueReturn && <Notice tone="caution" message={t('lateNotice')} />}
    </>
  );
}
