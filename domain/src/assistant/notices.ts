import type { BusinessInput } from '../contract/businesses';
import type { InvoiceSummary } from '../contract/invoices';
import { type Day, formatJapaneseDay, getWeekday } from '../dates';
import type { Block, PrintedDocument } from '../documents/blocks';
import { getAmountDue } from '../invoicing/status';
import { formatNumber, sumBy } from '../money';
import type { NoticeKind } from './tools';

interface NoticeFacts {
  today: Day;
  /** With its honorific. Without one, the letter is for every client. */
  addressee?: string;
  issuer: BusinessInput;
  from?: Day;
  to?: Day;
  detail?: string;
  invoices: InvoiceSummary[];
}

interface NoticeContent {
  subject: string;
  paragraphs: string[];
  /** The lines between 記 and 以上. */
  items: string[];
}

export interface Notice extends NoticeContent {
  date: Day;
  addressee: string;
  sender: string[];
}

const BLANK = '（未入力）';
const BLANK_LINE: Block = { type: 'text', text: '\u00a0', size: 'large' };
const OPENING =
  '拝啓　時下ますますご清栄のこととお慶び申し上げます。平素は格別のお引き立てを賜り、厚く御礼申し上げます。';

const formatAmount = (amount: number): string => `${formatNumber(amount)}円`;
const formatDay = (day: Day | undefined): string =>
  day ? `${formatJapaneseDay(day)}（${'日月火水木金土'[getWeekday(day)]}）` : BLANK;

function buildPaymentReminder({ invoices, issuer, today }: NoticeFacts): NoticeContent {
  const isOverdue = invoices.some(({ dueDate }) => dueDate < today);
  return {
    subject: isOverdue ? 'お支払い状況ご確認のお願い' : 'お支払期限のご案内',
    paragraphs: [
      isOverdue
        ? 'さて、下記のご請求につきまして、お支払期限を過ぎておりますが、本日時点でご入金を確認できておりません。ご多用のところ恐れ入りますが、ご確認のうえお手続きくださいますようお願い申し上げます。'
        : 'さて、下記のご請求につきまして、お支払期限をご案内申し上げます。期日までにお手続きくださいますようお願い申し上げます。',
      'なお、本状と行き違いでお振り込み済みの場合は、何卒ご容赦ください。',
    ],
    items: [
      ...invoices.map(
        (invoice) =>
          `請求書 ${invoice.number}：${formatAmount(getAmountDue(invoice))}（お支払期限 ${formatJapaneseDay(invoice.dueDate)}）`,
      ),
      `未入金額合計：${formatAmount(sumBy(invoices, getAmountDue))}`,
      ...(issuer.bankInfo ? [`お振込先：${issuer.bankInfo}`] : []),
    ],
  };
}

const CONTENT_BUILDERS: Record<NoticeKind, (facts: NoticeFacts) => NoticeContent> = {
  payment_reminder: buildPaymentReminder,
  price_change: ({ from, detail }) => ({
    subject: '運賃改定のお願い',
    paragraphs: [
      'さて、昨今の燃料費や車両維持費の変動を踏まえ、今後も安全で確実な配送を続けるため、下記のとおり運賃を改定させていただきたく存じます。',
      '誠に恐縮ではございますが、何卒ご理解を賜りますようお願い申し上げます。',
    ],
    items: [
      `改定日：${formatDay(from)}の配送分より`,
      `改定内容：${detail ?? '別途ご相談させていただきます'}`,
    ],
  }),
  closure: ({ from, to }) => ({
    subject: '休業のお知らせ',
    paragraphs: [
      'さて、誠に勝手ながら、下記のとおり休業させていただきます。',
      'ご不便をおかけいたしますが、何卒ご了承くださいますようお願い申し上げます。',
    ],
    items: [
      to && to !== from
        ? `休業期間：${formatDay(from)}から${formatDay(to)}まで`
        : `休業日：${formatDay(from)}`,
    ],
  }),
  bank_change: ({ from, issuer }) => ({
    subject: 'お振込先変更のお願い',
    paragraphs: [
      'さて、このたびお振込先の口座を下記のとおり変更することとなりました。',
      'お手数をおかけいたしますが、ご登録を変更くださいますようお願い申し上げます。',
    ],
    items: [`変更日：${formatDay(from)}`, `新しいお振込先：${issuer.bankInfo || BLANK}`],
  }),
  address_change: ({ from, issuer }) => ({
    subject: '事業所移転のお知らせ',
    paragraphs: [
      'さて、このたび事業所を下記へ移転することとなりました。',
      'お手数ながらご登録を変更いただき、今後とも変わらぬお引き立てを賜りますようお願い申し上げます。',
    ],
    items: [`移転日：${formatDay(from)}`, `新住所：${issuer.address || BLANK}`],
  }),
  thanks: () => ({
    subject: 'お取引の御礼',
    paragraphs: [
      'さて、このたびは配送業務をお任せいただき、誠にありがとうございました。',
      '今後も安全で確実な配送に努めてまいりますので、引き続きご用命くださいますようお願い申し上げます。',
    ],
    items: [],
  }),
  apology: () => ({
    subject: 'お詫び',
    paragraphs: [
      'さて、このたびは配送業務におきましてご迷惑をおかけし、誠に申し訳ございませんでした。',
      '原因を確認のうえ再発の防止に努めてまいりますので、何卒ご容赦くださいますようお願い申し上げます。',
    ],
    items: [],
  }),
};

export function buildNotice(kind: NoticeKind, facts: NoticeFacts): Notice {
  const { name, address, phone } = facts.issuer;
  const content = CONTENT_BUILDERS[kind](facts);
  return {
    ...content,
    paragraphs: [OPENING, ...content.paragraphs],
    date: facts.today,
    addressee: facts.addressee ?? 'お取引先各位',
    sender: [name, address, phone && `TEL ${phone}`].filter(Boolean),
  };
}

export function formatNoticeText({ addressee, paragraphs, items, sender }: Notice): string {
  const itemSection = items.length > 0 ? [['記', ...items, '以上'].join('\n')] : [];
  return [addressee, ...paragraphs, '敬具', ...itemSection, sender.join('\n')].join('\n\n');
}

export function buildNoticeDocument({
  subject,
  date,
  addressee,
  sender,
  paragraphs,
  items,
}: Notice): PrintedDocument {
  const itemBlocks: Block[] = [
    BLANK_LINE,
    { type: 'text', text: '記', align: 'center', bold: true },
    { type: 'text', text: items.join('\n') },
    { type: 'text', text: '以上', align: 'right' },
  ];
  return {
    title: subject,
    blocks: [
      { type: 'text', text: formatJapaneseDay(date), align: 'right' },
      { type: 'text', text: addressee, size: 'large', bold: true },
      { type: 'text', text: sender.join('\n'), align: 'right' },
      BLANK_LINE,
      { type: 'title', text: subject },
      ...paragraphs.map((text) => ({ type: 'text', text }) as const),
      { type: 'text', text: '敬具', align: 'right' },
      ...(items.length > 0 ? itemBlocks : []),
    ],
  };
}
