import { sortBy } from '../../collections';
import type { Trip } from '../../contract/safety/trips';
import { getJstDay, getJstTime, type Instant } from '../../dates';
import { type Cell, joinLines } from '../../documents/blocks';
import { formatNumber } from '../../money';
import type { RecordValues } from '../recordValues';
import { calculateDistanceKm, calculateWaitMinutes, formatTimeRange } from '../tripEvents';
import { type Audited, formatPresence, formatTimestamp, formatTrailMarks, toCell } from './form';
import { defineMonthlyForm, formatRowDay } from './monthlyForm';

type Values = RecordValues<Trip>;

function formatRests({ rests }: Values): string {
  return joinLines(
    ...rests.map(
      (rest) => `${formatRowDay(rest.date)}${formatTimeRange(rest.startTime, rest.endTime)}\n${rest.place}`,
    ),
  );
}

function formatHandovers({ handovers }: Values): string {
  return joinLines(...handovers.map(({ date, time, place }) => `交替 ${formatRowDay(date)}${time} ${place}`));
}

function formatSite(site: Values['siteWork'][number]): string {
  const waitMinutes = calculateWaitMinutes(site);
  const details = [
    ['指定', site.appointedTime],
    ['到着', site.arrivedTime],
    ['荷役', formatTimeRange(site.handlingStartTime, site.handlingEndTime)],
    ['附帯業務', formatTimeRange(site.ancillaryStartTime, site.ancillaryEndTime)],
    ['出発', site.departedTime],
    ['荷待ち', waitMinutes > 0 && `${waitMinutes}分`],
    ['内容', site.description],
    ['荷主の確認', formatPresence(site.shipperConfirmed)],
  ].filter(([, value]) => value);
  return `${formatRowDay(site.date)}${site.place}: ${details.map((detail) => detail.join(' ')).join('、')}`;
}

const formatSiteWork = ({ siteWork }: Values): string => joinLines(...siteWork.map(formatSite));
const formatStops = ({ stops }: Values): string => stops.join('、');
const formatKm = (km: number | null): string => (km === null ? '' : formatNumber(km));
const formatRowTime = (timestamp: Instant): string =>
  formatRowDay(getJstDay(timestamp)) + getJstTime(timestamp);

function buildRow(trip: Audited<Values>): Cell[] {
  const texts = [
    trip.plate,
    joinLines(formatRowTime(trip.startAt), trip.startPlace),
    formatKm(trip.startKm),
    trip.endAt ? joinLines(formatRowTime(trip.endAt), trip.endPlace) : '未終了',
    formatKm(trip.endKm),
    formatKm(calculateDistanceKm(trip)),
    formatStops(trip),
    joinLines(formatRests(trip), formatHandovers(trip)),
    formatSiteWork(trip),
    joinLines(trip.incidentSummary, trip.incidentCause && `原因: ${trip.incidentCause}`),
  ];
  return [
    ...texts.map((text) => toCell(trip, text)),
    joinLines(trip.notes, formatTrailMarks(trip, trip.startAt)),
  ];
}

export const tripForm = defineMonthlyForm<Values>({
  title: '業務記録',
  subject: 'driver',
  columns: [
    { label: '車両番号', width: 7 },
    { label: '日時・地点', width: 7, group: '業務開始' },
    { label: 'メーター', width: 3.8, align: 'right', group: '業務開始' },
    { label: '日時・地点', width: 7, group: '業務終了' },
    { label: 'メーター', width: 3.8, align: 'right', group: '業務終了' },
    { label: '距離\nkm', width: 2.6, align: 'right' },
    { label: '主な経過地点', width: 8 },
    { label: '休憩・睡眠\n業務の交替', width: 9.4 },
    { label: '荷待ち・荷役作業等', width: 13 },
    { label: '事故・著しい遅延等\nの概要及び原因', width: 7.6 },
    { label: '積荷・備考', width: 7 },
  ],
  getEventTime: ({ startAt }) => startAt,
  buildRows: (trips) => sortBy(trips, ({ startAt }) => startAt).map(buildRow),
  fields: [
    ['運転者名', ({ driverName }) => driverName],
    ['車両番号', ({ plate }) => plate],
    ['業務開始日時', ({ startAt }) => formatTimestamp(startAt)],
    ['業務開始地点', ({ startPlace }) => startPlace],
    ['開始時メーター（km）', ({ startKm }) => startKm],
    ['業務終了日時', ({ endAt }) => formatTimestamp(endAt)],
    ['業務終了地点', ({ endPlace }) => endPlace],
    ['終了時メーター（km）', ({ endKm }) => endKm],
    ['業務に従事した距離（km）', calculateDistanceKm],
    ['主な経過地点', formatStops],
    ['休憩・睡眠', formatRests],
    ['業務の交替', formatHandovers],
    ['荷待ち・荷役作業等', formatSiteWork],
    ['事故・著しい遅延等の概要', ({ incidentSummary }) => incidentSummary],
    ['事故・著しい遅延等の原因', ({ incidentCause }) => incidentCause],
    ['積荷・備考', ({ notes }) => notes],
  ],
});
