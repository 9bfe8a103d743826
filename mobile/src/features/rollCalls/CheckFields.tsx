import type { RollCall, rollCallInput } from '@hakobicho/domain/contract/safety/rollCalls';
import { HEALTH_PROBLEMS } from '@hakobicho/domain/safety/rollCall';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Box, Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckboxField } from '../../components/form/CheckboxField';
import { Field } from '../../components/form/Field';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { Input, type InputProps } from '../../components/Input';
import { t } from '../../i18n/messages/rollCalls';
import { playSelectionHaptic } from '../../services/haptics';

export const NOTHING_TO_REPORT = '異常なし';

interface Props {
  form: SchemaForm<typeof rollCallInput>;
}

interface ShortcutFieldProps extends Props, InputProps {
  name: 'alcoholMgL' | 'health' | 'vehicleRoadStatus';
  label: string;
  isRequired?: boolean;
  shortcut: { label: string; value: string };
}

/** A text field with a button that enters the usual answer. */
function ShortcutField({
  form,
  name,
  label,
  isRequired,
  shortcut,
  ...inputProps
}: ShortcutFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });

  function enterShortcut(): void {
    playSelectionHaptic();
    onChange(shortcut.value);
  }

  return (
    <Field label={label} isRequired={isRequired} problem={fieldState.error?.message}>
      <Row className="gap-2">
        <Box className="flex-1">
          <Input
            ref={ref}
            aria-label={label}
            value={String(value ?? '')}
            onChangeText={onChange}
            hasError={fieldState.invalid}
            {...inputProps}
          />
        </Box>
        <Button label={shortcut.label} variant="tinted" onPress={enterShortcut} className="min-w-24" />
      </Row>
    </Field>
  );
}

export function AlcoholFields({ form }: Props): ReactNode {
  return (
    <Card className="gap-1 pb-2">
      <ShortcutField
        form={form}
        name="alcoholMgL"
        label={t('reading')}
        isRequired
        keyboardType="decimal-pad"
        unit="mg/L"
        shortcut={{ label: t('enterZero'), value: '0.00' }}
      />
      <CheckboxField control={form.control} name="detectorUsed" label={t('detectorUsed')} className="mt-1" />
      <CheckboxField control={form.control} name="alcoholSigns" label={t('alcoholSigns')} />
    </Card>
  );
}

/** The shortcuts enter Japanese in every language, because the values are printed on audit forms. */
export function HealthFields({ form, kind }: Props & Pick<RollCall, 'kind'>): ReactNode {
  return (
    <Card className="pb-2">
      {kind === 'post' && (
        <ShortcutField
          form={form}
          name="vehicleRoadStatus"
          label={t('vehicleRoadStatus')}
          selectTextOnFocus
          shortcut={{ label: t('nothingUnusual'), value: NOTHING_TO_REPORT }}
        />
      )}
      <ShortcutField
        form={form}
        name="health"
        label={t('health')}
        shortcut={{ label: t('healthy'), value: '良好' }}
      />
      <Row className="-mt-1 flex-wrap gap-0">
        {HEALTH_PROBLEMS.map((name) => (
          <CheckboxField
            key={name}
            control={form.control}
            name={name}
            label={t(name)}
            className="min-w-38 flex-1"
          />
        ))}
      </Row>
    </Card>
  );
}
