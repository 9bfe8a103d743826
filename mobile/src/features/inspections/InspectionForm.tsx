import {
  type Inspection,
  INSPECTION_KEYS,
  inspectionInput,
  type InspectionInput,
} from '@hakobicho/domain/contract/safety/inspections';
import { getToday } from '@hakobicho/domain/dates';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/inspections';
import { t as tSafety } from '../../i18n/messages/safety';
import { playSelectionHaptic } from '../../services/haptics';
import type { DutyFormParams } from '../../types/navigation';
import { RejectionNotice } from '../queue/QueueStatus';
import { useQueueEditor } from '../queue/useQueueEditor';
import { FlowProgress } from '../safety/FlowProgress';
import { type SavedStep, useStepCompletion } from '../safety/stepNavigation';
import { SubjectFields, useDefaultSubject } from '../safety/SubjectFields';
import { InspectionItemField } from './InspectionItemField';

export function InspectionForm({
  inspection,
  params,
}: {
  inspection: Inspection | undefined;
  params: DutyFormParams;
}): ReactNode {
  const subject = useDefaultSubject(params);
  const form = useSchemaForm(
    inspectionInput,
    inspection ?? {
      ...subject,
      date: params.date ?? getToday(),
      items: INSPECTION_KEYS.map((key) => ({ key, note: '' })),
    },
  );
  const { control } = form;
  const { saveRecord, reasonField } = useQueueEditor('inspection', inspection?.id, inspection);
  const [items, repairNote] = useWatch({ control, name: ['items', 'repairNote'] });
  const hasDefect = items.some(({ ok }) => ok === false);
  const completion = useStepCompletion('inspection', params, !hasDefect);

  /** Skips failed items, so that an accidental tap cannot overwrite a defect. */
  function markItemsOk(): void {
    playSelectionHaptic();
    for (const [index, { ok }] of items.entries())
      form.setValue(`items.${index}.ok`, ok ?? true, { shouldDirty: true, shouldValidate: true });
  }

  async function saveInspection(input: InspectionInput): Promise<SavedStep> {
    return { ...input, id: await saveRecord(input), passed: !hasDefect };
  }

  return (
    <FormScreen
      title={tSafety('type.inspection')}
      form={form}
      onSubmit={saveInspection}
      summary={hasDefect && <Notice tone="caution" message={t('repairFirst')} />}
      {...completion}
    >
      {params.flow && <FlowProgress step="inspection" />}
      <RejectionNotice recordId={inspection?.id} />
      <Card>
        <SubjectFields control={control} record={inspection} />
        {!params.flow && <DateField control={control} name="date" label={t('date')} isRequired />}
      </Card>
      <Button
        label={t(hasDefect ? 'markRestOk' : 'markAllOk')}
        icon="checkmark-done"
        variant="tinted"
        onPress={markItemsOk}
        className="min-h-14"
      />
      <Card className="gap-0 py-1">
        {items.map(({ key }, index) => (
          <InspectionItemField key={key} control={control} itemKey={key} index={index} />
        ))}
      </Card>
      <Text className="px-1 text-xs text-muted">{t('notFittedHint')}</Text>
      {(hasDefect || Boolean(repairNote)) && (
        <Card>
          <TextField control={control} name="repairNote" label={t('repairNote')} multiline />
        </Card>
      )}
      {reasonField}
    </FormScreen>
  );
}
