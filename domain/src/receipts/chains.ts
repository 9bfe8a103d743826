import type { ExpenseCategory } from '../expenses/categories';
import { CHAIN_SIGNATURES, CHAINS_BY_CATEGORY } from './chainTable';
import type { Extracted } from './extracted';
import { toMatchKey } from './ocrText';

export interface Chain {
  name: string;
  category: ExpenseCategory;
}

const SPELLINGS = Object.entries(CHAINS_BY_CATEGORY).flatMap(([category, entries]) =>
  entries.split(/,\s+/).flatMap((entry) => {
    const spellings = entry.split('|');
    const chain: Chain = { name: spellings[0] ?? entry, category: category as ExpenseCategory };
    return spellings.map((spelling) => ({ chain, key: toMatchKey(spelling) }));
  }),
);

const MIN_FUZZY_KEY_LENGTH = 5;
const LONG_KEY_LENGTH = 7;

/** The fewest edits that turn `key` into some substring of `text` (Sellers' algorithm). */
function getSubstringDistance(key: string, text: string): number {
  let previousRow = new Array<number>(text.length + 1).fill(0);
  for (const [keyIndex, keyCharacter] of [...key].entries()) {
    const row = [keyIndex + 1];
    for (let index = 0; index < text.length; index++) {
      const substitution = (previousRow[index] ?? 0) + Number(text[index] !== keyCharacter);
      row.push(Math.min(substitution, (previousRow[index + 1] ?? 0) + 1, (row[index] ?? 0) + 1));
    }
    previousRow = row;
  }
  return Math.min(...previousRow);
}

/** Returns the edit distance, or undefined when `text` does not name `key`. */
function matchSpelling(key: string, text: string): number | undefined {
  // A short key also occurs inside other words, as イオン does in ライオン.
  if (key.length < MIN_FUZZY_KEY_LENGTH) {
    const isWholeWord =
      text.startsWith(key) && !/^([a-z]{2}|[ア-ン]{2})|^.[市町区]/.test(text.slice(key.length - 1));
    return isWholeWord ? 0 : undefined;
  }
  if (text.includes(key)) return 0;
  // One kanji is all that separates 東日本 from 西日本, so only an inserted character is tolerated.
  if (/\p{Script=Han}/u.test(key)) {
    const hasInsertion = [...text].some((_, index) =>
      (text.slice(0, index) + text.slice(index + 1)).includes(key),
    );
    return hasInsertion ? 1 : undefined;
  }
  const distance = getSubstringDistance(key, text);
  const isAlone = text.length >= key.length && text.length <= key.length + 3;
  const maxDistance = Number(key.length >= LONG_KEY_LENGTH) + Number(isAlone);
  return distance <= maxDistance ? distance : undefined;
}

/** The chain that `texts` name. Matches rank by edit distance, then by earlier text, then by longer spelling. */
export function findChain(texts: string[]): Extracted<Chain> | undefined {
  const matches = texts
    .map((text) => toMatchKey(text.replace(/株式会社|\(株\)/, '')))
    .flatMap((text, index) =>
      SPELLINGS.flatMap(({ chain, key }) => {
        const distance = matchSpelling(key, text);
        return distance === undefined ? [] : { chain, distance, index, length: key.length };
      }),
    )
    .sort(
      (first, second) =>
        first.distance - second.distance || first.index - second.index || second.length - first.length,
    );
  const [best] = matches;
  if (!best) return undefined;
  // A logo may name only the group, as NEXCO does, and a later line the company.
  const company = matches.find(({ chain }) => chain !== best.chain && chain.name.startsWith(best.chain.name));
  return { value: (company ?? best).chain, isDoubtful: best.distance > 0 };
}

/** For a typed name, which has no OCR errors to allow for. */
export function findChainByName(name: string): Chain | undefined {
  const text = toMatchKey(name);
  return SPELLINGS.find(({ key }) => text.includes(key) && matchSpelling(key, text) === 0)?.chain;
}

export function findChainBySignature(receiptText: string): Extracted<Chain> | undefined {
  const signature = CHAIN_SIGNATURES.find(({ pattern }) => pattern.test(receiptText));
  const chain = signature && findChainByName(signature.name);
  return chain && { value: chain, isDoubtful: true };
}
