import type { ToolCall } from '@hakobicho/domain/assistant/tools';
import { type Answer, buildChoices, buildText, type ToolContext } from '../answer';
import type { Label } from '../labels';

const REPLIES: Record<ToolCall<'help'>['reason'], Label> = {
  greeting: [
    'お手伝いできるのは、売上・経費・利益・稼働の集計、未入金や点呼漏れの確認、CSVやPDFの作成、請求書・経費・入金・お知らせ文の下書きです。アプリの使い方はメニューのヘルプをご覧ください。',
    'I can total sales, expenses, profit and work, find unpaid invoices and missing roll-calls, make CSV and PDF files, and draft invoices, expenses, payments and notices. For how to use the app, see Help in the menu.',
  ],
  agreed: [
    '保存や送信は、カードの「確定」を押したときにだけ行います。',
    'I save or send only when you press Confirm on the card.',
  ],
  declined: ['承知しました。何も保存しません。', 'Understood. I will save nothing.'],
  unsupported: [
    '保存済みの記録の変更や削除は、ここではできません。それぞれの記録の画面から行ってください。',
    'I cannot change or delete saved records. Do that on the screen of each record.',
  ],
  invalid_date: [
    '日付を読み取れませんでした。「12月1日から12月15日」のように、実在する日付を古い順にお知らせください。',
    'I could not read those dates. Give real dates in order, such as “Dec 1 to Dec 15”.',
  ],
  unknown: [
    'すみません、ご依頼を読み取れませんでした。たとえば、次のようにお話しください。',
    'Sorry, I did not understand. Try something like these.',
  ],
};

const EXAMPLES: Label[] = [
  ['今月の利益は？', 'Profit this month'],
  ['先月の経費の内訳', 'Expenses by category last month'],
  ['未入金の請求書は？', 'Unpaid invoices'],
  ['請求書を作って', 'Draft an invoice'],
];

export function answerHelp({ localize }: ToolContext, { reason }: ToolCall<'help'>): Answer {
  const examples = reason === 'greeting' || reason === 'unknown' ? EXAMPLES : [];
  return {
    blocks: [
      buildText(localize(...REPLIES[reason])),
      ...buildChoices(examples.map((example) => localize(...example))),
    ],
  };
}
