import type { BusinessInput } from '../contract/businesses';
import type { ContractInput } from '../contract/contracts/contracts';
import type { BusinessContact, JobDetail } from '../contract/jobs/board';
import type { Assignment } from '../contract/monthEnd/assignments';
import type { Day } from '../dates';
import { formatJobArea } from '../jobs/prefectures';
import { findRate } from '../monthEnd/rates';
import {
  type ContractTemplate,
  contractTerms,
  type ContractTerms,
  type PartyRole,
  TEMPLATE_TITLES,
} from './terms';

/** The sending business, with its admin's e-mail address. */
export type Sender = BusinessInput & { email: string };

const TEMPLATE_DEFAULTS: Record<ContractTemplate, Partial<ContractTerms> & { senderRole: PartyRole }> = {
  services: {
    senderRole: 'first',
    work: '軽貨物車両による荷物の集荷及び配送',
    expenses: '燃料費は乙、有料道路利用料及び駐車料金は甲の負担とする。',
  },
  transport: {
    senderRole: 'second',
    work: '軽貨物車両による甲の貨物の運送',
    expenses: '有料道路利用料及び駐車料金は、実費を甲が負担する。',
  },
  vehicle_lease: {
    senderRole: 'first',
    feeUnit: 'month',
    expenses: '燃料費及び消耗品費は乙、軽自動車税、車検費用及び自賠責保険料は甲の負担とする。',
  },
};

/** The default terms that depend on which party `sender` is. */
export function buildRoleTerms(
  template: ContractTemplate,
  senderRole: PartyRole,
  sender: Sender,
): Pick<ContractTerms, 'paymentMethod' | 'harassmentContact'> {
  const isLease = template === 'vehicle_lease';
  const isSenderPaid = senderRole === (isLease ? 'first' : 'second');
  const transfer = `${isLease ? '甲' : '乙'}の指定する銀行口座への振込`;
  const isClient = template === 'services' && senderRole === 'first';
  return {
    paymentMethod: isSenderPaid && sender.bankInfo ? `${transfer}\n${sender.bankInfo}` : transfer,
    harassmentContact: isClient ? `${sender.name}（${sender.phone || sender.email}）` : '',
  };
}

/** The rate of `assignment` on `startDate`: the pay rate when the sender is 甲, and the bill rate when it is 乙. */
export function buildFeeTerms(
  assignment: Pick<Assignment, 'unit' | 'rates'>,
  senderRole: PartyRole,
  startDate: Day,
): Pick<ContractTerms, 'fee' | 'feeUnit' | 'isTaxIncluded'> {
  const rate = findRate(assignment.rates, startDate);
  const fee = senderRole === 'first' ? rate?.payRate : rate?.billRate;
  // A rate of 0 means that none was entered.
  return {
    fee: fee || null,
    feeUnit: assignment.unit === 'run' ? 'job' : assignment.unit,
    isTaxIncluded: false,
  };
}

export function buildNewDraft(template: ContractTemplate | null, sender: Sender, today: Day): ContractInput {
  const terms = template && {
    ...TEMPLATE_DEFAULTS[template],
    ...buildRoleTerms(template, TEMPLATE_DEFAULTS[template].senderRole, sender),
    orderDate: today,
    startDate: today,
  };
  return {
    template,
    title: template ? TEMPLATE_TITLES[template] : '',
    counterpartyEmail: '',
    counterpartyName: '',
    counterpartyAddress: '',
    terms: contractTerms.parse(terms ?? {}),
  };
}

/** A 業務委託契約書 with the terms of `job`. Either its poster or the accepted applicant may be `sender`. */
export function buildDraftFromJob(
  job: JobDetail,
  contact: BusinessContact,
  sender: Sender,
  today: Day,
): ContractInput {
  const draft = buildNewDraft('services', sender, today);
  const senderRole = job.isOwn ? 'first' : 'second';
  return {
    ...draft,
    counterpartyEmail: contact.email,
    counterpartyName: contact.businessName,
    counterpartyAddress: contact.address,
    terms: {
      ...draft.terms,
      ...buildRoleTerms('services', senderRole, sender),
      senderRole,
      work: job.description,
      location: formatJobArea(job),
      startDate: job.date,
      endDate: job.payUnit === 'month' ? null : job.date,
      fee: job.pay,
      feeUnit: job.payUnit,
    },
  };
}
