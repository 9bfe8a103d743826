import type { Payload, Proposal } from '@hakobicho/domain/contract/assistant/actions';
import { formatAddressee } from '@hakobicho/domain/invoicing/honorific';
import { formatYen } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { type DetailRow, DetailRows } from '../../components/DetailRows';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/messages/assistant';
import { tCommon } from '../../i18n/messages/common';
import { tCategory } from '../../i18n/messages/expenses';
import { t as tInvoices } from '../../i18n/messages/invoices';
import { LinesCard } from '../invoices/LinesCard';
import { LetterText } from './blocks/LetterText';

const formatAmount = (amount: number | null): string => (amount === null ? t('missing') : formatYen(amount));
const formatDate = (date: string | null): string => (date === null ? t('missing') : formatDay(date));

function listInvoiceRows(invoice: Payload<'draft_invoice'>): DetailRow[] {
  return [
    {
      label: t('client'),
      value: invoice.clientId ? formatAddressee(invoice.clientName, invoice.honorific) : t('missing'),
    },
    { label: tInvoices('issueDate'), value: formatDay(invoice.issueDate) },
    { label: tInvoices('dueDate'), value: formatDay(invoice.dueDate) },
    invoice.lines.length > 0
      ? {
          label: tInvoices('unitPrice'),
          value: tInvoices(invoice.taxIncluded ? 'taxIncluded' : 'taxExcluded'),
        }
      : { label: tInvoices('lines'), value: t('missing') },
  ];
}

function listExpenseRows(expense: Payload<'add_expense'>): DetailRow[] {
  return [
    { label: t('date'), value: formatDate(expense.date) },
    {
      label: t('category'),
      value: expense.category ? tCategory(expense.category) : t('missing'),
    },
    { label: t('vendor'), value: expense.vendor },
    { label: t('vehicle'), value: expense.vehicleName },
    { label: tCommon('note'), value: expense.note },
    { label: t('treatment'), value: expense.isAsset ? t('fixedAsset') : null },
    { label: t('includedTax'), value: expense.tax === null ? null : formatYen(expense.tax) },
    { label: t('expenseAmount'), value: formatAmount(expense.amount), isTotal: expense.amount !== null },
  ];
}

function listPaymentRows({ clientName, invoice, date, amount, fee }: Payload<'record_payment'>): DetailRow[] {
  const remaining = invoice && amount !== null ? invoice.amountDue - amount - fee : null;
  return [
    { label: t('client'), value: clientName ?? t('missing') },
    { label: tInvoices('number'), value: invoice?.number ?? t('missing') },
    { label: t('paymentDate'), value: formatDate(date) },
    { label: t('amountDue'), value: invoice && formatYen(invoice.amountDue) },
    { label: t('bankFee'), value: fee > 0 ? formatYen(fee) : null },
    ...(remaining === null
      ? []
      : [{ label: t(remaining < 0 ? 'overpaid' : 'remaining'), value: formatYen(Math.abs(remaining)) }]),
    { label: t('paymentAmount'), value: formatAmount(amount), isTotal: amount !== null },
  ];
}

/** Everything that confirming `proposal` saves or sends. */
export function ActionDetails({ proposal: { kind, payload } }: { proposal: Proposal }): ReactNode {
  switch (kind) {
    case 'draft_invoice':
      return (
        <>
          <DetailRows rows={listInvoiceRows(payload)} />
          {payload.lines.length > 0 && <LinesCard {...payload} />}
        </>
      );
    case 'add_expense':
      return <DetailRows rows={listExpenseRows(payload)} />;
    case 'record_payment':
      return <DetailRows rows={listPaymentRows(payload)} />;
    case 'draft_notice':
      return (
        <>
          <DetailRows rows={[{ label: tInvoices('mailTo'), value: payload.to }]} />
          <LetterText {...payload} />
        </>
      );
  }
}
