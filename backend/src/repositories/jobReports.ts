import type { ReportInput } from '@hakobicho/domain/contract/jobs/moderation';
import { and, eq } from 'drizzle-orm';
import type { Scope } from '../database/scope';
import { jobReports } from '../models/jobs';

export async function hasReportedJob({ db, businessId }: Scope, jobId: string): Promise<boolean> {
  return (
    (await db.$count(jobReports, and(eq(jobReports.businessId, businessId), eq(jobReports.jobId, jobId)))) > 0
  );
}

export async function insertJobReport(
  { db, businessId }: Scope,
  jobId: string,
  report: ReportInput,
): Promise<void> {
  await db
    .insert(jobReports)
    .values({ ...report, businessId, jobId })
    .onConflictDoNothing();
}
