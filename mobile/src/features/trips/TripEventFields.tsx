import { MAX_TRIP_EVENTS, type tripInput } from '@hakobicho/domain/contract/safety/trips';
import type { ReactNode } from 'react';
import { type FieldPath, useFormState, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { Collapsible } from '../../components/Collapsible';
import { CheckboxField } from '../../components/form/CheckboxField';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import { getFieldDay } from '../../components/form/InstantField';
import { RepeatedFields } from '../../components/form/RepeatedFields';
import { TextField } from '../../components/form/TextField';
import { t } from '../../i18n/messages/trips';
import type { TripFieldsProps } from './TripFields';

type TimeFieldProps = TripFieldsProps & {
  name: FieldPath<z.input<typeof tripInput>>;
  label: string;
  isRequired?: boolean;
};

function TimeField(props: TimeFieldProps): ReactNode {
  return <TextField {...props} keyboard="integer" placeholder={t('timeExample')} className="flex-1" />;
}

function PlaceAndDayFields({
  control,
  path,
}: TripFieldsProps & { path: `${'rests' | 'siteWork' | 'handovers'}.${number}` }): ReactNode {
  return (
    <>
      <TextField control={control} name={`${path}.place`} label={t('place')} isRequired />
      <DateField control={control} name={`${path}.date`} label={t('day')} isRequired />
    </>
  );
}

function SiteWorkFields({ control, path }: TripFieldsProps & { path: `siteWork.${number}` }): ReactNode {
  const timePairs = [
    ['arrivedTime', 'departedTime'],
    ['appointedTime'],
    ['handlingStartTime', 'handlingEndTime'],
    ['ancillaryStartTime', 'ancillaryEndTime'],
  ] as const;
  return (
    <>
      <PlaceAndDayFields control={control} path={path} />
      {timePairs.map((names) => (
        <FieldRow key={names[0]}>
          {names.map((name) => (
            <TimeField key={name} control={control} name={`${path}.${name}`} label={t(name)} />
          ))}
        </FieldRow>
      ))}
      <TextField control={control} name={`${path}.description`} label={t('description')} />
      <CheckboxField control={control} name={`${path}.shipperConfirmed`} label={t('shipperConfirmed')} />
    </>
  );
}

/** The legal items that most trips do not have, each in a collapsible card. */
export function TripEventFields({ control }: TripFieldsProps): ReactNode {
  const [startAt, incidentSummary] = useWatch({ control, name: ['startAt', 'incidentSummary'] });
  const { errors } = useFormState({ control });
  const event = { place: '', date: getFieldDay(startAt) };
  const shared = { control, maxCount: MAX_TRIP_EVENTS };
  return (
    <>
      <RepeatedFields
        {...shared}
        name="rests"
        title={t('rests')}
        hint={t('restsHint')}
        addLabel={t('addRest')}
        newItem={{ ...event, startTime: '', endTime: '' }}
      >
        {(index) => (
          <>
            <PlaceAndDayFields control={control} path={`rests.${index}`} />
            <FieldRow>
              <TimeField
                control={control}
                name={`rests.${index}.startTime`}
                label={t('restStart')}
                isRequired
              />
              <TimeField control={control} name={`rests.${index}.endTime`} label={t('restEnd')} isRequired />
            </FieldRow>
          </>
        )}
      </RepeatedFields>
      <RepeatedFields
        {...shared}
        name="siteWork"
        title={t('siteWork')}
        hint={t('siteWorkHint')}
        addLabel={t('addSiteWork')}
        newItem={event}
      >
        {(index) => <SiteWorkFields control={control} path={`siteWork.${index}`} />}
      </RepeatedFields>
      <RepeatedFields
        {...shared}
        name="handovers"
        title={t('handovers')}
        addLabel={t('addHandover')}
        newItem={{ ...event, time: '' }}
      >
        {(index) => (
          <>
            <PlaceAndDayFields control={control} path={`handovers.${index}`} />
            <FieldRow>
              <TimeField
                control={control}
                name={`handovers.${index}.time`}
                label={t('handoverTime')}
                isRequired
              />
            </FieldRow>
          </>
        )}
      </RepeatedFields>
      <Collapsible
        title={t('incident')}
        isInitiallyOpen={Boolean(incidentSummary)}
        hasError={Boolean(errors.incidentSummary ?? errors.incidentCause)}
      >
        <TextField control={control} name="incidentSummary" label={t('incidentSummary')} multiline />
        <TextField
          control={control}
          name="incidentCause"
          label={t('incidentCause')}
          hint={t('incidentHint')}
          multiline
        />
      </Collapsible>
    </>
  );
}
