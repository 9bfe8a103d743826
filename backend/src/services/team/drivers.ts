import type { Driver, Seats } from '@hakobicho/domain/contract/team/drivers';
import type { BusinessContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { withBusinessLock } from '../../database/scope';
import { getBusiness } from '../../repositories/businesses';
import { listMembers, markMemberRemoved } from '../../repositories/memberships';
import { softDeleteFutureShifts } from '../../repositories/shifts';
import { notifyUsers } from '../notifications/notify';
import { getRoster } from './seats';

export async function listDrivers(context: BusinessContext): Promise<{ seats: Seats; drivers: Driver[] }> {
  const { members, seats } = await getRoster(context);
  return { seats, drivers: members.filter(({ role }) => role === 'driver') };
}

export async function getDriver(context: BusinessContext, id: string): Promise<Driver> {
  const members = await listMembers(context);
  return requireFound(members.find(({ userId, role }) => userId === id && role === 'driver'));
}

/** The notification also makes a running app reload its membership and its reminders. */
async function notifyDriverRemoved(context: BusinessContext, userId: string): Promise<void> {
  const { name } = await getBusiness(context);
  await notifyUsers(context, [userId], {
    type: 'driver_removed',
    title: { ja: `${name}のドライバー登録が解除されました`, en: `You no longer drive for ${name}` },
    body: {
      ja: 'これからのシフトは取り消されました。これまでの記録と支払明細は引き続き確認できます。',
      en: 'Your upcoming shifts are cancelled. You can still read your records and statements.',
    },
    targetRoute: 'DriverHome',
  });
}

/** Keeps the driver's records and cancels the shifts that have not started. */
export function removeDriver(outerContext: BusinessContext, id: string): Promise<void> {
  return withBusinessLock(outerContext, async (context) => {
    // A repeat must not move `removedAt`, which limits the queued records that still sync.
    if ((await getDriver(context, id)).status === 'removed') return;
    const now = context.now().toISOString();
    await markMemberRemoved(context, id, now);
    await softDeleteFutureShifts(context, id, now);
    await notifyDriverRemoved(context, id);
  });
}
