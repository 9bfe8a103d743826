import type { Area } from '../area';

declare module '../../types/navigation' {
  interface ScreenParams {
    WorkRecordForm: { id?: string; date?: string; driverUserId?: string; hours?: string } | undefined;
    WorkRecords: { driverUserId?: string; month?: string; filter?: string } | undefined;
    Statements: undefined;
    StatementDetail: { id: string };
    PayeeSettings: { userId: string };
    MonthEnd: { month?: string } | undefined;
  }
}

export const monthEndArea: Area = { screens: {} };
