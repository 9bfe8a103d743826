import { assetInput, DEPRECIATION_METHODS } from '@hakobicho/domain/contract/tax/assets';
import { formatYen } from '@hakobicho/domain/money';
import { buildDepreciationSchedule } from '@hakobicho/domain/tax/rules/depreciation';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { Collapsible } from '../../components/Collapsible';
import { DetailRows } from '../../components/DetailRows';
import { CheckboxField } from '../../components/form/CheckboxField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { YenField } from '../../components/form/YenField';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/books';
import { tCommon } from '../../i18n/messages/common';

type Props = Pick<SchemaForm<typeof assetInput>, 'control'>;

export function DepreciationFields({ control }: Props): ReactNode {
  const methodOptions = DEPRECIATION_METHODS.map((value) => ({ value, label: t(`method.${value}`) }));
  return (
    <Card>
      <TextField
        control={control}
        name="statutoryYears"
        label={t('statutoryYears')}
        hint={t('statutoryYearsHint')}
        unit={t('years')}
        keyboard="integer"
        isRequired
      />
      <TextField
        control={control}
        name="elapsedMonths"
        label={t('elapsedMonths')}
        hint={t('elapsedMonthsHint')}
        unit={t('months')}
        keyboard="integer"
      />
      <ChoiceField
        control={control}
        name="method"
        label={t('method')}
        hint={t('methodHint')}
        options={methodOptions}
      />
    </Card>
  );
}

export function AssetDetailFields({ control, isFromExpense }: Props & { isFromExpense: boolean }): ReactNode {
  const { errors, defaultValues } = useFormState({ control });
  return (
    <>
      <Collapsible
        title={tCommon('moreDetails')}
        hasError={Boolean(errors.convertedOn || errors.businessPercent)}
      >
        <TextField
          control={control}
          name="businessPercent"
          label={t('businessPercent')}
          hint={t('businessPercentHint')}
          unit="%"
          keyboard="integer"
        />
        {!isFromExpense && <DateField control={control} name="convertedOn" label={t('convertedOn')} />}
        {!isFromExpense && (
          <CheckboxField control={control} name="supplierRegistered" label={t('sellerRegistered')} />
        )}
      </Collapsible>
      <Collapsible
        title={t('disposal')}
        isInitiallyOpen={Boolean(defaultValues?.disposedOn)}
        hasError={Boolean(errors.disposedOn || errors.salePrice)}
      >
        <DateField control={control} name="disposedOn" label={t('disposedOn')} />
        <YenField control={control} name="salePrice" label={t('salePrice')} />
      </Collapsible>
    </>
  );
}

export function SchedulePreview({ control }: Props): ReactNode {
  const asset = assetInput.safeParse(useWatch({ control })).data;
  if (!asset) return null;
  const rows = buildDepreciationSchedule(asset).map(({ year, depreciation }) => ({
    label: t('scheduleYear', { year }),
    value: formatYen(depreciation),
  }));
  return (
    <Card>
      <Text variant="label">{t('schedule')}</Text>
      <DetailRows rows={rows} />
    </Card>
  );
}
