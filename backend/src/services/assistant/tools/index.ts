import { isDraftCall, isQueryCall, type QueryCall, type ToolCall } from '@hakobicho/domain/assistant/tools';
import { isFeatureInPlan } from '@hakobicho/domain/plans';
import { type Answer, buildText, type ToolContext } from '../answer';
import { answerAddExpense } from './addExpense';
import { answerBreakdown } from './breakdown';
import { answerCompare } from './compare';
import { answerDraftInvoice } from './draftInvoice';
import { answerDraftNotice } from './draftNotice';
import { answerExport } from './export';
import { answerHelp } from './help';
import { answerMissingRollCalls } from './missingRollCalls';
import { askAboutQueryGap } from './queryGaps';
import { answerRecordPayment } from './recordPayment';
import { answerTotal } from './total';
import { answerTrend } from './trend';
import { answerUnpaid } from './unpaid';

function dispatchCall(context: ToolContext, call: ToolCall): Answer | Promise<Answer> {
  switch (call.intent) {
    case 'total':
      return answerTotal(context, call);
    case 'trend':
      return answerTrend(context, call);
    case 'breakdown':
      return answerBreakdown(context, call);
    case 'compare':
      return answerCompare(context, call);
    case 'unpaid':
      return answerUnpaid(context, call);
    case 'missing_roll_calls':
      return answerMissingRollCalls(context, call);
    case 'export':
      return answerExport(context, call);
    case 'add_expense':
      return answerAddExpense(context, call);
    case 'draft_invoice':
      return answerDraftInvoice(context, call);
    case 'record_payment':
      return answerRecordPayment(context, call);
    case 'draft_notice':
      return answerDraftNotice(context, call);
    case 'help':
      return answerHelp(context, call);
  }
}

async function runQuery(context: ToolContext, call: QueryCall): Promise<Answer> {
  const question = askAboutQueryGap(context, call);
  if (question) return { blocks: question };
  const answer = await dispatchCall(context, call);
  if (!call.ignoredWord) return answer;
  const warning = context.localize(
    `「${call.ignoredWord}」では絞り込めないため、条件に含めずにお答えします。`,
    `I cannot filter by “${call.ignoredWord}”, so this answer is not limited to it.`,
  );
  return { ...answer, blocks: [buildText(warning), ...answer.blocks] };
}

export async function runTool(context: ToolContext, call: ToolCall): Promise<Answer> {
  const { localize, plan } = context;
  // Drafting a notice writes nothing, so only mailing it is gated.
  if (isDraftCall(call) && call.intent !== 'draft_notice' && !isFeatureInPlan(plan, 'assistant_writes')) {
    const text = localize(
      'アシスタントからの作成・登録は有料プランの機能です。「お金」タブからの手入力は、フリープランでも使えます。',
      'Creating records through the assistant needs a paid plan. Entering them from the Money tab is free.',
    );
    return { blocks: [buildText(text), { type: 'upgrade' }] };
  }
  return isQueryCall(call) ? runQuery(context, call) : dispatchCall(context, call);
}
