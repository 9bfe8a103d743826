import type { UserContext } from '../../core/context';
import { createFieldError } from '../../core/errors';
import { runInTransaction } from '../../database/connection';
import { type Scope, withBusinessLock } from '../../database/scope';
import { deleteBusiness, deleteUser } from '../../repositories/accountDeletion';
import { deleteOrphanedContracts } from '../../repositories/contracts';
import { listUserMemberships, markMemberRemoved } from '../../repositories/memberships';
import { softDeleteFutureShifts } from '../../repositories/shifts';

export async function deleteAccount(context: UserContext, confirmedEmail: string): Promise<void> {
  const { user, files } = context;
  if (confirmedEmail !== user.email) throw createFieldError('email', 'not_own_email');
  const now = context.now().toISOString();

  async function leaveBusiness(scope: Scope): Promise<void> {
    await markMemberRemoved(scope, user.id, now);
    await softDeleteFutureShifts(scope, user.id, now);
  }

  const memberships = await listUserMemberships(context.db, user.id);
  const ownedIds = memberships.filter(({ role }) => role === 'admin').map(({ business }) => business.id);
  const contractPaths = await runInTransaction(context.db, async (db) => {
    for (const { business, role, status } of memberships) {
      const scope = { db, businessId: business.id };
      if (status === 'active')
        await withBusinessLock(scope, role === 'admin' ? deleteBusiness : leaveBusiness);
    }
    await deleteUser(db, user);
    return deleteOrphanedContracts(db, ownedIds, user.email);
  });

  // Files are removed after the commit, so a rollback leaves every record with its file.
  const businessPaths = await Promise.all(ownedIds.map(files.list));
  for (const path of [...contractPaths, ...businessPaths.flat()]) await files.remove(path);
}
