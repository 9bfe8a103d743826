import { randomUUID } from 'node:crypto';
import { INSPECTION_KEYS } from '@hakobicho/domain/contract/safety/inspections';
import type { SyncItem } from '@hakobicho/domain/contract/safety/sync';
import {
  addMilliseconds,
  type Day,
  getDayNumber,
  type Instant,
  MINUTE_MS,
  toInstant,
} from '@hakobicho/domain/dates';

const DEPOT = '東品川車庫';
const ROUTES = [
  ['平和島センター', '大井町', '戸越'],
  ['豊洲市場', '月島', '勝どき'],
  ['平和島センター', '大森', '蒲田'],
];
const INSTRUCTIONS = ['車間距離を十分に', '後退時は降りて確認', '通学路は徐行', '早めのライト点灯'];

interface DutyOptions {
  date: Day;
  driverUserId: string;
  conductorUserId: string;
  vehicleId: string;
  startKm: number;
  endKm: number;
}

export type DutyItems = Record<'inspection' | 'preRollCall' | 'trip' | 'postRollCall', SyncItem>;

/** The sync items of one ordinary working day, each entered on time. */
export function buildDutyItems({
  date,
  conductorUserId,
  startKm,
  endKm,
  ...subject
}: DutyOptions): DutyItems {
  const variation = getDayNumber(date) + startKm;
  const getTimestamp = (time: string): Instant =>
    addMilliseconds(toInstant(date, time), (variation % 17) * MINUTE_MS);
  const buildItem = (type: SyncItem['type'], time: string, record: object): SyncItem => ({
    id: randomUUID(),
    type,
    enteredAt: getTimestamp(time),
    record: { ...subject, ...record },
  });
  const rollCall = { conductorUserId, method: 'in_person', alcoholMgL: 0, detectorUsed: true };
  return {
    inspection: buildItem('inspection', '07:35', {
      date,
      items: INSPECTION_KEYS.map((key) => ({ key, ok: true })),
    }),
    preRollCall: buildItem('roll_call', '07:42', {
      ...rollCall,
      kind: 'pre',
      inspectionStatus: 'passed',
      instructions: INSTRUCTIONS[variation % INSTRUCTIONS.length],
    }),
    trip: buildItem('trip', '18:10', {
      startAt: getTimestamp('07:50'),
      endAt: getTimestamp('18:10'),
      startKm,
      endKm,
      startPlace: DEPOT,
      endPlace: DEPOT,
      stops: ROUTES[variation % ROUTES.length],
      notes: '宅配便',
      rests: [{ date, place: '区民公園駐車場', startTime: '12:10', endTime: '13:10' }],
    }),
    postRollCall: buildItem('roll_call', '18:18', {
      ...rollCall,
      kind: 'post',
      vehicleRoadStatus: '異常なし',
    }),
  };
}
