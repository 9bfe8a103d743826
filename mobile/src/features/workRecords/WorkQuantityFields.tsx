import { QUANTITY_FIELDS, type WorkUnit } from '@hakobicho/domain/monthEnd/rates';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { FieldRow } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { YenField } from '../../components/form/YenField';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/workRecords';
import type { workFormInput } from './workFormInput';

interface Props extends Pick<SchemaForm<typeof workFormInput>, 'control'> {
  unit: WorkUnit | undefined;
}

export function WorkQuantityFields({ control, unit }: Props): ReactNode {
  const renderQuantity = (name: 'deliveries' | 'hours' | 'runs'): ReactNode => (
    <TextField
      control={control}
      name={name}
      label={t(name)}
      unit={t(`suffix.${name}`)}
      keyboard={name === 'hours' ? 'decimal' : 'integer'}
      isRequired={unit !== undefined && QUANTITY_FIELDS[unit] === name}
      selectTextOnFocus
      className="flex-1"
    />
  );
  return (
    <Card>
      {unit === 'run' && <FieldRow>{renderQuantity('runs')}</FieldRow>}
      <FieldRow>
        {renderQuantity('deliveries')}
        {renderQuantity('hours')}
      </FieldRow>
      <YenField
        control={control}
        name="tolls"
        label={t('tolls')}
        hint={unit && t('tollsHint')}
        selectTextOnFocus
      />
      <TextField control={control} name="note" label={tCommon('note')} />
    </Card>
  );
}
