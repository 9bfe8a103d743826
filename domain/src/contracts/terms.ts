import { z } from 'zod';
import { allowBlank, day, optionalText, reportOnField, wholeNumber, yen } from '../contract/fields';
import { DEFAULT_TERMS, MONTH_END, type Terms } from '../invoicing/terms';
import { PAY_UNITS } from '../payUnits';

export const CONTRACT_TEMPLATES = ['services', 'transport', 'vehicle_lease'] as const;
export type ContractTemplate = (typeof CONTRACT_TEMPLATES)[number];

export const TEMPLATE_TITLES: Record<ContractTemplate, string> = {
  services: '業務委託契約書',
  transport: '運送委託契約書',
  vehicle_lease: '車両貸与契約書',
};

/** `first` is 甲 (client, shipper or lender) and `second` is 乙. */
export const PARTY_ROLES = ['first', 'second'] as const;
export type PartyRole = (typeof PARTY_ROLES)[number];

/** The variable terms of every template. A template prints only those that apply to it. */
export const contractTerms = z
  .object({
    senderRole: z.enum(PARTY_ROLES).default('first'),
    orderDate: allowBlank(day),
    work: optionalText(1000),
    location: optionalText(300),
    inspection: optionalText(200),
    startDate: allowBlank(day),
    endDate: allowBlank(day),
    isAutoRenewed: z.boolean().default(false),
    fee: allowBlank(yen),
    feeUnit: z.enum(PAY_UNITS).default('day'),
    isTaxIncluded: z.boolean().default(true),
    feeFormula: optionalText(500),
    ancillaryWork: optionalText(500),
    waitingFee: optionalText(200),
    expenses: optionalText(500),
    closingDay: wholeNumber(1, MONTH_END).default(DEFAULT_TERMS.closingDay),
    paymentMonths: wholeNumber(0, 3).default(DEFAULT_TERMS.paymentMonths),
    paymentDay: wholeNumber(1, MONTH_END).default(DEFAULT_TERMS.paymentDay),
    paymentMethod: optionalText(400),
    primeClient: optionalText(100),
    primeDueDate: optionalText(100),
    harassmentContact: optionalText(400),
    vehicleModel: optionalText(60),
    vehiclePlate: optionalText(30),
    chassisNumber: optionalText(40),
    deposit: allowBlank(yen),
    insurance: optionalText(300),
    undecidedReason: optionalText(300),
    undecidedUntil: allowBlank(day),
  })
  .refine(
    ({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate,
    reportOnField('endDate', 'before_start'),
  )
  .refine(
    ({ closingDay, paymentMonths, paymentDay }) => paymentMonths > 0 || paymentDay >= closingDay,
    reportOnField('paymentDay', 'contract_payment_before_closing'),
  );
export type ContractTerms = z.output<typeof contractTerms>;

/** The terms of フリーランス法 art. 3, of 貨物自動車運送事業法 art. 12, and those that identify a lease. */
const REQUIRED_TERMS = {
  services: ['counterpartyName', 'work', 'location', 'startDate', 'fee', 'paymentMethod'],
  transport: ['counterpartyName', 'counterpartyAddress', 'work', 'location', 'fee', 'paymentMethod'],
  vehicle_lease: ['counterpartyName', 'vehiclePlate', 'startDate', 'fee', 'paymentMethod'],
} as const;

interface Draft {
  template: ContractTemplate | null;
  counterpartyName: string;
  counterpartyAddress: string;
  terms: ContractTerms;
}

export function listMissingTerms(draft: Draft): (typeof REQUIRED_TERMS)[ContractTemplate][number][] {
  if (!draft.template) return [];
  const { fee, feeFormula } = draft.terms;
  const values = { ...draft, ...draft.terms, fee: fee ?? feeFormula };
  return REQUIRED_TERMS[draft.template].filter((name) => (values[name] ?? '') === '');
}

/** True when the first day of a billing period is paid after the two months of フリーランス法 art. 4. */
export function exceedsPaymentLimit({ closingDay, paymentMonths, paymentDay }: Terms): boolean {
  return paymentMonths > 1 || (paymentMonths === 1 && paymentDay > closingDay);
}
