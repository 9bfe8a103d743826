import { boardRoutes } from '@hakobicho/domain/contract/jobs/board';
import { jobRoutes } from '@hakobicho/domain/contract/jobs/jobs';
import { notificationRoutes } from '@hakobicho/domain/contract/notifications/notifications';
import { addDays, getToday } from '@hakobicho/domain/dates';

export const JOB_INPUT = {
  area: '品川区',
  date: addDays(getToday(), 7),
  pay: 18_000,
  vehicleType: 'kei_van',
};

export function postJob(poster, fields = {}) {
  return poster.call(jobRoutes.create, { body: { ...JOB_INPUT, ...fields } });
}

export function applyToJob(applicant, { id }, body = {}) {
  return applicant.call(boardRoutes.apply, { params: { id }, body });
}

export const buildDecisionRequest = ({ id, jobId }) => ({ params: { id: jobId, applicationId: id } });

export const getJobDetail = (viewer, { id }) => viewer.call(boardRoutes.get, { params: { id } });

export async function listBoardIds(viewer, query = {}) {
  const { items } = await viewer.call(boardRoutes.list, { query: { limit: 100, ...query } });
  return items.map(({ id }) => id);
}

/** The types of `actor`'s notifications that open `targetId`, newest first. */
export async function listNotificationTypes(actor, targetId: string) {
  const { items } = await actor.call(notificationRoutes.list, { query: { limit: 100 } });
  return items.filter((item) => item.targetId === targetId).map(({ type }) => type);
}
