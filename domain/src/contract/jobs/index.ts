import type { RouteGroup } from '../route';
import { applicationRoutes } from './applications';
import { boardRoutes } from './board';
import { jobRoutes } from './jobs';
import { moderationRoutes } from './moderation';

export const jobRouteGroups: RouteGroup[] = [jobRoutes, boardRoutes, applicationRoutes, moderationRoutes];

export const JOB_ERROR_STATUS = { job_not_open: 409, job_own: 409, job_already_applied: 409 } as const;
