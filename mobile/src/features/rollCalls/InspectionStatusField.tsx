import {
  INSPECTION_STATUSES,
  type RollCall,
  type rollCallInput,
} from '@hakobicho/domain/contract/safety/rollCalls';
import { findDutyInspection } from '@hakobicho/domain/safety/duties';
import { getInspectionStatus } from '@hakobicho/domain/safety/recordValues';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Field } from '../../components/form/Field';
import { getFieldDay } from '../../components/form/InstantField';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { SegmentedControl } from '../../components/SegmentedControl';
import { t } from '../../i18n/messages/rollCalls';
import { useCurrentMinute } from '../../services/clock';
import { useLocalRecords } from '../safety/useLocalRecords';

type Control = SchemaForm<typeof rollCallInput>['control'];

/** Null when the phone holds no inspection. The server then looks for one that someone else made. */
export function useKnownInspectionStatus(control: Control): RollCall['inspectionStatus'] {
  const [vehicleId, at] = useWatch({ control, name: ['vehicleId', 'at'] });
  const now = useCurrentMinute();
  const timestamp = at ?? now;
  const duty = { vehicleId, date: getFieldDay(timestamp), firstActivityAt: timestamp };
  const inspection = findDutyInspection(duty, useLocalRecords('inspection'));
  return inspection ? getInspectionStatus(inspection) : null;
}

export function InspectionStatusField({
  control,
  knownStatus,
}: {
  control: Control;
  knownStatus: RollCall['inspectionStatus'];
}): ReactNode {
  const { field } = useController({ control, name: 'inspectionStatus' });
  return (
    <Field label={t('inspectionStatus')}>
      <SegmentedControl
        label={t('inspectionStatus')}
        options={INSPECTION_STATUSES.map((value) => ({ value, label: t(`inspection.${value}`) }))}
        value={field.value ?? knownStatus ?? 'not_done'}
        onChange={field.onChange}
      />
    </Field>
  );
}
