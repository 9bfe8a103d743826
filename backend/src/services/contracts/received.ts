import type { SharedContract } from '@hakobicho/domain/contract/contracts/contracts';
import type { UserContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import type { ContractRow } from '../../models/contracts';
import { findReceivedContract } from '../../repositories/contracts';

export async function getReceivedContract({ db, user }: UserContext, publicId: string): Promise<ContractRow> {
  return requireFound(await findReceivedContract(db, user.email, publicId));
}

export const toReceivedContract = (contract: ContractRow): SharedContract => ({
  ...contract,
  id: contract.publicId,
});
