import { type Trip, tripInput, type TripInput } from '@hakobicho/domain/contract/safety/trips';
import { Fragment, type ReactNode } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { t as tSafety } from '../../i18n/messages/safety';
import type { ScreenParams } from '../../types/navigation';
import { RejectionNotice } from '../queue/QueueStatus';
import { useQueueEditor } from '../queue/useQueueEditor';
import { FlowProgress } from '../safety/FlowProgress';
import { type SavedStep, useStepCompletion } from '../safety/stepNavigation';
import { RollCallWarning } from './RollCallWarning';
import { TripEventFields } from './TripEventFields';
import { EndFields, RouteFields, StartFields } from './TripFields';
import { useTripDefaults } from './useTripDefaults';

/** Each phase renders its own fields first. */
const PHASES = {
  start: { titleKey: 'step.tripStart', sections: ['start', 'route'] },
  events: { titleKey: 'type.trip', sections: ['events', 'route'] },
  end: { titleKey: 'step.tripEnd', sections: ['end', 'route', 'events', 'start'] },
  whole: { titleKey: 'type.trip', sections: ['start', 'end', 'route', 'events'] },
} as const;

type Params = NonNullable<ScreenParams['TripForm']>;

/** A phase applies only to a trip in the matching state. Any other trip is edited whole. */
function resolvePhase(trip: Trip | undefined, { phase, date }: Params): keyof typeof PHASES {
  if (phase === 'start' && !trip && !date) return phase;
  if ((phase === 'end' || phase === 'events') && trip?.endAt === null) return phase;
  return 'whole';
}

export function TripForm({ trip, params }: { trip: Trip | undefined; params: Params }): ReactNode {
  const phase = resolvePhase(trip, params);
  const isEnding = phase === 'end';
  const { defaultValues, lastStops, getOdometerKm } = useTripDefaults(trip, params, isEnding);
  const form = useSchemaForm(tripInput, defaultValues);
  const { control } = form;
  const { saveRecord, reasonField } = useQueueEditor('trip', trip?.id, trip);
  const step = isEnding ? 'tripEnd' : 'tripStart';
  const completion = useStepCompletion(step, params);

  async function saveTrip(input: TripInput): Promise<SavedStep> {
    return { ...input, id: await saveRecord(input), passed: true };
  }

  function proposeStartKm(vehicleId: string): void {
    if (!trip && !params.date) form.setValue('startKm', getOdometerKm(vehicleId));
  }

  const sections = {
    start: <StartFields control={control} trip={trip} onVehicleSelect={proposeStartKm} />,
    end: <EndFields control={control} isRequired={isEnding} />,
    route: <RouteFields control={control} lastStops={lastStops} />,
    events: <TripEventFields control={control} />,
  };
  return (
    <FormScreen title={tSafety(PHASES[phase].titleKey)} form={form} onSubmit={saveTrip} {...completion}>
      {params.flow && <FlowProgress step={step} />}
      <RejectionNotice recordId={trip?.id} />
      {!trip && <RollCallWarning control={control} />}
      {PHASES[phase].sections.map((name) => (
        <Fragment key={name}>{sections[name]}</Fragment>
      ))}
      {phase === 'whole' && reasonField}
    </FormScreen>
  );
}
