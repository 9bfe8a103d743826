import { formatSlashedDay } from '@hakobicho/domain/dates';
import { formatJobArea } from '@hakobicho/domain/jobs/prefectures';
import type { LocalizedText } from '@hakobicho/domain/notifications/content';
import type { JobRow } from '../../models/jobs';
import type { AddressedNotification } from '../../repositories/notifications';

const TITLES = {
  job_applied: { ja: '応募がありました', en: 'New application' },
  job_application_withdrawn: { ja: '応募が取り下げられました', en: 'An application was withdrawn' },
  job_accepted: { ja: '応募が採用されました', en: 'Your application was accepted' },
  job_rejected: { ja: '応募は見送りになりました', en: 'Your application was not accepted' },
  job_changed: { ja: '応募した案件の内容が変わりました', en: 'A job you applied for has changed' },
  job_closed: { ja: '応募した案件の募集が終了しました', en: 'A job you applied for has closed' },
  job_taken_down: { ja: '運営が案件の掲載を停止しました', en: 'A job post was taken down' },
} satisfies Record<string, LocalizedText>;

export type JobNotificationType = keyof typeof TITLES;

/** Addressed to the admins of `businessId`. `partyName` is the business that caused the event. */
export function buildJobNotification(
  type: JobNotificationType,
  job: JobRow,
  businessId: string,
  partyName = job.posterName,
): AddressedNotification {
  const summary = `${formatSlashedDay(job.date)} ${formatJobArea(job)}`;
  const canOpenJob = job.takenDownAt === null || businessId === job.posterBusinessId;
  return {
    businessId,
    type,
    title: TITLES[type],
    body: { ja: `${partyName}・${summary}`, en: `${summary} (${partyName})` },
    ...(canOpenJob ? { targetRoute: 'JobDetail', targetId: job.id } : { targetRoute: 'Jobs' }),
  };
}
