import { type invoiceInput, MAX_INVOICE_LINES } from '@hakobicho/domain/contract/invoices';
import type { ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FieldError, FieldRow } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { YenField } from '../../components/form/YenField';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/invoices';
import { getTaxRateOptions } from '../expenses/options';
import { BLANK_LINE, proposeDates } from './formValues';

export function InvoiceLineFields({ form }: { form: SchemaForm<typeof invoiceInput> }): ReactNode {
  const { control, getValues } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const { errors } = useFormState({ control });

  function addLine(): void {
    const { workFrom, workTo } = getValues('lines')?.at(-1) ?? proposeDates(getValues('issueDate'));
    append({ ...BLANK_LINE, workFrom, workTo });
  }

  return (
    <Section title={t('lines')}>
      {fields.map(({ id }, index) => (
        <Card key={id} role="group" aria-label={t('line', { number: index + 1 })}>
          <Row className="-my-2 -mr-2 justify-between">
            <Text variant="strong" className="text-accent">
              {t('line', { number: index + 1 })}
            </Text>
            <IconButton icon="close" color="muted" label={t('removeLine')} onPress={() => remove(index)} />
          </Row>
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
        </Card>
      ))}
      <FieldError problem={errors.lines?.root?.message ?? errors.lines?.message} />
      {fields.length < MAX_INVOICE_LINES && (
        <Button label={t('addLine')} icon="add" variant="tinted" onPress={addLine} />
      )}
    </Section>
  );
}
