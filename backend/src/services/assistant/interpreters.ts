import { NAME_FIELDS, type KnownNames, type NameField } from '@hakobicho/domain/assistant/gaps';
import { type Conversation, interpretRequest } from '@hakobicho/domain/assistant/interpreter/interpret';
import { findNameMention } from '@hakobicho/domain/assistant/interpreter/nameMentions';
import { normalizeNumerals } from '@hakobicho/domain/assistant/interpreter/numerals';
import { parseToolCall, TOOL_SCHEMAS, type ToolCall } from '@hakobicho/domain/assistant/tools';
import type { Services } from '../../core/context';

function buildSystemPrompt({ today, previous }: Conversation): string {
  return [
    'You route requests in a bookkeeping app for Japanese light cargo operators. Call exactly one tool.',
    'Copy names, prices and quantities from the request. Never calculate or guess one; leave out what is not stated.',
    `Today is ${today} in Japan. Weeks start on Monday. A date with no year is the latest one not in the future.`,
    'No period means the whole current month. In a comparison, from and to are the later period.',
    ...(previous ? [`A follow-up refers to this previous call: ${JSON.stringify(previous)}`] : []),
  ].join('\n');
}

function listAmounts(call: ToolCall | undefined): number[] {
  if (call?.intent === 'draft_invoice')
    return (call.lines ?? []).flatMap(({ qty, unitPrice }) => [qty, Math.abs(unitPrice)]);
  if (call?.intent === 'record_payment') return [call.amount ?? 0, call.fee ?? 0];
  return call?.intent === 'add_expense' ? [call.amount ?? 0] : [];
}

/** False when the model calculated or invented a number. 0 and 1 are the defaults of a fee and a quantity. */
function usesOnlyStatedAmounts(call: ToolCall, text: string, previous: ToolCall | undefined): boolean {
  const statedNumbers = normalizeNumerals(text.normalize('NFKC')).match(/\d+(\.\d+)?/g) ?? [];
  const allowed = [0, 1, ...statedNumbers.map(Number), ...listAmounts(previous)];
  return listAmounts(call).every((amount) => allowed.includes(amount));
}

function resolveNames(call: ToolCall, knownNames: KnownNames): ToolCall {
  const resolved: ToolCall & Partial<Record<NameField, string>> = { ...call };
  for (const field of NAME_FIELDS) {
    const name = resolved[field];
    const mention = name ? findNameMention(name.normalize('NFKC'), field, knownNames[field]) : undefined;
    if (mention?.isKnown) resolved[field] = mention.name;
  }
  return resolved;
}

async function interpretWithModel(
  { languageModel }: Services,
  text: string,
  conversation: Conversation,
): Promise<ToolCall | undefined> {
  const choice = await languageModel.chooseTool({
    system: buildSystemPrompt(conversation),
    prompt: text,
    schemas: TOOL_SCHEMAS,
  });
  if (!choice) return undefined;
  const call = parseToolCall(choice.toolName, choice.input);
  if (!call) throw new Error(`Invalid arguments for tool ${choice.toolName}`);
  if (!usesOnlyStatedAmounts(call, text, conversation.previous))
    throw new Error(`Tool ${choice.toolName} received an amount that the request does not state`);
  return resolveNames(call, conversation.knownNames);
}

/** Asks the language model when one is configured. The built-in interpreter answers otherwise, and on any failure. */
export async function chooseToolCall(
  services: Services,
  text: string,
  conversation: Conversation,
): Promise<ToolCall> {
  try {
    const modelCall = await interpretWithModel(services, text, conversation);
    if (modelCall) return modelCall;
  } catch (error) {
    services.log.warn({ error }, 'The language model failed; using the built-in interpreter');
  }
  const call = interpretRequest(text, conversation);
  return parseToolCall(call.intent, call) ?? { intent: 'help', reason: 'unknown' };
}
