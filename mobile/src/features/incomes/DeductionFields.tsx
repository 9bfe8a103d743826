import { yen } from '@hakobicho/domain/contract/fields';
import {
  calculateNetIncome,
  type incomeInput,
  MAX_INCOME_DEDUCTIONS,
} from '@hakobicho/domain/contract/incomes';
import { formatYen } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { SelectField } from '../../components/form/SelectField';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { YenField } from '../../components/form/YenField';
import { IconButton } from '../../components/IconButton';
import { t as tExpenses } from '../../i18n/messages/expenses';
import { t } from '../../i18n/messages/incomes';
import { getCategoryOptions } from '../expenses/options';

type Props = Pick<SchemaForm<typeof incomeInput>, 'control'>;

export function DeductionFields({ control }: Props): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'deductions' });
  return (
    <Section title={t('deductions')}>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Row className="items-end gap-1">
            <SelectField
              control={control}
              name={`deductions.${index}.category`}
              label={tExpenses('category')}
              options={getCategoryOptions()}
              className="flex-1"
            />
            <IconButton
              icon="trash-outline"
              color="muted"
              label={t('removeDeduction')}
              onPress={() => remove(index)}
            />
          </Row>
          <YenField control={control} name={`deductions.${index}.amount`} label={t('deductionAmount')} />
        </Card>
      ))}
      {fields.length < MAX_INCOME_DEDUCTIONS && (
        <Button
          label={t('addDeduction')}
          icon="add"
          variant="tinted"
          onPress={() => append({ category: 'fees', amount: '' })}
        />
      )}
    </Section>
  );
}

const parseAmount = (input: unknown): number => yen.safeParse(input).data ?? 0;

export function NetIncome({ control }: Props): ReactNode {
  const [gross, tolls, deductions = []] = useWatch({ control, name: ['gross', 'tolls', 'deductions'] });
  const netIncome = calculateNetIncome({
    gross: parseAmount(gross),
    tolls: parseAmount(tolls),
    deductions: deductions.map(({ amount }) => ({ amount: parseAmount(amount) })),
  });
  return <DetailRows rows={[{ label: t('net'), value: formatYen(netIncome), isTotal: true }]} />;
}
