import {
  AUDIT_TYPES,
  type auditRequest,
  DUTY_RECORD_TYPES,
  isDutyRecordType,
} from '@hakobicho/domain/contract/safety/auditExports';
import { addMonths, getMonth, getMonthPeriod, getToday, type Period } from '@hakobicho/domain/dates';
import { addYears } from '@hakobicho/domain/safety/years';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { Field, FieldRow } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { SegmentedControl } from '../../components/SegmentedControl';
import { t } from '../../i18n/messages/auditExport';
import { t as tSafety } from '../../i18n/messages/safety';
import { useMembership } from '../../store/session';
import { useDriverFilterOptions } from '../safety/useDriverFilterOptions';

function listPeriodPresets(): (Period & { label: string })[] {
  const today = getToday();
  return [
    { label: t('thisMonth'), ...getMonthPeriod(getMonth(today)) },
    { label: t('lastMonth'), ...getMonthPeriod(addMonths(getMonth(today), -1)) },
    { label: t('oneYear'), from: addYears(today, -1), to: today },
    { label: t('threeYears'), from: addYears(today, -3), to: today },
  ];
}

export function AuditRequestFields({
  form,
  hasFormat,
}: {
  form: SchemaForm<typeof auditRequest>;
  hasFormat: boolean;
}): ReactNode {
  const { control } = form;
  const [type, from, to] = useWatch({ control, name: ['type', 'from', 'to'] });
  const types = useMembership()?.role === 'admin' ? AUDIT_TYPES : DUTY_RECORD_TYPES;
  const driverOptions = useDriverFilterOptions();
  const presets = listPeriodPresets();

  function selectPreset(index: number): void {
    const preset = presets[index];
    if (!preset) return;
    form.setValue('from', preset.from);
    form.setValue('to', preset.to, { shouldValidate: true });
  }

  return (
    <Card>
      <SelectField
        control={control}
        name="type"
        label={t('form')}
        hint={t(`retention.${type}`)}
        options={types.map((value) => ({ value, label: t(`type.${value}`) }))}
      />
      <Field label={t('period')}>
        <SegmentedControl
          label={t('period')}
          options={presets.map(({ label }, index) => ({ label, value: index }))}
          value={presets.findIndex((preset) => preset.from === from && preset.to === to)}
          onChange={selectPreset}
        />
      </Field>
      <FieldRow>
        <DateField control={control} name="from" label={tSafety('from')} isRequired className="flex-1" />
        <DateField control={control} name="to" label={tSafety('to')} isRequired className="flex-1" />
      </FieldRow>
      {driverOptions.length > 0 && isDutyRecordType(type) && (
        <SelectField
          control={control}
          name="driverUserId"
          label={tSafety('driver')}
          options={driverOptions}
        />
      )}
      {hasFormat && (
        <ChoiceField
          control={control}
          name="format"
          label={t('format')}
          options={[
            { value: 'pdf', label: 'PDF' },
            { value: 'csv', label: 'CSV' },
          ]}
        />
      )}
    </Card>
  );
}
