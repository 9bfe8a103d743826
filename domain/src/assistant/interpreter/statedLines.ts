import { calculatePrice, REDUCED_RATE, sumBy, type TaxRate, UNTAXED } from '../../money';
import type { StatedLine } from '../tools';
import { type Span, toSpan } from './spans';

interface NumberToken extends Span {
  value: number;
  isPrice: boolean;
}

interface LineTokens extends Span {
  price?: number;
  quantity?: number;
}

export const DEFAULT_DESCRIPTION = '配送料';

const MIN_UNMARKED_PRICE = 100;
const UNIT =
  '個口?|件|日間?|回|便|台|本|枚|通|箱|分|人|名|点|時間|ヶ月|往復|ケース|コース|キロ|リットル|リッター|こ(?![のれ])|(?:km|l|h|lit(?:er|re)s?|hours?|parcels?|packages?|deliveries|trips?|runs?|boxes|items?|units?)(?![a-z])';
const NUMBER = /(?<![\d.])\d{1,15}(?:\.\d+)?(?![\d%割号番]|\.\d|時(?!間))円?/g;
const LEADING_UNIT = new RegExp(`^ ?(?:${UNIT})分?`, 'i');
const SEPARATOR = /と(?!して)|[、,。+]|それから|および|プラス|\b(?:and|plus)\b/i;
const NOUN = /[\p{sc=Han}\p{sc=Katakana}ー]+(?:[きみりえち](?![ょゃゅ])\p{sc=Han}*|[っしけ]\p{sc=Han}+)*/gu;
const NOT_A_DESCRIPTION =
  /請求書?|インボイス|税込み?|税抜き?|税別|内税|外税|消費税|軽減|税率|単価|金額|合計|作成|^作[りっ]?$|作$|発行|下書き|支払|期限|期日|御中|プラス|変更|追加|^[様宛分円払付出送願計当]て?$|^宛|[個件日]?当たり|^時間$/g;
const ENGLISH_DESCRIPTION =
  /\bfor (?:an? |the )?([a-z][a-z -]*?)(?= ?(?:$|[,.\d■]|\b(?:and|plus|due|to|at|with|including)\b))/i;

function findNumberTokens(text: string): NumberToken[] {
  return [...text.matchAll(NUMBER)].flatMap((match): NumberToken[] => {
    const { start, end } = toSpan(match);
    const token = { start, end, value: parseFloat(match[0]) };
    const [before, after] = [text.slice(0, start), text.slice(end)];
    if (match[0].endsWith('円') || /(@|単価) ?$/.test(before)) return [{ ...token, isPrice: true }];
    const unit = LEADING_UNIT.exec(after)?.[0];
    // In 1個160円, the quantity only says what the price is for.
    if (unit && token.value === 1) return [];
    if (unit) return [{ ...token, end: end + unit.length, isPrice: false }];
    if (
      /([\d円] ?×|[個件日回]数は?|数量は?|qty|quantity):? ?$/i.test(before) ||
      /^ ?(× ?\d+円|@|at )/.test(after)
    )
      return [{ ...token, isPrice: false }];
    const isFactor = /× ?$/.test(before) || /^ ?×/.test(after);
    return isFactor || token.value >= MIN_UNMARKED_PRICE ? [{ ...token, isPrice: true }] : [];
  });
}

export const hasPrice = (text: string): boolean => findNumberTokens(text).some(({ isPrice }) => isPrice);

/** Pairs each price with the quantity beside it. */
function groupTokens(text: string): LineTokens[] {
  const tokens = findNumberTokens(text);
  const lines: LineTokens[] = [];

  function continuesLine(line: LineTokens, token: NumberToken, next: NumberToken | undefined): boolean {
    if (token.isPrice) return line.price === undefined;
    if (line.quantity !== undefined) return false;
    const belongsToNext = next?.isPrice && !SEPARATOR.test(text.slice(token.end, next.start));
    return !(belongsToNext && SEPARATOR.test(text.slice(line.end, token.start)));
  }

  tokens.forEach((token, index) => {
    const { start, end, value, isPrice } = token;
    const part = isPrice ? { price: value, end } : { quantity: value, end };
    const line = lines.at(-1);
    if (line && continuesLine(line, token, tokens[index + 1])) Object.assign(line, part);
    else lines.push({ start, ...part });
  });
  return lines;
}

function listNouns(text: string): string[] {
  return (text.match(NOUN) ?? [])
    .map((noun) => noun.replace(NOT_A_DESCRIPTION, ''))
    .filter((noun) => noun.length > 1);
}

function findDescription(before: string, after: string): string {
  // A noun followed by に or へ is the addressee.
  const preceding = listNouns(before.replace(/^.*[にへ]/, '')).at(-1);
  const following = after.startsWith('の') ? listNouns(after)[0] : undefined;
  const english = ENGLISH_DESCRIPTION.exec(after)?.[1] ?? ENGLISH_DESCRIPTION.exec(before)?.[1];
  return preceding ?? following ?? english ?? DEFAULT_DESCRIPTION;
}

function findTaxRate(clause: string): TaxRate | undefined {
  if (/立て?替|非課税|不課税|pass-through|untaxed/i.test(clause)) return UNTAXED;
  return /(?<!\d)8%|軽減/.test(clause) ? REDUCED_RATE : undefined;
}

/** The priced items in `text`, whose names and dates are already masked. */
export function parseStatedLines(text: string): StatedLine[] {
  const groups = groupTokens(text);
  const lines: StatedLine[] = [];
  groups.forEach(({ start, end, price, quantity = 1 }, index) => {
    if (price === undefined) return;
    const before = text.slice(groups[index - 1]?.end ?? 0, start);
    const [after = ''] = text.slice(end, groups[index + 1]?.start).split(SEPARATOR);
    const runningTotal = sumBy(lines, (line) => calculatePrice(line.qty, line.unitPrice));
    if (index > 0 && price === runningTotal && /合?計|=|total|^で$/i.test(before)) return;

    // Tax is calculated from the lines, so a stated tax is not one of them.
    if (index > 0 && /消費税[はが ]?$/.test(before)) return;

    const label = before.split(SEPARATOR).at(-1) ?? '';
    const isDiscount =
      /値引|割引|マイナス|discount|[-▲]$/i.test(label) || /^ ?(の?値引|引き|discount)/i.test(after);
    const suffix = index === groups.length - 1 ? after : (/^ ?(\(.*?\)|\d+%)/.exec(after)?.[0] ?? '');
    lines.push({
      description: isDiscount ? '値引き' : findDescription(before, after),
      qty: quantity,
      unitPrice: isDiscount ? -price : price,
      taxRate: findTaxRate(label + suffix),
    });
  });
  return lines;
}

/** The one amount that `text` states. Undefined when it states none or several. */
export function parseSingleAmount(text: string): number | undefined {
  const tokens = findNumberTokens(text);
  const isUnitPrice = ({ start, end }: Span): boolean =>
    /(単価|(?<![\d.] ?)(リッター|リットル)|(?<![\d.])1(L|リットル|個|本|枚)(?=$)|あたり|@|×) ?$/i.test(
      text.slice(0, start),
    ) || /^ ?(×|\/|each|per\b|を\d)/i.test(text.slice(end));
  const prices = tokens.filter(({ isPrice }) => isPrice);
  const markedPrices = prices.filter(({ end }) => text[end - 1] === '円');
  const candidates = markedPrices.length > 0 ? markedPrices : prices;
  const totals = candidates.filter((price) => !isUnitPrice(price));

  const [price, rival] = totals.length > 0 ? totals : candidates;
  if (!price || rival) return undefined;
  if (/(^| |[^\w ])[-▲]$|マイナス$/.test(text.slice(0, price.start))) return -price.value;
  const quantity = tokens.findLast(({ isPrice }) => !isPrice)?.value ?? 1;
  return totals.length > 0 ? price.value : calculatePrice(quantity, price.value);
}
