import { getAmountRole } from './amountLines';
import { getRowText } from './ocrText';
import type { TextBox, TextRow } from './rows';
import { extractChain, selectNameBoxes } from './vendor';

const MAX_NAME_BOX_COUNT = 7;
const MAX_AMOUNT_BOX_COUNT = 4;

/** The few boxes that are worth the slow Japanese engine: the issuer's name, and amounts whose 9 may be 円. */
export function selectBoxesToReread<Box extends TextBox>(rows: TextRow<Box>[]): Box[] {
  const amountBoxes = rows
    .filter((row) => !getRowText(row).includes('¥'))
    .filter((row) => getAmountRole(getRowText(row).replace(/[\d,.]/g, '')) !== 'ignored')
    .flat()
    .filter(({ text }) => /(?<![\d:/-])[\d,.]{2,7}9[)）]?$/.test(text));
  const nameBoxes = extractChain(rows)?.isDoubtful === false ? [] : selectNameBoxes(rows);
  return [...amountBoxes.slice(0, MAX_AMOUNT_BOX_COUNT), ...nameBoxes.slice(0, MAX_NAME_BOX_COUNT)];
}
