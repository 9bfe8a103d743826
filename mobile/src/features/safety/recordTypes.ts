import type { DutyRecordType } from '@hakobicho/domain/contract/safety/auditExports';
import type { SafetyRecords } from '@hakobicho/domain/contract/safety/duties';
import { type Inspection, inspectionRoutes } from '@hakobicho/domain/contract/safety/inspections';
import { type RollCall, rollCallRoutes } from '@hakobicho/domain/contract/safety/rollCalls';
import { type Trip, tripRoutes } from '@hakobicho/domain/contract/safety/trips';
import {
  buildInspectionValues,
  buildRollCallValues,
  buildTripValues,
  type Entry,
  type RecordValues,
} from '@hakobicho/domain/safety/recordValues';
import type { IconName } from '../../components/Icon';
import type { QueueInputs } from '../queue/useQueuedRecords';

export interface DutyRecords {
  roll_call: RollCall;
  inspection: Inspection;
  trip: Trip;
}

interface RecordTypeDefinition<Input, Item> {
  routes: typeof rollCallRoutes | typeof inspectionRoutes | typeof tripRoutes;
  icon: IconName;
  formScreen: 'RollCallForm' | 'InspectionForm' | 'TripForm';
  detailScreen: 'RollCall' | 'Inspection' | 'Trip';
  selectRecords: (records: SafetyRecords) => Item[];
  buildValues: (input: Input, entry: Entry, before?: Item) => RecordValues<Item>;
  getSortKey: (record: Item) => string;
}

export const RECORD_TYPES: {
  [Type in DutyRecordType]: RecordTypeDefinition<QueueInputs[Type], DutyRecords[Type]>;
} = {
  roll_call: {
    routes: rollCallRoutes,
    icon: 'shield-checkmark-outline',
    formScreen: 'RollCallForm',
    detailScreen: 'RollCall',
    selectRecords: ({ rollCalls }) => rollCalls,
    buildValues: buildRollCallValues,
    getSortKey: ({ at }) => at,
  },
  inspection: {
    routes: inspectionRoutes,
    icon: 'construct-outline',
    formScreen: 'InspectionForm',
    detailScreen: 'Inspection',
    selectRecords: ({ inspections }) => inspections,
    buildValues: buildInspectionValues,
    getSortKey: ({ date, enteredAt }) => date + enteredAt,
  },
  trip: {
    routes: tripRoutes,
    icon: 'navigate-outline',
    formScreen: 'TripForm',
    detailScreen: 'Trip',
    selectRecords: ({ trips }) => trips,
    buildValues: buildTripValues,
    getSortKey: ({ startAt }) => startAt,
  },
};
