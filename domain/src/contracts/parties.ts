import type { ContractTemplate, PartyRole } from './terms';

const PARTY_LABELS: Record<ContractTemplate | 'none', Record<PartyRole, string>> = {
  services: { first: '甲（委託者）', second: '乙（受託者）' },
  transport: { first: '甲（荷主）', second: '乙（運送事業者）' },
  vehicle_lease: { first: '甲（貸主）', second: '乙（借主）' },
  none: { first: '甲', second: '乙' },
};

/** Pairs `sender` and `counterparty` with their labels, 甲 first. */
export function labelParties<Party>(
  { template, terms }: { template: ContractTemplate | null; terms: { senderRole: PartyRole } },
  sender: Party,
  counterparty: Party,
): [label: string, party: Party][] {
  const { first, second } = PARTY_LABELS[template ?? 'none'];
  const isSenderFirst = terms.senderRole === 'first';
  return [
    [first, isSenderFirst ? sender : counterparty],
    [second, isSenderFirst ? counterparty : sender],
  ];
}
