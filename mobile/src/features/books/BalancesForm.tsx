import { balancesAnswer } from '@hakobicho/domain/contract/tax/answers';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { CheckboxField } from '../../components/form/CheckboxField';
import { FieldRow } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { YenField } from '../../components/form/YenField';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/books';
import { OptionalAmountField } from '../tax/fields';
import { saveAnswers, type TaxFormProps } from '../tax/TaxReturnLoader';

const BALANCE_NAMES = ['bank', 'cash', 'loan'] as const;

export function BalancesForm({ taxReturn }: TaxFormProps): ReactNode {
  const form = useSchemaForm(balancesAnswer, taxReturn.answers.balances ?? balancesAnswer.parse({}));
  const { control } = form;
  return (
    <FormScreen
      title={t('balances')}
      form={form}
      onSubmit={(balances) => saveAnswers(taxReturn, { balances })}
    >
      <Text variant="caption">{t('balancesIntro', { year: taxReturn.year })}</Text>
      {BALANCE_NAMES.map((name) => (
        <Card key={name} role="group" aria-label={t(`balance.${name}`)}>
          <Text variant="strong">{t(`balance.${name}`)}</Text>
          <FieldRow>
            <OptionalAmountField
              control={control}
              name={`${name}.opening`}
              label={t('opening')}
              className="flex-1"
            />
            <YenField control={control} name={`${name}.closing`} label={t('closing')} className="flex-1" />
          </FieldRow>
        </Card>
      ))}
      <Card>
        <Text variant="caption">{t('openingHint')}</Text>
        <OptionalAmountField control={control} name="openingReceivable" label={t('openingReceivable')} />
        <OptionalAmountField control={control} name="openingPayable" label={t('openingPayable')} />
      </Card>
      <Card>
        <CheckboxField
          control={control}
          name="isPassThroughExpensed"
          label={t('isPassThroughExpensed')}
          hint={t('isPassThroughExpensedHint')}
        />
      </Card>
    </FormScreen>
  );
}
