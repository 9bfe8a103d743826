import type { DutyRecordType } from '@hakobicho/domain/contract/safety/auditExports';
import { QueueSync } from '../../features/queue/QueueSync';
import { QueueScreen } from '../../screens/common/QueueScreen';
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
    SafetyCalendar: undefined;
    RollCall: { id: string };
    RollCallForm: (DutyFormParams & { kind?: 'pre' | 'post' }) | undefined;
    Inspection: { id: string };
    InspectionForm: DutyFormParams | undefined;
    Trip: { id: string };
    TripForm: (DutyFormParams & { phase?: 'start' | 'end' }) | undefined;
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
  sessionComponents: [QueueSync],
  screens: { Queue: { component: QueueScreen, path: 'queue', audience: 'member' } },
};
