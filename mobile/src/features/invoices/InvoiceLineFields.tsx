import { type lineInput, MAX_INVOICE_LINES } from '@hakobicho/domain/contract/invoices';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import type { z } from 'zod';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FieldError, FieldRow } from '../../components/form/Field';
import { RemovableCard } from '../../components/form/RemovableCard';
import { TextField } from '../../components/form/TextField';
import { YenField } from '../../components/form/YenField';
import { t } from '../../i18n/messages/invoices';
import { getTaxRateOptions } from '../expenses/options';
import { BLANK_LINE } from './formValues';

type LineValues = z.input<typeof lineInput>;

interface Props {
  /** The days of work for a first line. Later lines copy the previous line's. */
  getDefaultDays?: () => Pick<LineValues, 'workFrom' | 'workTo'>;
}

/** Edits `lines` of the form in the enclosing `FormProvider`. */
export function InvoiceLineFields({ getDefaultDays }: Props): ReactNode {
  const { control, getValues } = useFormContext<{ lines: LineValues[] }>();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const { errors } = useFormState({ control });

  function addLine(): void {
    const { workFrom, workTo } = getValues('lines').at(-1) ?? getDefaultDays?.() ?? {};
    append({ ...BLANK_LINE, workFrom, workTo });
  }

  return (
    <Section title={t('lines')}>
      {fields.map(({ id }, index) => (
        <RemovableCard
          key={id}
          title={t('line', { number: index + 1 })}
          removeLabel={t('removeLine')}
          onRemove={() => remove(index)}
        >
          <TextField
            control={control}
            name={`lines.${index}.description`}
            label={t('description')}
            isRequired
          />
          <FieldRow>
            <TextField
              control={control}
              name={`lines.${index}.qty`}
              label={t('quantity')}
              keyboard="decimal"
              selectTextOnFocus
              isRequired
              className="flex-1"
            />
            <YenField
              control={control}
              name={`lines.${index}.unitPrice`}
              label={t('unitPrice')}
              keyboard="signed"
              isRequired
              className="flex-1"
            />
          </FieldRow>
          <ChoiceField
            control={control}
            name={`lines.${index}.taxRate`}
            label={t('taxRate')}
            options={getTaxRateOptions(t('passThrough'))}
          />
          <FieldRow>
            <DateField
              control={control}
              name={`lines.${index}.workFrom`}
              label={t('workFrom')}
              className="flex-1"
            />
            <DateField
              control={control}
              name={`lines.${index}.workTo`}
              label={t('workTo')}
              className="flex-1"
            />
          </FieldRow>
        </RemovableCard>
      ))}
      <FieldError problem={errors.lines?.root?.message ?? errors.lines?.message} />
      {fields.length < MAX_INVOICE_LINES && (
        <Button label={t('addLine')} icon="add" variant="tinted" onPress={addLine} />
      )}
    </Section>
  );
}
