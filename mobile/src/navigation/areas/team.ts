import { InvitationOpener } from '../../features/team/InvitationOpener';
import { t as tBoard } from '../../i18n/messages/board';
import { t as tDrivers } from '../../i18n/messages/drivers';
import { t as tInquiries } from '../../i18n/messages/inquiries';
import { t as tMemberships } from '../../i18n/messages/memberships';
import { t as tShifts } from '../../i18n/messages/shifts';
import { DriverDetailScreen } from '../../screens/admin/DriverDetailScreen';
import { DriversScreen } from '../../screens/admin/DriversScreen';
import { ShiftFormScreen } from '../../screens/admin/ShiftFormScreen';
import { TodayBoardScreen } from '../../screens/admin/TodayBoardScreen';
import { BusinessesScreen } from '../../screens/common/BusinessesScreen';
import { InquiriesScreen } from '../../screens/common/InquiriesScreen';
import { InquiryDetailScreen } from '../../screens/common/InquiryDetailScreen';
import { JoinScreen } from '../../screens/common/JoinScreen';
import { ShiftDetailScreen } from '../../screens/common/ShiftDetailScreen';
import { ShiftsScreen } from '../../screens/common/ShiftsScreen';
import { DriverHomeScreen } from '../../screens/driver/DriverHomeScreen';
import { InquiryFormScreen } from '../../screens/driver/InquiryFormScreen';
import type { Area } from '../area';

declare module '../../types/navigation' {
  interface ScreenParams {
    TodayBoard: undefined;
    Drivers: undefined;
    DriverDetail: { id: string };
    Join: { token: string };
    Businesses: undefined;
    Shifts: { day?: string; driverUserId?: string } | undefined;
    ShiftDetail: { id: string };
    ShiftForm: { id?: string; day?: string; driverUserId?: string } | undefined;
    Inquiries: undefined;
    InquiryDetail: { id: string };
    InquiryForm: undefined;
  }
}

export const teamArea: Area = {
  tabs: { DriverHome: DriverHomeScreen, DriverInquiries: InquiriesScreen },
  screens: {
    TodayBoard: {
      component: TodayBoardScreen,
      path: 'team-today',
      audience: 'admin',
      menu: { group: 'team', icon: 'pulse-outline', getLabel: () => tBoard('title') },
    },
    Drivers: {
      component: DriversScreen,
      path: 'drivers',
      audience: 'admin',
      menu: { group: 'team', icon: 'people-outline', getLabel: () => tDrivers('title') },
    },
    DriverDetail: { component: DriverDetailScreen, path: 'drivers/:id', audience: 'admin' },
    Join: { component: JoinScreen, path: 'join/:token', audience: 'everyone' },
    Businesses: {
      component: BusinessesScreen,
      path: 'businesses',
      audience: 'user',
      menu: {
        group: 'account',
        icon: 'swap-horizontal-outline',
        getLabel: () => tMemberships('switchTitle'),
      },
    },
    Shifts: {
      component: ShiftsScreen,
      path: 'shifts',
      audience: 'member',
      menu: { group: 'team', icon: 'calendar-outline', getLabel: () => tShifts('title') },
    },
    ShiftDetail: { component: ShiftDetailScreen, path: 'shifts/:id', audience: 'member' },
    ShiftForm: { component: ShiftFormScreen, path: 'shift-editor/:id?', audience: 'admin' },
    Inquiries: {
      component: InquiriesScreen,
      path: 'inquiries',
      audience: 'admin',
      menu: { group: 'team', icon: 'chatbubbles-outline', getLabel: () => tInquiries('title') },
    },
    InquiryDetail: { component: InquiryDetailScreen, path: 'inquiries/:id', audience: 'member' },
    InquiryForm: { component: InquiryFormScreen, path: 'inquiry-editor', audience: 'driver' },
  },
  sessionComponents: [InvitationOpener],
};
