import type { Day } from '../dates';
import type { ExpenseCategory } from '../expenses/categories';
import { parseAmountLines } from './amountLines';
import { inferCategory } from './category';
import { findChainBySignature } from './chains';
import { extractDate } from './date';
import type { Extracted } from './extracted';
import { extractPhoneNumber, extractRegistrationNumber } from './identifiers';
import { getRowText } from './ocrText';
import type { TextRow } from './rows';
import { extractTax, type PrintedTax } from './tax';
import { extractTotal } from './total';
import { extractChain, extractVendorName } from './vendor';

export interface ReceiptFields {
  date?: Extracted<Day>;
  vendor?: Extracted<string>;
  amount?: Extracted<number>;
  tax?: Extracted<PrintedTax>;
  category?: Extracted<ExpenseCategory>;
  registrationNumber?: string;
  phoneNumber?: string;
}

/** A purchase at a shop or a restaurant may be private, which only the user knows. */
const UNCERTAIN_CATEGORIES: ExpenseCategory[] = ['supplies', 'entertainment'];

function extractIssuer(rows: TextRow[], text: string): Pick<ReceiptFields, 'vendor' | 'category'> {
  const chain = extractChain(rows) ?? findChainBySignature(text);
  if (chain) {
    const { value, isDoubtful } = chain;
    return {
      vendor: { value: value.name, isDoubtful },
      category: {
        value: value.category,
        isDoubtful: isDoubtful || UNCERTAIN_CATEGORIES.includes(value.category),
      },
    };
  }
  const name = extractVendorName(rows);
  const category = inferCategory(`${name ?? ''}\n${text}`);
  return {
    vendor: name ? { value: name, isDoubtful: true } : undefined,
    category: category && { value: category, isDoubtful: true },
  };
}

export function extractFields(rows: TextRow[], today: Day): ReceiptFields {
  const texts = rows.map(getRowText);
  const amountLines = parseAmountLines(texts);
  const amount = extractTotal(amountLines);
  return {
    ...extractIssuer(rows, texts.join('\n')),
    date: extractDate(texts, today),
    amount,
    tax: amount && extractTax(amountLines, amount.value),
    registrationNumber: extractRegistrationNumber(texts),
    phoneNumber: extractPhoneNumber(texts),
  };
}

/** A confirmed value beats a doubtful one, and otherwise `first` wins. */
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
