import { WorkOptionsPrefetcher } from '../../features/workRecords/useWorkOptions';
import { t as tMonthEnd } from '../../i18n/messages/monthEnd';
import { t as tStatements } from '../../i18n/messages/statements';
import { t as tTransfers } from '../../i18n/messages/transfers';
import { t as tWork } from '../../i18n/messages/workRecords';
import { AssignmentFormScreen } from '../../screens/admin/AssignmentFormScreen';
import { AssignmentsScreen } from '../../screens/admin/AssignmentsScreen';
import { MarginReportScreen } from '../../screens/admin/MarginReportScreen';
import { MonthEndScreen } from '../../screens/admin/MonthEndScreen';
import { PayeeSettingsScreen } from '../../screens/admin/PayeeSettingsScreen';
import { RemitterScreen } from '../../screens/admin/RemitterScreen';
import { StatementFormScreen } from '../../screens/admin/StatementFormScreen';
import { TransfersScreen } from '../../screens/admin/TransfersScreen';
import { PayeeProfileScreen } from '../../screens/common/PayeeProfileScreen';
import { StatementDetailScreen } from '../../screens/common/StatementDetailScreen';
import { StatementsScreen } from '../../screens/common/StatementsScreen';
import { WorkRecordFormScreen } from '../../screens/common/WorkRecordFormScreen';
import { WorkRecordsScreen } from '../../screens/common/WorkRecordsScreen';
import { StatementQuestionScreen } from '../../screens/driver/StatementQuestionScreen';
import { WorkEntryScreen } from '../../screens/driver/WorkEntryScreen';
import type { Area } from '../area';

declare module '../../types/navigation' {
  interface ScreenParams {
    MonthEnd: { month?: string } | undefined;
    /** `from` and `to` fix the period, instead of `month`. */
    WorkRecords:
      | { driverUserId?: string; month?: string; from?: string; to?: string; filter?: 'unassigned' }
      | undefined;
    WorkRecordForm: { id?: string; date?: string; driverUserId?: string; hours?: string } | undefined;
    Assignments: undefined;
    AssignmentForm: { id?: string } | undefined;
    Statements: { driverUserId?: string } | undefined;
    StatementForm: { id?: string } | undefined;
    StatementDetail: { id: string };
    StatementQuestion: { id: string };
    PayeeSettings: { userId: string };
    /** `id` is the driver's user id. */
    PayeeProfile: { id: string };
    OwnPayeeProfile: undefined;
    Transfers: undefined;
    Remitter: undefined;
    MarginReport: undefined;
  }
}

export const monthEndArea: Area = {
  tabs: { DriverWorkEntry: WorkEntryScreen },
  sessionComponents: [WorkOptionsPrefetcher],
  screens: {
    MonthEnd: {
      component: MonthEndScreen,
      path: 'month-end',
      audience: 'admin',
      menu: { group: 'sales', icon: 'checkmark-done-outline', getLabel: () => tMonthEnd('title') },
    },
    WorkRecords: {
      component: WorkRecordsScreen,
      path: 'work-records',
      audience: 'member',
      menu: { group: 'sales', icon: 'cube-outline', getLabel: () => tWork('title') },
    },
    WorkRecordForm: { component: WorkRecordFormScreen, path: 'work-records/edit/:id?', audience: 'member' },
    Assignments: {
      component: AssignmentsScreen,
      path: 'assignments',
      audience: 'admin',
      menu: { group: 'business', icon: 'pricetags-outline', getLabel: () => tWork('assignments') },
    },
    AssignmentForm: { component: AssignmentFormScreen, path: 'assignments/edit/:id?', audience: 'admin' },
    Statements: {
      component: StatementsScreen,
      path: 'statements',
      audience: 'member',
      menu: { group: 'costs', icon: 'reader-outline', getLabel: () => tStatements('title') },
    },
    StatementForm: { component: StatementFormScreen, path: 'statement-editor/:id?', audience: 'admin' },
    StatementDetail: { component: StatementDetailScreen, path: 'statements/:id', audience: 'member' },
    StatementQuestion: {
      component: StatementQuestionScreen,
      path: 'statements/:id/question',
      audience: 'driver',
    },
    PayeeSettings: { component: PayeeSettingsScreen, path: 'payees/:userId/terms', audience: 'admin' },
    PayeeProfile: { component: PayeeProfileScreen, path: 'payees/:id', audience: 'member' },
    OwnPayeeProfile: {
      component: PayeeProfileScreen,
      path: 'driver/bank-account',
      audience: 'driver',
      menu: { group: 'costs', icon: 'card-outline', getLabel: () => tTransfers('profile') },
    },
    Transfers: {
      component: TransfersScreen,
      path: 'transfers',
      audience: 'admin',
      menu: { group: 'costs', icon: 'swap-horizontal-outline', getLabel: () => tTransfers('title') },
    },
    Remitter: { component: RemitterScreen, path: 'transfers/account', audience: 'admin' },
    MarginReport: {
      component: MarginReportScreen,
      path: 'margin-report',
      audience: 'admin',
      menu: { group: 'books', icon: 'pie-chart-outline', getLabel: () => tMonthEnd('report') },
    },
  },
};
