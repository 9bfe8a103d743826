import { t as tExpenses } from '../../i18n/messages/expenses';
import { t as tIncomes } from '../../i18n/messages/incomes';
import { t as tInvoices } from '../../i18n/messages/invoices';
import { ExpenseFormScreen } from '../../screens/admin/ExpenseFormScreen';
import { ExpensesScreen } from '../../screens/admin/ExpensesScreen';
import { IncomeFormScreen } from '../../screens/admin/IncomeFormScreen';
import { IncomesScreen } from '../../screens/admin/IncomesScreen';
import { InvoiceDetailScreen } from '../../screens/admin/InvoiceDetailScreen';
import { InvoiceFormScreen } from '../../screens/admin/InvoiceFormScreen';
import { InvoiceMailScreen } from '../../screens/admin/InvoiceMailScreen';
import { InvoiceNumberingScreen } from '../../screens/admin/InvoiceNumberingScreen';
import { InvoicesScreen } from '../../screens/admin/InvoicesScreen';
import { MoneyScreen } from '../../screens/admin/MoneyScreen';
import { PaymentFormScreen } from '../../screens/admin/PaymentFormScreen';
import { PaymentReceiptScreen } from '../../screens/admin/PaymentReceiptScreen';
import type { Area } from '../area';

declare module '../../types/navigation' {
  interface ScreenParams {
    Invoices: { status?: string } | undefined;
    InvoiceForm: { id?: string; copyFromId?: string } | undefined;
    InvoiceDetail: { id: string };
    InvoiceMail: { id: string };
    InvoiceNumbering: undefined;
    PaymentForm: { id: string };
    PaymentReceipt: { id: string; paymentId: string };
    Expenses: undefined;
    ExpenseForm: { id?: string } | undefined;
    Incomes: undefined;
    IncomeForm: { id?: string } | undefined;
  }
}

export const moneyArea: Area = {
  tabs: { Money: MoneyScreen },
  screens: {
    Invoices: {
      component: InvoicesScreen,
      path: 'invoices',
      audience: 'admin',
      menu: { group: 'sales', icon: 'document-text-outline', getLabel: () => tInvoices('title') },
    },
    InvoiceForm: { component: InvoiceFormScreen, path: 'invoice-editor/:id?', audience: 'admin' },
    InvoiceDetail: { component: InvoiceDetailScreen, path: 'invoices/:id', audience: 'admin' },
    InvoiceMail: { component: InvoiceMailScreen, path: 'invoices/:id/mail', audience: 'admin' },
    PaymentForm: { component: PaymentFormScreen, path: 'invoices/:id/payment', audience: 'admin' },
    PaymentReceipt: {
      component: PaymentReceiptScreen,
      path: 'invoices/:id/receipt/:paymentId',
      audience: 'admin',
    },
    InvoiceNumbering: {
      component: InvoiceNumberingScreen,
      path: 'invoice-numbering',
      audience: 'admin',
      menu: { group: 'business', icon: 'list-outline', getLabel: () => tInvoices('numbering') },
    },
    Incomes: {
      component: IncomesScreen,
      path: 'incomes',
      audience: 'admin',
      menu: { group: 'sales', icon: 'cash-outline', getLabel: () => tIncomes('title') },
    },
    IncomeForm: { component: IncomeFormScreen, path: 'incomes/edit/:id?', audience: 'admin' },
    Expenses: {
      component: ExpensesScreen,
      path: 'expenses',
      audience: 'admin',
      menu: { group: 'costs', icon: 'receipt-outline', getLabel: () => tExpenses('title') },
    },
    ExpenseForm: { component: ExpenseFormScreen, path: 'expenses/edit/:id?', audience: 'admin' },
  },
};
