import { id } from '@hakobicho/domain/contract/fields';
import { createLogger } from '../core/log';
import { readSettings, SetupError } from '../core/settings';
import { createDb, openPool } from '../database/connection';
import { findJob } from '../repositories/jobs';
import { takeDownJob } from '../services/jobs/moderation';

async function runCommand(argument: string | undefined): Promise<void> {
  const jobId = id.safeParse(argument).data;
  if (!jobId) throw new SetupError('Usage: npm run jobs:take-down -- JOB_ID');
  const settings = readSettings(process.env);
  const pool = openPool(settings, createLogger(settings.LOG_LEVEL));
  try {
    const db = createDb(pool);
    if (!(await findJob(db, jobId))) throw new SetupError(`No job has id ${jobId}`);
    await takeDownJob(db, jobId, new Date());
    console.log(`Job ${jobId} is taken down`);
  } finally {
    await pool.end();
  }
}

try {
  await runCommand(process.argv[2]);
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
