import { EXPENSE_CATEGORIES } from '../expenses/categories';
import { isQueryCall, type ToolCall } from './tools';

export const NAME_FIELDS = ['client', 'driver', 'vehicle'] as const;
export type NameField = (typeof NAME_FIELDS)[number];

/** The unique names that a request can refer to. */
export type KnownNames = Record<NameField, string[]>;

/** An argument that the user must supply or withdraw before the call can run. */
export interface Gap {
  field:
    | NameField
    | 'lines'
    | 'amount'
    | 'category'
    | 'date'
    | 'records'
    | 'kind'
    | 'groups'
    | 'unsupportedCondition';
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
      if (!call.category) return 'category';
      return call.date ? undefined : 'date';
    case 'record_payment':
      if (!call.client && !call.invoiceNumber) return 'client';
      if (call.amount === undefined && !call.isFullAmount) return 'amount';
      return call.date ? undefined : 'date';
    case 'draft_notice':
      return call.kind ? undefined : 'kind';
    case 'export':
      return call.records ? undefined : 'records';
    default:
      return undefined;
  }
}

export function findGap(call: ToolCall, knownNames: KnownNames): Gap | undefined {
  if (isQueryCall(call) && call.unsupportedCondition) return { field: 'unsupportedCondition' };
  const names: { intent: string } & Partial<Record<NameField, string>> = call;
  for (const field of NAME_FIELDS) {
    const name = names[field];
    if (name && !knownNames[field].includes(name)) return { field, unresolvedName: name };
  }
  if (call.intent === 'breakdown') {
    const knownGroups: readonly string[] = call.by === 'category' ? EXPENSE_CATEGORIES : knownNames[call.by];
    const unresolvedName = call.groups?.find((group) => !knownGroups.includes(group));
    if (unresolvedName) return { field: 'groups', unresolvedName };
  }
  const field = findMissingField(call);
  return field && { field };
}
