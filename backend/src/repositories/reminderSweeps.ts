import type { Instant } from '@hakobicho/domain/dates';
import type { Db } from '../database/connection';
import { reminderSweeps } from '../models/notifications';

export async function findLastSweepTime(db: Db): Promise<Instant | undefined> {
  return (await db.select().from(reminderSweeps))[0]?.startedAt;
}

export async function saveLastSweepTime(db: Db, startedAt: Instant): Promise<void> {
  await db
    .insert(reminderSweeps)
    .values({ startedAt })
    .onConflictDoUpdate({ target: reminderSweeps.id, set: { startedAt } });
}
