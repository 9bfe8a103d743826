export const CONTRACT_STATUSES = ['draft', 'sent', 'signed', 'declined'] as const;
type ContractStatus = (typeof CONTRACT_STATUSES)[number];

/** The statuses, plus `withdrawn` for a contract with status `sent` and a `withdrawnAt`. */
export const CONTRACT_STATES = [...CONTRACT_STATUSES, 'withdrawn'] as const;
export type ContractState = (typeof CONTRACT_STATES)[number];

interface StatusFields {
  status: ContractStatus;
  withdrawnAt: string | null;
}

export function getContractState({ status, withdrawnAt }: StatusFields): ContractState {
  return withdrawnAt ? 'withdrawn' : status;
}

export function isContractDeletable(contract: StatusFields): boolean {
  const state = getContractState(contract);
  return state !== 'sent' && state !== 'signed';
}
