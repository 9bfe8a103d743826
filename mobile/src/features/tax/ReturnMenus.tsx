import { QUESTIONS } from '@hakobicho/domain/contract/tax/answers';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuGroup } from '../../components/MenuGroup';
import { t as tBooks } from '../../i18n/messages/books';
import { t } from '../../i18n/messages/tax';
import { t as tInterview } from '../../i18n/messages/taxInterview';
import { listChoices } from './interview/choices';
import type { TaxFormProps } from './TaxReturnLoader';

const QUESTION_ICONS = {
  filing: 'document-outline',
  consumption: 'pricetag-outline',
  vehicle: 'speedometer-outline',
  deductions: 'people-outline',
  loss: 'trending-down-outline',
} as const;

export function AnswerMenu({ taxReturn: { year, answers } }: TaxFormProps): ReactNode {
  const navigation = useNavigation();
  if (!QUESTIONS.some((question) => answers[question])) return null;
  const rows = QUESTIONS.map((question) => ({
    icon: QUESTION_ICONS[question],
    label: tInterview(`${question}.name`),
    hint:
      listChoices(question, year).find(({ value }) => value === answers[question]?.choice)?.label ??
      t('unanswered'),
    onPress: () => navigation.navigate('TaxQuestion', { year: String(year), question }),
  }));
  return <MenuGroup title={t('answers')} rows={rows} />;
}

export function PreparationMenu({ year }: { year: string }): ReactNode {
  const { navigate } = useNavigation();
  return (
    <MenuGroup
      title={t('preparation')}
      rows={[
        {
          icon: 'calendar-outline',
          label: tBooks('monthlyTotals'),
          hint: tBooks('monthlyTotalsHint'),
          onPress: () => navigate('MonthlyTotals', { year }),
        },
        {
          icon: 'car-outline',
          label: tBooks('assets'),
          hint: tBooks('assetsHint'),
          onPress: () => navigate('FixedAssets'),
        },
        {
          icon: 'briefcase-outline',
          label: tInterview('otherIncome'),
          hint: tInterview('otherIncomeHint'),
          onPress: () => navigate('TaxOtherIncome', { year }),
        },
        {
          icon: 'wallet-outline',
          label: tBooks('balances'),
          hint: tBooks('balancesHint'),
          onPress: () => navigate('TaxBalances', { year }),
        },
      ]}
    />
  );
}
