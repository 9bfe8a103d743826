import type { Services } from '../../core/context';
import { deleteOrphanedContracts } from '../../repositories/contracts';

/**
 * Call it after the user `email` and their `businessIds` have been deleted. It deletes their contracts
 * and PDFs, except those that the other party still holds.
 */
export async function deleteContractsOfAccount(
  { db, files }: Services,
  { email, businessIds }: { email: string; businessIds: string[] },
): Promise<void> {
  for (const publicId of await deleteOrphanedContracts(db, businessIds, email)) await files.remove(publicId);
}
