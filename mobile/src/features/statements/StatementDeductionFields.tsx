import { type deductionInput, MAX_DEDUCTIONS } from '@hakobicho/domain/contract/monthEnd/deductions';
import { UNTAXED } from '@hakobicho/domain/money';
import { DEDUCTION_KINDS, DEDUCTION_RULES } from '@hakobicho/domain/monthEnd/deductions';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import type { z } from 'zod';
import { Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { CheckboxField } from '../../components/form/CheckboxField';
import { RemovableCard } from '../../components/form/RemovableCard';
import { TextField } from '../../components/form/TextField';
import { YenField } from '../../components/form/YenField';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/statements';

type DeductionValues = z.input<typeof deductionInput>;

const BLANK_DEDUCTIONS: DeductionValues[] = [
  { kind: 'royalty', note: '', percent: '', amount: null, isRecurring: true },
  ...DEDUCTION_KINDS.map((kind) => ({
    kind,
    note: '',
    percent: null,
    amount: '',
    isRecurring: kind !== 'advance',
  })),
];

const getDeductionTitle = ({ kind, percent }: DeductionValues): string =>
  t(percent === null ? `kind.${kind}` : 'royaltyShare');

/** Edits `deductions` of the form in the enclosing `FormProvider`. */
export function StatementDeductionFields({ hasRecurringField }: { hasRecurringField?: boolean }): ReactNode {
  const { control } = useFormContext<{ deductions: DeductionValues[] }>();
  const { fields, append, remove } = useFieldArray({ control, name: 'deductions' });
  return (
    <>
      {fields.map((field, index) => {
        const hint = t(DEDUCTION_RULES[field.kind].taxRate === UNTAXED ? 'untaxedHint' : 'taxedHint');
        return (
          <RemovableCard
            key={field.id}
            title={getDeductionTitle(field)}
            removeLabel={t('removeDeduction')}
            onRemove={() => remove(index)}
          >
            {field.percent === null ? (
              <YenField
                control={control}
                name={`deductions.${index}.amount`}
                label={t('amount')}
                hint={hint}
                isRequired
              />
            ) : (
              <TextField
                control={control}
                name={`deductions.${index}.percent`}
                label={t('percent')}
                hint={hint}
                keyboard="decimal"
                unit="%"
                isRequired
              />
            )}
            <TextField control={control} name={`deductions.${index}.note`} label={tCommon('note')} />
            {hasRecurringField && (
              <CheckboxField
                control={control}
                name={`deductions.${index}.isRecurring`}
                label={t('isRecurring')}
                hint={t('isRecurringHint')}
              />
            )}
          </RemovableCard>
        );
      })}
      {fields.length < MAX_DEDUCTIONS && (
        <Row className="flex-wrap gap-2">
          {BLANK_DEDUCTIONS.map((deduction, index) => (
            <Button
              key={index}
              label={getDeductionTitle(deduction)}
              icon="add"
              variant="tinted"
              onPress={() => append(deduction)}
              className="grow"
            />
          ))}
        </Row>
      )}
    </>
  );
}
