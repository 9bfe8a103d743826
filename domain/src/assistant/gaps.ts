import type { ToolCall } from './tools';

export const NAME_FIELDS = ['client', 'driver', 'vehicle'] as const;
export type NameField = (typeof NAME_FIELDS)[number];

/** The unique names that a request can refer to. */
export type KnownNames = Record<NameField, string[]>;

/** An argument that the user must supply before the call can run. */
export interface Gap {
  field: NameField | 'lines' | 'amount' | 'category' | 'records' | 'kind';
  /** The name as typed, when it matches no record or several. */
  unresolvedName?: string;
}

function findMissingField(call: ToolCall): Gap['field'] | undefined {
  switch (call.intent) {
    case 'draft_invoice':
      if (!call.client) return 'client';
      return call.lines?.length || call.isFromWork ? undefined : 'lines';
    case 'add_expense':
      if (call.amount === undefined) return 'amount';
      return call.category ? undefined : 'category';
    case 'record_payment':
      if (!call.client && !call.invoiceNumber) return 'client';
      return call.amount !== undefined || call.isFullAmount ? undefined : 'amount';
    case 'draft_notice':
      return call.kind ? undefined : 'kind';
    case 'export':
      return call.records ? undefined : 'records';
    default:
      return undefined;
  }
}

export function findGap(call: ToolCall, knownNames: KnownNames): Gap | undefined {
  const names: { intent: string } & Partial<Record<NameField, string>> = call;
  for (const field of NAME_FIELDS) {
    const name = names[field];
    if (name && !knownNames[field].includes(name)) return { field, unresolvedName: name };
  }
  const field = findMissingField(call);
  return field && { field };
}
