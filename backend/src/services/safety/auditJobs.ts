import type { FileReply } from '@hakobicho/domain/contract/route';
import type { AuditJob, AuditRequest } from '@hakobicho/domain/contract/safety/auditExports';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@hakobicho/domain/dates';
import type { BusinessContext, Services } from '../../core/context';
import { AppError, createNotFoundError } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import {
  type AuditJobRow,
  auditJobRepository,
  listJobsUpdatedBefore,
} from '../../repositories/auditExportJobs';
import { buildExportFile, type ExportPlan, planExport } from './auditExport';

const JOB_LIMIT = { name: 'audit-export-job', points: 60, seconds: 3600 };
const FILE_RETENTION_MS = DAY_MS;
/** A running job that reports nothing for this long has lost its API instance. */
const STALL_TIMEOUT_MS = 3 * MINUTE_MS;
/** Small enough to download within the app's request timeout on a weak connection. */
const CHUNK_BYTES = 512 * 1024;

function toAuditJob({ now }: BusinessContext, job: AuditJobRow): AuditJob {
  const isStalled = job.status === 'running' && job.updatedAt < addMilliseconds(now(), -STALL_TIMEOUT_MS);
  const chunkCount = Math.ceil((job.file?.byteCount ?? 0) / CHUNK_BYTES);
  return { ...job, status: isStalled ? 'failed' : job.status, chunkCount };
}

async function runJob(context: BusinessContext, id: string, plan: ExportPlan): Promise<void> {
  const updateJob = (values: Partial<AuditJobRow>): Promise<unknown> =>
    auditJobRepository.update(context, id, { ...values, updatedAt: context.now().toISOString() });
  try {
    const { bytes, ...file } = await buildExportFile(context, plan, (progress) => updateJob({ progress }));
    // The id in the name keeps two identical exports from sharing a file, which each deletes on expiry.
    const path = await context.files.save(context.businessId, bytes, `${id}.${plan.request.format}`);
    await updateJob({ status: 'done', progress: 1, file: { ...file, path, byteCount: bytes.length } });
  } catch (error) {
    await updateJob({ status: 'failed' });
    throw error;
  }
}

export async function startAuditJob(
  context: BusinessContext,
  request: AuditRequest & { id?: string },
): Promise<AuditJob> {
  await context.rateLimits.consume(JOB_LIMIT, context.user.id);
  const plan = await planExport(context, request);
  const { id, isNew } = await withBusinessLock(context, async (scope) => {
    const existing = request.id && (await auditJobRepository.find(scope, request.id));
    if (existing) return { id: existing.id, isNew: false };
    const values = { id: request.id, userId: scope.user.id, recordCount: plan.recordCount };
    const job = await auditJobRepository.insert(scope, { ...values, updatedAt: scope.now().toISOString() });
    return { id: job.id, isNew: true };
  });
  if (isNew)
    runJob(context, id, plan).catch((error: unknown) =>
      context.log.error({ error }, 'An audit export failed'),
    );
  return getAuditJob(context, id);
}

async function getOwnJob(context: BusinessContext, id: string): Promise<AuditJobRow> {
  const job = await auditJobRepository.get(context, id);
  if (job.userId !== context.user.id) throw createNotFoundError();
  return job;
}

export async function getAuditJob(context: BusinessContext, id: string): Promise<AuditJob> {
  return toAuditJob(context, await getOwnJob(context, id));
}

/** Returns the whole file when `chunkIndex` is undefined. */
export async function getAuditJobFile(
  context: BusinessContext,
  id: string,
  chunkIndex?: number,
): Promise<FileReply> {
  const { file, status } = await getOwnJob(context, id);
  if (!file) throw new AppError('wrong_state', `Job ${id} has status ${status}`);
  const bytes = await context.files.read(file.path);
  if (chunkIndex === undefined) return { ...file, bytes };
  return { ...file, bytes: bytes.subarray(chunkIndex * CHUNK_BYTES, (chunkIndex + 1) * CHUNK_BYTES) };
}

export async function deleteExpiredAuditJobs({ db, files, now }: Services): Promise<void> {
  for (const { businessId, id, file } of await listJobsUpdatedBefore(
    db,
    addMilliseconds(now(), -FILE_RETENTION_MS),
  )) {
    if (file) await files.remove(file.path);
    await auditJobRepository.hardDelete({ db, businessId }, id);
  }
}
