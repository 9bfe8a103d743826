import type {
  Contract,
  ContractInput,
  ContractSummary,
} from '@hakobicho/domain/contract/contracts/contracts';
import { buildKeyTerms } from '@hakobicho/domain/contracts/keyTerms';
import {
  type ContractState,
  getContractState,
  isContractDeletable,
} from '@hakobicho/domain/contracts/status';
import { TEMPLATE_BODIES } from '@hakobicho/domain/contracts/templates/bodies';
import { getJstDay } from '@hakobicho/domain/dates';
import type { BusinessContext } from '../../core/context';
import { AppError, createFieldError } from '../../core/errors';
import type { ContractRow } from '../../models/contracts';
import { getBusiness } from '../../repositories/businesses';
import { contractRepository, listContractSummaries } from '../../repositories/contracts';
import { createRecordService, type RecordService } from '../records';

export function assertContractState(contract: ContractRow, expected: ContractState): void {
  const state = getContractState(contract);
  if (state !== expected)
    throw new AppError('wrong_state', `Expected contract state ${expected}, got ${state}`);
}

const createLockedError = ({ status }: ContractRow): AppError =>
  new AppError('contract_locked', `Cannot change or delete a contract with status ${status}`);

/** Fills in the fields that sending would freeze now. A sent contract is returned unchanged. */
export async function previewContract(context: BusinessContext, contract: ContractRow): Promise<ContractRow> {
  if (contract.status !== 'draft') return contract;
  const business = await getBusiness(context);
  const keyTerms = buildKeyTerms(contract, business, getJstDay(context.now()));
  return { ...contract, keyTerms, senderBusinessName: business.name };
}

function resolveBody({ body, template }: ContractInput, before: ContractRow | undefined): string {
  if (body !== undefined || template === null) return body ?? '';
  return before?.template === template ? before.body : TEMPLATE_BODIES[template];
}

const draftService = createRecordService({
  type: 'contract',
  repository: contractRepository,
  toValues({ user }, input: ContractInput, before) {
    if (before && before.status !== 'draft') throw createLockedError(before);
    if (input.counterpartyEmail === user.email)
      throw createFieldError('counterpartyEmail', 'contract_own_address');
    return { ...input, body: resolveBody(input, before) };
  },
  assertChangeable(_, contract) {
    if (!isContractDeletable(contract)) throw createLockedError(contract);
  },
});

export const contractService: RecordService<ContractInput, Contract, ContractSummary> = {
  list: listContractSummaries,
  get: async (context, id) => previewContract(context, await draftService.get(context, id)),
  create: async (context, input) => previewContract(context, await draftService.create(context, input)),
  update: async (context, id, input) =>
    previewContract(context, await draftService.update(context, id, input)),
  remove: draftService.remove,
};
