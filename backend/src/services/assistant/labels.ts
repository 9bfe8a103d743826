import type { Dimension, ExportRecords, NoticeKind } from '@hakobicho/domain/assistant/tools';
import type { Metric } from '@hakobicho/domain/contract/assistant/blocks';
import { CATEGORY_LABELS } from '@hakobicho/domain/expenses/categoryLabels';

export type Label = readonly [japanese: string, english: string];

export const METRIC_LABELS: Record<Metric, Label> = {
  sales: ['売上', 'Sales'],
  expenses: ['経費', 'Expenses'],
  profit: ['利益', 'Profit'],
  distance: ['走行距離', 'Distance'],
  deliveries: ['配達個数', 'Deliveries'],
  hours: ['稼働時間', 'Hours worked'],
};

export const DIMENSION_LABELS: Record<Dimension, Label> = {
  client: ['取引先', 'Client'],
  category: ['科目', 'Category'],
  driver: ['ドライバー', 'Driver'],
  vehicle: ['車両', 'Vehicle'],
};

export const RECORD_LABELS: Record<ExportRecords, Label> = {
  expenses: ['経費一覧', 'Expenses'],
  invoices: ['請求書一覧', 'Issued invoices'],
  sales: ['売上明細', 'Sales'],
  summary: ['月別収支', 'Monthly summary'],
  roll_calls: ['点呼記録簿', 'Roll-call records'],
  inspections: ['日常点検表', 'Inspection records'],
  trips: ['運行記録', 'Trip records'],
  work_records: ['稼働記録', 'Work records'],
};

export const NOTICE_LABELS: Record<NoticeKind, Label> = {
  payment_reminder: ['お支払いの催促', 'Payment reminder'],
  price_change: ['運賃改定のお知らせ', 'Price change notice'],
  closure: ['休業のお知らせ', 'Closure notice'],
  bank_change: ['振込先変更のお知らせ', 'New bank account notice'],
  address_change: ['移転のお知らせ', 'New address notice'],
  thanks: ['お礼状', 'Thank-you letter'],
  apology: ['お詫び状', 'Apology letter'],
};

/** The ledger accounts that count as expenses. */
export const EXPENSE_ACCOUNT_LABELS: Record<string, Label> = {
  ...CATEGORY_LABELS,
  fixed_asset: ['固定資産の購入', 'Fixed assets'],
};
