import type { StatedLine, ToolCall } from '../tools';
import { CUES } from './cues';
import type { PeriodMention } from './periodMentions';
import type { ParsedRequest } from './request';
import { maskSpans } from './spans';
import { DEFAULT_DESCRIPTION, parseStatedLines } from './statedLines';

type InvoiceCall = ToolCall<'draft_invoice'>;
type DateRole = 'due' | 'issue' | 'quantity' | 'closing' | 'work';

function getDateRole(text: string, { start, end, past, future }: PeriodMention): DateRole {
  const [before, after] = [text.slice(0, start), text.slice(end)];
  const isRange = /から|〜/.test(text.slice(start, end));
  if (
    /(期限|期日|支払い?日?|振込)[はをが: ]*$|\b(due|payable|by)( date| on| by| at| is| to)* $/i.test(before)
  )
    return 'due';
  if (/^[ のをにが]?(お?支?払|期限|期日|振込|入金)/.test(after) || (!isRange && after.startsWith('まで')))
    return 'due';
  if (/(発行日|請求日|日付)[はを: ]*$|\bdated $/i.test(before) || /^(付|づけ)/.test(after)) return 'issue';
  if (after.startsWith('締')) return 'closing';
  if (/^\d+(日|ヶ月)$/.test(text.slice(start, end)) && !after.startsWith('の')) return 'quantity';
  return /^来月末|後$/.test(text.slice(start, end)) && past?.to === future?.to ? 'due' : 'work';
}

function findTaxIncluded(words: string): boolean | undefined {
  if (/税込|内税|込み?で|\b(incl\w*\.? (of )?tax|tax[ -]incl\w+|with tax)/i.test(words)) return true;
  return CUES.taxExcluded.test(words) ? false : undefined;
}

function mergeLines(words: string, stated: StatedLine[], earlier: StatedLine[]): StatedLine[] {
  if (stated.length === 0) return earlier;
  if (/追加|足して|加えて|あと|それと|円も|\b(add|also)\b/i.test(words)) return [...earlier, ...stated];
  const [line] = stated;
  if (!line || stated.length > 1) return stated;
  const [onlyLine] = earlier.length === 1 ? earlier : [];
  if (onlyLine && line.description === DEFAULT_DESCRIPTION) {
    const qty = /単価|unit price/i.test(words) && line.qty === 1 ? onlyLine.qty : line.qty;
    return [{ ...onlyLine, qty, unitPrice: line.unitPrice }];
  }
  const isSameItem = ({ description }: StatedLine): boolean => description === line.description;
  return earlier.some(isSameItem) ? earlier.map((other) => (isSameItem(other) ? line : other)) : stated;
}

/** `draft` is the open draft that the request completes or corrects. */
export function buildInvoiceCall(request: ParsedRequest, draft?: InvoiceCall): InvoiceCall {
  const { text, names, periodMentions } = request;
  const findDate = (role: DateRole): PeriodMention | undefined =>
    periodMentions.find((mention) => getDateRole(text, mention) === role);
  const words = maskSpans(
    text,
    periodMentions.filter((mention) => getDateRole(text, mention) !== 'quantity'),
  );
  const lines = mergeLines(words, parseStatedLines(words), draft?.lines ?? []);
  const workPeriod = findDate('work')?.past;
  return {
    intent: 'draft_invoice',
    isRevision: draft !== undefined,
    client: names.client ?? draft?.client,
    lines,
    isFromWork: lines.length === 0 && (CUES.unbilled.test(words) || draft?.isFromWork),
    taxIncluded: findTaxIncluded(words) ?? draft?.taxIncluded,
    issueDate: findDate('issue')?.past?.to ?? draft?.issueDate,
    dueDate: findDate('due')?.future?.to ?? draft?.dueDate,
    from: workPeriod?.from ?? draft?.from,
    to: workPeriod?.to ?? draft?.to,
  };
}
