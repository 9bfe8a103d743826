import type { Filer } from '../../contract/tax/filer';
import type { FormKind } from '../../contract/tax/preview';
import type { Block } from '../../documents/blocks';
import { type RateAmounts, sumRates } from '../rules/rateAmounts';

/** One box of an official form. The screen, the PDF and the .xtx all take its amount from here. */
export interface FormLine {
  box: string;
  label: string;
  /** The e-Tax element. Empty for a box that the app never fills. */
  tag: string;
  amount: number;
  /** Set on a consumption-tax schedule that has a column per rate. */
  amountByRate?: RateAmounts;
  isTotal: boolean;
}

export interface FormSection {
  title: string;
  lines: FormLine[];
}

export interface TaxForm {
  kind: FormKind;
  title: string;
  sections: FormSection[];
  /** The PDF's body: `sections`, and the tables of details. */
  blocks: Block[];
}

export type FilerDetails = Filer & { taxOfficeName: string };

export type LineDefinition = [
  box: string,
  label: string,
  tag?: string,
  amount?: number | RateAmounts,
  emphasis?: 'total',
];

export function defineSection(title: string, definitions: LineDefinition[]): FormSection {
  const lines = definitions.map(([box, label, tag = '', amount = 0, emphasis]) => ({
    box,
    label,
    tag,
    ...(typeof amount === 'number' ? { amount } : { amount: sumRates(amount), amountByRate: amount }),
    isTotal: emphasis === 'total',
  }));
  return { title, lines };
}

/** A signed amount is printed in one of two boxes: tax to pay, or a refund. */
export const getPayablePart = (amount: number): number => Math.max(0, amount);
export const getRefundPart = (amount: number): number => Math.max(0, -amount);
