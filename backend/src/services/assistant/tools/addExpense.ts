import type { ToolCall } from '@hakobicho/domain/assistant/tools';
import type { ChatBlock } from '@hakobicho/domain/contract/assistant/blocks';
import { positiveYen } from '@hakobicho/domain/contract/fields';
import { type ExpenseCategory, mayBeAsset } from '@hakobicho/domain/expenses/categories';
import { CATEGORY_LABELS } from '@hakobicho/domain/expenses/categoryLabels';
import { resolveExpenseTax } from '@hakobicho/domain/expenses/tax';
import {
  type Answer,
  askForDate,
  askForName,
  buildChoices,
  buildText,
  proposeAction,
  type ToolContext,
} from '../answer';
import { findIdByName } from '../directory';

const COMMON_CATEGORIES: ExpenseCategory[] = [
  'fuel',
  'toll',
  'parking',
  'repair',
  'supplies',
  'phone',
  'insurance',
  'other',
];
const UNSTATED_VENDOR = '支払先の記載なし';

function askForGap(context: ToolContext, amount: number | null): ChatBlock[] | undefined {
  const { gap, localize } = context;
  if (gap?.field === 'vehicle') return askForName(context, 'vehicle');
  if (amount === null) {
    return [
      buildText(
        localize(
          '金額はいくらですか？「ガソリン代 5,000円」のように、1件ずつ税込でお知らせください。',
          'How much was it? Give one expense at a time with tax, such as “fuel 5,000 yen”.',
        ),
      ),
    ];
  }
  if (!gap) return undefined;
  if (gap.field === 'date') return askForDate(context);
  const choices = buildChoices(COMMON_CATEGORIES.map((category) => localize(...CATEGORY_LABELS[category])));
  return [buildText(localize('何の経費ですか？', 'What was it for?')), ...choices];
}

function askAboutAsset({ localize }: ToolContext): ChatBlock[] {
  const question = localize(
    '10万円以上で1年以上使うものは、固定資産として減価償却します。当てはまりますか？',
    'An item of 100,000 yen or more that lasts over a year is a fixed asset, which is depreciated. Is this one?',
  );
  return [buildText(question), ...buildChoices([localize('固定資産にして', 'It is a fixed asset')])];
}

export function answerAddExpense(context: ToolContext, call: ToolCall<'add_expense'>): Answer {
  const { category = null, date = null } = call;
  const amount = positiveYen.safeParse(call.amount).data ?? null;
  const purchase = amount !== null && category !== null ? { amount, category } : undefined;
  const isAssetCandidate = purchase !== undefined && mayBeAsset(purchase.category, purchase.amount);
  const payload = {
    date,
    amount,
    category,
    tax: purchase
      ? resolveExpenseTax({ ...purchase, tax: null, reducedAmount: null, untaxedAmount: null }).tax
      : null,
    vendor: call.vendor ?? UNSTATED_VENDOR,
    vehicleId: findIdByName(context.directory.vehicle, call.vehicle) ?? null,
    vehicleName: call.vehicle ?? null,
    isAsset: isAssetCandidate && call.isAsset === true,
    note: call.note ?? '',
  };
  const answer = proposeAction(context, { kind: 'add_expense', payload }, askForGap(context, amount));
  return isAssetCandidate && !payload.isAsset
    ? { ...answer, blocks: [...answer.blocks, ...askAboutAsset(context)] }
    : answer;
}
