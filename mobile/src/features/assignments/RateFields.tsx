import { type assignmentInput, MAX_RATES } from '@hakobicho/domain/contract/monthEnd/assignments';
import { addMonths, getMonth, getMonthPeriod, getToday } from '@hakobicho/domain/dates';
import type { ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { FieldError, FieldRow } from '../../components/form/Field';
import { RemovableCard } from '../../components/form/RemovableCard';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { YenField } from '../../components/form/YenField';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/workRecords';

export function RateFields({ form }: { form: SchemaForm<typeof assignmentInput> }): ReactNode {
  const { control, getValues } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'rates' });
  const { errors } = useFormState({ control });

  function addRateChange(): void {
    const { from } = getMonthPeriod(addMonths(getMonth(getToday()), 1));
    append({ billRate: '', ...getValues('rates').at(-1), from });
  }

  const renderRates = (index: number): ReactNode => (
    <FieldRow>
      <YenField
        control={control}
        name={`rates.${index}.billRate`}
        label={t('billRate')}
        isRequired
        className="flex-1"
      />
      <YenField control={control} name={`rates.${index}.payRate`} label={t('payRate')} className="flex-1" />
    </FieldRow>
  );

  return (
    <Section title={t('rates')}>
      {fields.map(({ id }, index) =>
        index === 0 ? (
          <Card key={id}>
            {renderRates(index)}
            <Text className="text-xs text-muted">{t('ratesHint')}</Text>
          </Card>
        ) : (
          <RemovableCard
            key={id}
            title={t('rateChange', { number: index })}
            removeLabel={t('removeRate')}
            onRemove={() => remove(index)}
          >
            <DateField control={control} name={`rates.${index}.from`} label={t('rateFrom')} isRequired />
            {renderRates(index)}
          </RemovableCard>
        ),
      )}
      <FieldError problem={errors.rates?.root?.message ?? errors.rates?.message} />
      {fields.length < MAX_RATES && (
        <Button label={t('addRate')} icon="add" variant="tinted" onPress={addRateChange} />
      )}
    </Section>
  );
}
