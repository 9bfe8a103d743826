import { applicationRoutes } from '@hakobicho/domain/contract/jobs/applications';
import { boardRoutes } from '@hakobicho/domain/contract/jobs/board';
import { jobRoutes } from '@hakobicho/domain/contract/jobs/jobs';
import { moderationRoutes } from '@hakobicho/domain/contract/jobs/moderation';
import { getJstDay } from '@hakobicho/domain/dates';
import { blockRepository } from '../../repositories/businessBlocks';
import { listBoardJobs } from '../../repositories/jobBoard';
import { applyToJob, listOwnApplications, withdrawApplication } from '../../services/jobs/applying';
import { getJobDetail } from '../../services/jobs/board';
import { decideApplication, listApplicants } from '../../services/jobs/decisions';
import { blockBusiness, reportJob } from '../../services/jobs/moderation';
import { closeJob, jobService } from '../../services/jobs/posts';
import { defineEndpoint, type Endpoint } from '../endpoint';
import { defineRecordEndpoints } from '../recordEndpoints';

export const jobEndpoints: Endpoint[] = [
  ...defineRecordEndpoints(jobRoutes, jobService),
  defineEndpoint(jobRoutes.close, (context, { params }) => closeJob(context, params.id)),

  defineEndpoint(boardRoutes.list, (context, { query }) =>
    listBoardJobs(context, query, getJstDay(context.now())),
  ),
  defineEndpoint(boardRoutes.get, (context, { params }) => getJobDetail(context, params.id)),
  defineEndpoint(boardRoutes.apply, (context, { params, body }) => applyToJob(context, params.id, body)),
  defineEndpoint(boardRoutes.withdrawApplication, (context, { params }) =>
    withdrawApplication(context, params.id),
  ),

  defineEndpoint(applicationRoutes.listSent, (context, { query }) => listOwnApplications(context, query)),
  defineEndpoint(applicationRoutes.listReceived, (context, { params, query }) =>
    listApplicants(context, params.id, query),
  ),
  defineEndpoint(applicationRoutes.accept, (context, { params }) =>
    decideApplication(context, params, 'accepted'),
  ),
  defineEndpoint(applicationRoutes.reject, (context, { params }) =>
    decideApplication(context, params, 'rejected'),
  ),

  defineEndpoint(moderationRoutes.report, (context, { params, body }) => reportJob(context, params.id, body)),
  defineEndpoint(moderationRoutes.listBlocks, (context, { query }) => blockRepository.list(context, query)),
  defineEndpoint(moderationRoutes.block, (context, { body }) => blockBusiness(context, body)),
  defineEndpoint(moderationRoutes.unblock, (context, { params }) =>
    blockRepository.hardDelete(context, params.id),
  ),
];
