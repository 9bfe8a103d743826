import type { Day } from '../dates';
import type { ExpenseCategory } from '../expenses/categories';
import { parseAmountLines } from './amountLines';
import { inferCategory } from './category';
import { findChainBySignature } from './chains';
import { extractDate } from './date';
import type { Extracted } from './extracted';
import { extractPhoneNumber, extractRegistrationNumber } from './identifiers';
import { getRowText } from './ocrText';
import { groupIntoRows, type TextRow } from './rows';
import { extractTax, type PrintedTax } from './tax';
import { extractTotal } from './total';
import { extractChain, extractVendorName, getJapaneseText } from './vendor';

export interface ReceiptFields {
  date?: Extracted<Day>;
  vendor?: Extracted<string>;
  amount?: Extracted<number>;
  tax?: Extracted<PrintedTax>;
  category?: Extracted<ExpenseCategory>;
  registrationNumber?: string;
  phoneNumber?: string;
}

type Amounts = Pick<ReceiptFields, 'amount' | 'tax'>;

const SLOPE_OFFSETS = [0.03, -0.03, 0.06, -0.06];
/** A purchase at a shop or a restaurant may be private, which only the user knows. */
const UNCERTAIN_CATEGORIES: ExpenseCategory[] = ['supplies', 'entertainment'];

function extractIssuer(rows: TextRow[], text: string): Pick<ReceiptFields, 'vendor' | 'category'> {
  const chain = extractChain(rows) ?? findChainBySignature(text);
  const category = inferCategory([text, ...rows.flat().map(getJapaneseText)].join('\n'));
  if (chain) {
    const { value, isDoubtful } = chain;
    // Petrol stations also wash and service vehicles.
    const mayBeRepair = value.category === 'fuel' && category === 'repair';
    return {
      vendor: { value: value.name, isDoubtful },
      category: {
        value: value.category,
        isDoubtful: isDoubtful || mayBeRepair || UNCERTAIN_CATEGORIES.includes(value.category),
      },
    };
  }
  const name = extractVendorName(rows);
  return {
    vendor: name ? { value: name, isDoubtful: true } : undefined,
    category: category && { value: category, isDoubtful: true },
  };
}

function extractAmounts(rows: TextRow[]): Amounts {
  const lines = parseAmountLines(rows.map(getRowText));
  const amount = extractTotal(lines);
  return { amount, tax: amount && extractTax(lines, amount.value) };
}

const isConfirmed = ({ amount, tax }: Amounts): boolean =>
  amount?.isDoubtful === false && tax?.isDoubtful === false;

/**
 * A crease between the labels and the amounts shifts one column against the other. Rows grouped along
 * another slope are used only when their total and tax confirm each other.
 */
function extractAlignedAmounts(rows: TextRow[]): Amounts {
  const amounts = extractAmounts(rows);
  if (isConfirmed(amounts)) return amounts;
  const alternatives = SLOPE_OFFSETS.map((offset) => extractAmounts(groupIntoRows(rows.flat(), offset)));
  return alternatives.find(isConfirmed) ?? amounts;
}

export function extractFields(rows: TextRow[], today: Day): ReceiptFields {
  const texts = rows.map(getRowText);
  return {
    ...extractIssuer(rows, texts.join('\n')),
    date: extractDate(texts, today),
    ...extractAlignedAmounts(rows),
    registrationNumber: extractRegistrationNumber(texts),
    phoneNumber: extractPhoneNumber(texts),
  };
}

/** Prefers a confirmed value to a doubtful one, and otherwise `first`. */
function selectBetter<Value>(
  first?: Extracted<Value>,
  second?: Extracted<Value>,
): Extracted<Value> | undefined {
  return !first || (first.isDoubtful && second?.isDoubtful === false) ? second : first;
}

/** Two doubtful values that differ cancel each other. */
function reconcileValues<Value>(
  first?: Extracted<Value>,
  second?: Extracted<Value>,
): Extracted<Value> | undefined {
  const isConflict = first?.isDoubtful && second?.isDoubtful && first.value !== second.value;
  return isConflict ? undefined : selectBetter(first, second);
}

/** Combines the fields from two scans of one photo. */
export function mergeFields(first: ReceiptFields, second: ReceiptFields): ReceiptFields {
  const amount = reconcileValues(first.amount, second.amount);
  const [firstTax, secondTax] = [first, second].map((fields) =>
    fields.amount?.value === amount?.value ? fields.tax : undefined,
  );
  return {
    amount,
    tax: selectBetter(firstTax, secondTax),
    date: reconcileValues(first.date, second.date),
    vendor: selectBetter(first.vendor, second.vendor),
    category: selectBetter(first.category, second.category),
    registrationNumber: first.registrationNumber ?? second.registrationNumber,
    phoneNumber: first.phoneNumber ?? second.phoneNumber,
  };
}
