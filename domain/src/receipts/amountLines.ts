import { REDUCED_RATE, STANDARD_RATE } from '../money';

/** The first pattern that matches a label decides its role. */
const ROLE_PATTERNS = [
  ['untaxed', /(?<![発石])油.{0,3}税|引取税|湯税|宿泊税|非課税|不課税|対象外/],
  ['discount', /[割値值]引(?![前後后])/],
  [
    'ignored',
    /ガソリン税|揮発油|石油.{0,2}税|残|割引(?!後)|値|还元|還元|単価|数量|点数|番号|ポイント|No\W*$|[#@]$|TEL/i,
  ],
  ['tendered', /預|[入人]金/],
  ['change', /釣|つり|銭/],
  ['taxBase', /対象(?!.*(消費|内税|税額))(?!計)|%[^税]{0,3}計/],
  ['subtotal', /^小$|小.?計|小\d+点|税抜|本体|商品合?計|対象計/],
  [
    'total',
    /^[^税]{0,4}(合計|総計|総額|会計|現計)(?!.*消費)|^合$|^[計十]$|税込(合計|金額|計)|上げ?計|請求|領収.?額/,
  ],
  ['tax', /税(?!込)/],
  ['charge', /金額|料金|運賃|(?<!現)金$|領収|利用額|買上/],
  ['payment', /支|現金|クレ|カード|電子|交通系|pay|visa|jcb|master|etc|suica|edy|waon|nanaco/i],
] as const;

export type AmountRole = (typeof ROLE_PATTERNS)[number][0] | 'unlabelled';

export interface AmountLine {
  role: AmountRole;
  value: number;
  /** The tax rate that the label names. */
  rate?: number;
  /** The label says that the amount excludes tax. */
  isNet: boolean;
  /** The amount is printed with ¥, 円 or a thousands separator. */
  hasCurrency: boolean;
}

// ¥ and 円 come with the characters that the model mistakes them for. A comma may come back as `.` or `:`.
const AMOUNT =
  /(?<minus>[-▲△] ?)?(?<yenSign>[¥\\羊半]\s?|(?<![A-Z])Y)?(?<![\d.,:/%])(?<digits>\d{1,3}(?: ?[,.:]\s?\d{3})+|\d+)(?<yenSuffix>\s?(?:[円月門巴内丹凹用开PFH](?![\dA-Za-z消税])|(?<=[,.]\d{3})9))?(?![\d%]|[.:/-]\s?\d)/g;
const MAX_DIGIT_COUNT = 7;

function parseRate(label: string): number | undefined {
  if (/10(\.0+)?%/.test(label)) return STANDARD_RATE;
  return /8(\.0+)?%|軽減/.test(label) ? REDUCED_RATE : undefined;
}

export function getAmountRole(label: string): AmountRole {
  return (
    ROLE_PATTERNS.find(([, pattern]) => pattern.test(label.replace(/[\s():]/g, '')))?.[0] ?? 'unlabelled'
  );
}

/** `fallbackLabel` applies to an amount that has no label in its own row. */
function parseRow(row: string, fallbackLabel: string): AmountLine[] {
  const lines: AmountLine[] = [];
  let labelStart = 0;
  for (const match of row.matchAll(AMOUNT)) {
    const { minus, yenSign, digits = '', yenSuffix } = match.groups ?? {};
    const end = match.index + match[0].length;
    const number = digits.replace(/\D/g, '');
    const hasCurrency = Boolean(yenSign ?? yenSuffix) || digits.includes(',');
    const isAmount = hasCurrency || number !== digits || /^[\s)\]-]*$/.test(row.slice(end));
    if (!isAmount || number.length > MAX_DIGIT_COUNT || /^0\d/.test(number)) continue;

    const label = (row.slice(labelStart, match.index).trim() || fallbackLabel).replace(/\s/g, '');
    // Registers group thousands, so a bare `2209` is `220円`.
    const endsInMisreadYen = !hasCurrency && /^\d{2,}09$/.test(digits);
    lines.push({
      role: minus ? 'discount' : getAmountRole(label),
      value: Number(endsInMisreadYen ? number.slice(0, -1) : number),
      rate: parseRate(label),
      isNet: /税[抜技]|外税|本体/.test(label),
      hasCurrency,
    });
    labelStart = end;
  }
  return lines;
}

/** Every amount on the receipt with the role that its label gives it. */
export function parseAmountLines(rows: string[]): AmountLine[] {
  return rows.flatMap((row, index) => {
    // Toll and parking machines print the label one line above its amount.
    const previousRow = rows[index - 1] ?? '';
    return parseRow(row, /\d/.test(previousRow) ? '' : previousRow);
  });
}

export function getValues(lines: AmountLine[], role: AmountRole): number[] {
  return [...new Set(lines.filter((line) => line.role === role).map(({ value }) => value))];
}
