import type { DutyRecordType } from '@hakobicho/domain/contract/safety/auditExports';
import { QueueSync } from '../../features/queue/QueueSync';
import { OfflineCacheUpdater } from '../../features/safety/OfflineCacheUpdater';
import { AccidentFormScreen, AccidentsScreen } from '../../screens/admin/AccidentScreens';
import { DriverRegisterFormScreen, DriverRegistersScreen } from '../../screens/admin/DriverRegisterScreens';
import { SafetyManagerFormScreen, SafetyManagersScreen } from '../../screens/admin/SafetyManagerScreens';
import { AuditExportScreen } from '../../screens/common/AuditExportScreen';
import { InspectionFormScreen, InspectionScreen } from '../../screens/common/InspectionScreens';
import { QueueScreen } from '../../screens/common/QueueScreen';
import { RollCallFormScreen, RollCallScreen } from '../../screens/common/RollCallScreens';
import { SafetyCalendarScreen } from '../../screens/common/SafetyCalendarScreen';
import { SafetyHomeScreen } from '../../screens/common/SafetyHomeScreen';
import { SafetyRecordsScreen } from '../../screens/common/SafetyRecordsScreen';
import { TripFormScreen, TripScreen } from '../../screens/common/TripScreens';
import type { Area } from '../area';

declare module '../../types/navigation' {
  /** Without `id` the form creates a record. `date` backdates it, and `flow` continues to the day's next step. */
  interface DutyFormParams {
    id?: string;
    driverUserId?: string;
    vehicleId?: string;
    date?: string;
    flow?: 'guided';
  }

  interface ScreenParams {
    SafetyHome: undefined;
    SafetyRecords: { type?: DutyRecordType; driverUserId?: string; date?: string } | undefined;
    /** `id` is the day to open. */
    SafetyCalendar: { id?: string } | undefined;
    RollCall: { id: string };
    RollCallForm: (DutyFormParams & { kind?: 'pre' | 'post' }) | undefined;
    Inspection: { id: string };
    InspectionForm: DutyFormParams | undefined;
    Trip: { id: string };
    TripForm: (DutyFormParams & { phase?: 'start' | 'events' | 'end' }) | undefined;
    AuditExport: { type?: string } | undefined;
    SafetyManagers: undefined;
    SafetyManagerForm: { id?: string } | undefined;
    DriverRegisters: undefined;
    DriverRegisterForm: { id?: string } | undefined;
    Accidents: undefined;
    AccidentForm: { id?: string } | undefined;
    Queue: undefined;
  }
}

export const safetyArea: Area = {
  tabs: { Operations: SafetyHomeScreen },
  sessionComponents: [QueueSync, OfflineCacheUpdater],
  screens: {
    SafetyHome: { component: SafetyHomeScreen, path: 'safety', audience: 'member' },
    SafetyRecords: { component: SafetyRecordsScreen, path: 'safety/records', audience: 'member' },
    SafetyCalendar: { component: SafetyCalendarScreen, path: 'safety/calendar', audience: 'member' },
    RollCall: { component: RollCallScreen, path: 'roll-calls/:id', audience: 'member' },
    RollCallForm: { component: RollCallFormScreen, path: 'roll-calls/edit/:id?', audience: 'member' },
    Inspection: { component: InspectionScreen, path: 'inspections/:id', audience: 'member' },
    InspectionForm: { component: InspectionFormScreen, path: 'inspections/edit/:id?', audience: 'member' },
    Trip: { component: TripScreen, path: 'trips/:id', audience: 'member' },
    TripForm: { component: TripFormScreen, path: 'trips/edit/:id?', audience: 'member' },
    AuditExport: { component: AuditExportScreen, path: 'audit-export', audience: 'member' },
    Queue: { component: QueueScreen, path: 'queue', audience: 'member' },
    SafetyManagers: { component: SafetyManagersScreen, path: 'safety-managers', audience: 'admin' },
    SafetyManagerForm: {
      component: SafetyManagerFormScreen,
      path: 'safety-managers/edit/:id?',
      audience: 'admin',
    },
    DriverRegisters: { component: DriverRegistersScreen, path: 'driver-registers', audience: 'admin' },
    DriverRegisterForm: {
      component: DriverRegisterFormScreen,
      path: 'driver-registers/edit/:id?',
      audience: 'admin',
    },
    Accidents: { component: AccidentsScreen, path: 'accidents', audience: 'admin' },
    AccidentForm: { component: AccidentFormScreen, path: 'accidents/edit/:id?', audience: 'admin' },
  },
};
