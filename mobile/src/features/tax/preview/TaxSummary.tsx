import type { TaxPreview } from '@hakobicho/domain/contract/tax/preview';
import { formatYen } from '@hakobicho/domain/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Box } from '../../../components/Box';
import { Card, Section } from '../../../components/Card';
import { DetailRows } from '../../../components/DetailRows';
import { Notice } from '../../../components/Notice';
import { StatCard } from '../../../components/StatCard';
import { t } from '../../../i18n/messages/tax';

export interface PreviewProps {
  year: string;
  preview: TaxPreview;
}

const getIncomeTaxLabel = (payable: number): string => t(payable < 0 ? 'incomeTaxRefund' : 'incomeTaxToPay');
const formatSubtraction = (amount: number): string | null => (amount === 0 ? null : formatYen(-amount));

export function TaxTotals({
  preview: { isBlue, incomeTax, consumptionTax },
}: Pick<PreviewProps, 'preview'>): ReactNode {
  const consumptionCard = consumptionTax
    ? {
        label: t(consumptionTax.totalPayable < 0 ? 'consumptionTaxRefund' : 'consumptionTaxToPay'),
        value: formatYen(Math.abs(consumptionTax.totalPayable)),
        note: t(`method.${consumptionTax.method}`),
      }
    : { label: t('consumptionTax'), value: t('noReturn'), note: t('exempt') };
  return (
    <Box className="flex-row flex-wrap gap-3">
      <StatCard
        icon="person-outline"
        label={getIncomeTaxLabel(incomeTax.payable)}
        value={formatYen(Math.abs(incomeTax.payable))}
        note={t(isBlue ? 'blue' : 'white')}
      />
      <StatCard icon="pricetag-outline" tone="info" {...consumptionCard} />
    </Box>
  );
}

export function OtherIncomeNotice({
  year,
  preview: { salary, withheld, prepaidTax, interimTax },
}: PreviewProps): ReactNode {
  const navigation = useNavigation();
  const action = {
    label: t('enterOtherIncome'),
    onPress: () => navigation.navigate('TaxOtherIncome', { year }),
  };
  if (salary + prepaidTax + interimTax === 0)
    return <Notice tone="caution" message={t('noOtherIncome')} action={action} />;
  const amounts = {
    salary: formatYen(salary),
    withheld: formatYen(withheld),
    prepaid: formatYen(prepaidTax),
    interim: formatYen(interimTax),
  };
  return <Notice tone="info" message={t('otherIncomeEntered', amounts)} action={action} />;
}

export function IncomeTaxBreakdown({ preview }: Pick<PreviewProps, 'preview'>): ReactNode {
  const { incomeTax } = preview;
  return (
    <Section title={t('calculation')}>
      <Card>
        <DetailRows
          rows={[
            { label: t('revenue'), value: formatYen(preview.revenue) },
            { label: t('expenses'), value: formatSubtraction(preview.expenses) },
            { label: t('blueDeduction'), value: formatSubtraction(incomeTax.blueDeduction) },
            { label: t('businessIncome'), value: formatYen(incomeTax.businessIncome), isTotal: true },
            {
              label: t('salaryIncome'),
              value: preview.salary > 0 ? formatYen(incomeTax.salaryIncome) : null,
            },
            { label: t('lossDeducted'), value: formatSubtraction(incomeTax.lossDeducted) },
            { label: t('totalDeductions'), value: formatSubtraction(incomeTax.totalDeductions) },
            { label: t('taxableIncome'), value: formatYen(incomeTax.taxableIncome), isTotal: true },
            { label: t('taxWithSurtax'), value: formatYen(incomeTax.taxWithSurtax) },
            { label: t('alreadyPaid'), value: formatSubtraction(preview.withheld + preview.prepaidTax) },
            {
              label: getIncomeTaxLabel(incomeTax.payable),
              value: formatYen(Math.abs(incomeTax.payable)),
              isTotal: true,
            },
          ]}
        />
      </Card>
    </Section>
  );
}
