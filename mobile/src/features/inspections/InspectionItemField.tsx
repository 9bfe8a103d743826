import type { inspectionInput, InspectionKey } from '@hakobicho/domain/contract/safety/inspections';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Box, Row } from '../../components/Box';
import { FieldError } from '../../components/form/Field';
import { FocusTarget } from '../../components/form/FocusTarget';
import { TextField } from '../../components/form/TextField';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getItemText, t } from '../../i18n/messages/inspections';
import { playSelectionHaptic } from '../../services/haptics';

const CHOICES = [
  { ok: true, labelKey: 'ok', tone: 'success' },
  { ok: false, labelKey: 'ng', tone: 'danger' },
] as const;

type Props = Pick<SchemaForm<typeof inspectionInput>, 'control'> & { itemKey: InspectionKey; index: number };

export function InspectionItemField({ control, itemKey, index }: Props): ReactNode {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name: `items.${index}.ok` });
  const note = useWatch({ control, name: `items.${index}.note` });
  const { label, criteria } = getItemText(itemKey);

  function selectChoice(ok: boolean): void {
    playSelectionHaptic();
    field.onChange(ok);
  }

  return (
    <FocusTarget fieldRef={ref} className={['gap-2 py-3', index > 0 && 'border-t border-line']}>
      <Row className="gap-2">
        <Box className="flex-1">
          <Text variant="strong">{label}</Text>
          <Text className="text-xs text-muted">{criteria}</Text>
        </Box>
        <Row role="radiogroup" aria-label={label} className="gap-2">
          {CHOICES.map(({ ok, labelKey, tone }) => (
            <Touchable
              key={labelKey}
              role="radio"
              aria-checked={field.value === ok}
              onPress={() => selectChoice(ok)}
              className={[
                'min-w-12 items-center rounded-xl border border-line-strong',
                field.value === ok && `border-${tone} bg-${tone}-wash`,
              ]}
            >
              <Text variant="strong" className={field.value === ok ? `text-${tone}` : 'text-muted'}>
                {t(labelKey)}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Row>
      <FieldError problem={fieldState.error?.message} />
      {(field.value === false || Boolean(note)) && (
        <TextField
          control={control}
          name={`items.${index}.note`}
          label={t('defectNote', { label })}
          isRequired={!field.value}
        />
      )}
    </FocusTarget>
  );
}
