import { t } from '../../i18n/messages/jobs';
import { BlockedBusinessesScreen } from '../../screens/admin/BlockedBusinessesScreen';
import { JobApplyScreen } from '../../screens/admin/JobApplyScreen';
import { JobDetailScreen } from '../../screens/admin/JobDetailScreen';
import { JobFormScreen } from '../../screens/admin/JobFormScreen';
import { JobReportScreen } from '../../screens/admin/JobReportScreen';
import { JobsScreen } from '../../screens/admin/JobsScreen';
import type { Area } from '../area';

declare module '../../types/navigation' {
  interface ScreenParams {
    Jobs: { tab?: string } | undefined;
    JobForm: { id?: string; copyFromId?: string } | undefined;
    JobDetail: { id: string };
    JobApply: { id: string };
    JobReport: { id: string };
    BlockedBusinesses: undefined;
  }
}

export const jobsArea: Area = {
  screens: {
    Jobs: {
      component: JobsScreen,
      path: 'jobs',
      audience: 'admin',
      menu: { group: 'team', icon: 'briefcase-outline', getLabel: () => t('title') },
    },
    JobForm: { component: JobFormScreen, path: 'job-editor/:id?', audience: 'admin' },
    JobDetail: { component: JobDetailScreen, path: 'jobs/:id', audience: 'admin' },
    JobApply: { component: JobApplyScreen, path: 'jobs/:id/apply', audience: 'admin' },
    JobReport: { component: JobReportScreen, path: 'jobs/:id/report', audience: 'admin' },
    BlockedBusinesses: {
      component: BlockedBusinessesScreen,
      path: 'blocked-businesses',
      audience: 'admin',
      menu: { group: 'account', icon: 'ban-outline', getLabel: () => t('blocks') },
    },
  },
};
