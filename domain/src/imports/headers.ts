import { type ColumnMapping, getImportFields, type ImportField, type ImportKind } from './fields';

const EMAIL = 'メールアドレス メール Eメール メアド email mail emailaddress アドレス';
const NOTE = 'メモ 摘要 内容 備考 品名 用途 note memo description';
const TAX_RATE = '税率 消費税率 税区分 taxrate';

/** The header aliases of each field, in order of preference. The template uses the first. */
const HEADER_NAMES: { [Kind in ImportKind]: Record<ImportField<Kind>, string> } = {
  vehicles: {
    plate: '車両番号 ナンバー 車番 自動車登録番号 登録番号 車両No plate registration',
    model: '車種 車名 モデル 車両名 型式 model',
    odometerKm: '走行距離 メーター 走行 距離 odometer mileage',
    shakenExpiresOn: '車検満了日 車検満了 車検期限 車検有効 次回車検 車検日 有効期間の満了 shakenexpireson',
    insuranceExpiresOn: '保険満了日 保険満了 保険満期 保険期限 insuranceexpireson',
  },
  clients: {
    name: '取引先名 会社名 得意先名 顧客名 荷主名 取引先 得意先 請求先 荷主 顧客 社名 企業名 屋号 名称 宛名 氏名 名前 client company customer name',
    honorific: '敬称 honorific',
    address: '住所 所在地 address',
    email: EMAIL,
    closingDay: '締め日 締日 closingday',
    paymentMonths: '支払月 支払い月 入金月 paymentmonths',
    paymentDay: '支払日 支払い日 入金日 支払条件 支払い条件 入金条件 回収条件 paymentday',
  },
  drivers: {
    email: EMAIL,
    displayName: '氏名 名前 ドライバー名 運転者 従業員名 ドライバー displayname name driver',
  },
  incomes: {
    workDate:
      '稼働日 売上日 取引日 発生日 日付 作業日 配送日 計上日 締め日 締日 年月日 年月 対象月 稼働月 workdate date',
    payer: '支払元 取引先 得意先 売上先 請求先 荷主 元請 委託元 会社名 顧客 相手先 payer client customer',
    gross: '金額（税込） 税込金額 税込 総額 売上金額 売上高 売上 合計 報酬 金額 収入 gross amount total',
    fee: '手数料 ロイヤリティ fee',
    taxRate: TAX_RATE,
    paidDate: '入金日 振込日 支払日 paiddate',
    note: NOTE,
  },
  expenses: {
    date: '日付 取引日 利用日 発生日 購入日 支払日 年月日 日時 date',
    vendor: '支払先 支払い先 取引先 店名 店舗 購入先 利用先 利用店 仕入先 相手先 vendor payee supplier',
    amount: '金額（税込） 税込金額 税込 合計 利用金額 支払金額 支払額 金額 支出 出金 料金 amount total',
    category: '科目 勘定科目 費目 カテゴリ 分類 項目 category',
    tax: '消費税 消費税額 税額 tax',
    taxRate: TAX_RATE,
    supplierRegNo: '登録番号 インボイス番号 supplierregno',
    note: NOTE,
  },
};

/** A header with one of these holds something else: 取引先コード is no name, and 税抜金額 no total. */
const QUALIFIER =
  /コード|カナ|かな|フリガナ|ふりがな|担当|電話|税抜|税別|残高|累計|補助|(番号|no|id)$|code|phone|excl/;
const EXACT_MATCH_SCORE = 100;
const PARTIAL_MATCH_SCORE = 50;

export function toHeaderKey(header: string): string {
  return header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace('輌', '両');
}

export function getHeaderNames(kind: ImportKind, field: ImportField): string[] {
  const namesByField: Partial<Record<ImportField, string>> = HEADER_NAMES[kind];
  return namesByField[field]?.split(' ') ?? [];
}

function scoreHeader(key: string, nameKeys: string[]): number {
  if (nameKeys.includes(key)) return EXACT_MATCH_SCORE - nameKeys.indexOf(key);
  const contained = nameKeys.find((name) => key.includes(name));
  if (!contained || (QUALIFIER.test(key.replace(contained, '')) && contained !== 'plate')) return 0;
  return PARTIAL_MATCH_SCORE + contained.length;
}

/** Gives each field its best-matching header, and each column to at most one field. */
export function matchHeaders(kind: ImportKind, headers: string[]): ColumnMapping {
  const keys = headers.map(toHeaderKey);
  const matches = getImportFields(kind)
    .flatMap((field) => {
      const nameKeys = getHeaderNames(kind, field).map(toHeaderKey);
      return keys.map((key, column) => ({ field, column, score: scoreHeader(key, nameKeys) }));
    })
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);

  const mapping: ColumnMapping = {};
  for (const { field, column } of matches) {
    if (!(field in mapping) && !Object.values(mapping).includes(column)) mapping[field] = column;
  }
  return mapping;
}
