import type { BoardJob, BoardQuery } from '@hakobicho/domain/contract/jobs/board';
import type { Page } from '@hakobicho/domain/contract/records';
import type { Day } from '@hakobicho/domain/dates';
import { and, eq, gte, inArray, lte, notInArray, type SQL } from 'drizzle-orm';
import type { Scope } from '../database/scope';
import { applications, jobs } from '../models/jobs';
import { selectBlockedBusinessIds } from './businessBlocks';
import { defineKeyset } from './keyset';
import { toPage } from './records';

const earliestFirst = defineKeyset('asc', [jobs.date, jobs.createdAt], jobs.id);

function buildFilters({
  prefecture,
  from,
  to,
  minPay,
  payUnit,
  vehicleType,
}: BoardQuery): (SQL | undefined)[] {
  return [
    prefecture ? eq(jobs.prefecture, prefecture) : undefined,
    from ? gte(jobs.date, from) : undefined,
    to ? lte(jobs.date, to) : undefined,
    minPay ? gte(jobs.pay, minPay) : undefined,
    payUnit ? eq(jobs.payUnit, payUnit) : undefined,
    vehicleType ? inArray(jobs.vehicleType, [vehicleType, 'any']) : undefined,
  ];
}

/** Not a prepared statement: the best index depends on the filters' values. */
export async function listBoardJobs(
  { db, businessId }: Scope,
  query: BoardQuery,
  today: Day,
): Promise<Page<BoardJob>> {
  const rows = await db
    .select({ job: jobs, application: applications })
    .from(jobs)
    .leftJoin(
      applications,
      and(eq(applications.jobId, jobs.id), eq(applications.applicantBusinessId, businessId)),
    )
    .where(
      and(
        eq(jobs.status, 'open'),
        gte(jobs.date, today),
        notInArray(jobs.posterBusinessId, selectBlockedBusinessIds(businessId)),
        ...buildFilters(query),
        earliestFirst.filterAfter(query.cursor),
      ),
    )
    .orderBy(...earliestFirst.orderBy)
    .limit(query.limit + 1);
  return toPage(
    rows.map(({ job, application }) => ({ ...job, application, isOwn: job.posterBusinessId === businessId })),
    query.limit,
  );
}
