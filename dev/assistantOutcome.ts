import { findGap } from '@hakobicho/domain/assistant/gaps';
import { type Conversation, interpretRequest } from '@hakobicho/domain/assistant/interpreter/interpret';
import { calculateTotals } from '@hakobicho/domain/invoicing/totals';
import { STANDARD_RATE } from '@hakobicho/domain/money';

/**
 * Interprets `texts` in turn and describes the last call in the fields of a labelled request:
 * a call with a gap is `clarify`, and an invoice has its `subtotal` and `total`.
 */
export function describeOutcome(texts: string[], conversation: Conversation): Record<string, unknown> {
  let call = conversation.previous;
  for (const text of texts) call = interpretRequest(text, { ...conversation, previous: call });
  if (!call) throw new Error('texts must not be empty');
  if (findGap(call, conversation.knownNames)) return { ...call, intent: 'clarify' };
  if (call.intent !== 'draft_invoice') return call;
  const lines = (call.lines ?? []).map((line) => ({ ...line, taxRate: line.taxRate ?? STANDARD_RATE }));
  const { subtotal, total } = calculateTotals({ lines, taxIncluded: call.taxIncluded ?? false });
  return { ...call, subtotal, total };
}
