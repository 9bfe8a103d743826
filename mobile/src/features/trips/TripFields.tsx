import type { Trip, tripInput } from '@hakobicho/domain/contract/safety/trips';
import { formatNumber } from '@hakobicho/domain/money';
import { parseNumber } from '@hakobicho/domain/normalize';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { getFieldDay, InstantField } from '../../components/form/InstantField';
import { TextField } from '../../components/form/TextField';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { Input } from '../../components/Input';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n/messages/trips';
import { SubjectFields } from '../safety/SubjectFields';

/** A longer distance is more likely an extra digit than a real trip. */
const PLAUSIBLE_DISTANCE_KM = 1000;

export type TripFieldsProps = Pick<SchemaForm<typeof tripInput>, 'control'>;

type StartProps = TripFieldsProps & { trip: Trip | undefined; onVehicleSelect: (vehicleId: string) => void };

export function StartFields({ control, trip, onVehicleSelect }: StartProps): ReactNode {
  return (
    <Card>
      <SubjectFields control={control} record={trip} onVehicleSelect={onVehicleSelect} />
      <InstantField
        control={control}
        name="startAt"
        dayLabel={t('startDay')}
        label={t('startTime')}
        isRequired
      />
      <TextField
        control={control}
        name="startKm"
        label={t('startKm')}
        keyboard="integer"
        unit="km"
        isRequired
      />
      <TextField
        control={control}
        name="startPlace"
        label={t('startPlace')}
        placeholder={t('placeExample')}
      />
    </Card>
  );
}

export function EndFields({ control, isRequired }: TripFieldsProps & { isRequired: boolean }): ReactNode {
  const [startAt, startText, endText] = useWatch({ control, name: ['startAt', 'startKm', 'endKm'] });
  const startKm = parseNumber(String(startText));
  const distanceKm = parseNumber(String(endText)) - startKm;
  const hints = [
    startKm >= 0 && t('startReading', { km: formatNumber(startKm) }),
    distanceKm >= 0 && t('distanceDriven', { km: formatNumber(distanceKm) }),
  ];
  return (
    <Card>
      <InstantField
        control={control}
        name="endAt"
        dayLabel={t('endDay')}
        label={t('endTime')}
        defaultDay={getFieldDay(startAt)}
        hint={isRequired ? undefined : t('endHint')}
        isRequired={isRequired}
      />
      <TextField
        control={control}
        name="endKm"
        label={t('endKm')}
        hint={hints.filter(Boolean).join('・') || undefined}
        keyboard="integer"
        unit="km"
        isRequired={isRequired}
      />
      {distanceKm > PLAUSIBLE_DISTANCE_KM && <Notice tone="caution" message={t('checkDigits')} />}
      <TextField control={control} name="endPlace" label={t('endPlace')} placeholder={t('placeExample')} />
    </Card>
  );
}

export function RouteFields({ control, lastStops }: TripFieldsProps & { lastStops: string[] }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'stops' });
  const [text, setText] = useState(field.value?.join('\n') ?? '');
  // An error in one stop arrives as a sparse array.
  const problem = [fieldState.error].flat().find(Boolean)?.message;

  function changeText(newText: string): void {
    setText(newText);
    field.onChange(newText.split(/[\n、]/).filter((stop) => stop.trim() !== ''));
  }

  return (
    <Card>
      <Field label={t('stops')} hint={text === '' ? t('routeIncomplete') : undefined} problem={problem}>
        <Input
          aria-label={t('stops')}
          placeholder={t('stopsHint')}
          multiline
          value={text}
          onChangeText={changeText}
          hasError={fieldState.invalid}
        />
      </Field>
      {text === '' && lastStops.length > 0 && (
        <Button
          label={t('reuseStops')}
          icon="repeat"
          variant="tinted"
          onPress={() => changeText(lastStops.join('\n'))}
        />
      )}
      <TextField control={control} name="notes" label={t('notes')} />
    </Card>
  );
}
