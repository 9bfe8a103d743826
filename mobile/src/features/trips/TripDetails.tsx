import type { Trip } from '@hakobicho/domain/contract/safety/trips';
import { formatNumber } from '@hakobicho/domain/money';
import { isRollCallMissing } from '@hakobicho/domain/safety/duties';
import {
  calculateWaitMinutes,
  formatTimeRange,
  isRouteIncomplete,
} from '@hakobicho/domain/safety/tripEvents';
import { listWorkingTimeWarnings } from '@hakobicho/domain/safety/workingTime';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { type DetailRow, DetailRows } from '../../components/DetailRows';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatInstant } from '../../i18n/format';
import { t as tSafety } from '../../i18n/messages/safety';
import { t } from '../../i18n/messages/trips';
import { useQueuedRecords } from '../queue/useQueuedRecords';
import { useLocalRecords } from '../safety/useLocalRecords';

function EventCard({ title, rows }: { title: string; rows: DetailRow[] }): ReactNode {
  if (!rows.some(({ value }) => value)) return null;
  return (
    <Card>
      <Text variant="strong">{title}</Text>
      <DetailRows rows={rows} />
    </Card>
  );
}

function listSiteRows(site: Trip['siteWork'][number]): DetailRow[] {
  return [
    { label: t('place'), value: site.place },
    { label: t('appointedTime'), value: site.appointedTime },
    { label: t('stay'), value: formatTimeRange(site.arrivedTime, site.departedTime) },
    { label: t('handling'), value: formatTimeRange(site.handlingStartTime, site.handlingEndTime) },
    { label: t('ancillary'), value: formatTimeRange(site.ancillaryStartTime, site.ancillaryEndTime) },
    { label: t('wait'), value: t('minutes', { minuteCount: calculateWaitMinutes(site) }) },
    { label: t('description'), value: site.description },
    { label: t('shipperConfirmation'), value: t(site.shipperConfirmed ? 'obtained' : 'notObtained') },
  ];
}

export function TripDetails({ trip }: { trip: Trip }): ReactNode {
  const { startAt, endAt, startKm, endKm } = trip;
  const rollCalls = useLocalRecords('roll_call');
  const isQueued = useQueuedRecords('trip').some(({ id, isNew }) => id === trip.id && isNew);
  const hasRollCallWarning = isQueued ? isRollCallMissing(trip, rollCalls) : trip.isRollCallMissing;
  return (
    <>
      {hasRollCallWarning && <Notice tone="caution" message={t('rollCallMissing')} />}
      {isRouteIncomplete(trip) && <Notice tone="caution" message={t('routeIncomplete')} />}
      {listWorkingTimeWarnings({ start: startAt, end: endAt ?? startAt }, undefined).map((warning) => (
        <Notice key={warning} tone="caution" message={tSafety(`warning.${warning}`)} />
      ))}
      <Card>
        <DetailRows
          rows={[
            { label: t('startTime'), value: formatInstant(startAt) },
            { label: t('startPlace'), value: trip.startPlace },
            { label: t('startKm'), value: `${formatNumber(startKm)} km` },
            { label: t('endTime'), value: endAt && formatInstant(endAt) },
            { label: t('endPlace'), value: trip.endPlace },
            { label: t('endKm'), value: endKm === null ? null : `${formatNumber(endKm)} km` },
            { label: t('stops'), value: trip.stops.join('\n') },
            { label: t('notes'), value: trip.notes },
          ]}
        />
      </Card>
      <EventCard
        title={t('rests')}
        rows={trip.rests.map((rest) => ({
          label: rest.place,
          value: formatTimeRange(rest.startTime, rest.endTime),
        }))}
      />
      {trip.siteWork.map((site, index) => (
        <EventCard key={index} title={t('siteWork')} rows={listSiteRows(site)} />
      ))}
      <EventCard
        title={t('handovers')}
        rows={trip.handovers.map(({ place, time }) => ({ label: place, value: time }))}
      />
      <EventCard
        title={t('incident')}
        rows={[
          { label: t('incidentSummary'), value: trip.incidentSummary },
          { label: t('incidentCause'), value: trip.incidentCause },
        ]}
      />
    </>
  );
}
