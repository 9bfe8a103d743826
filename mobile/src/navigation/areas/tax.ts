import { t as tBooks } from '../../i18n/messages/books';
import { t } from '../../i18n/messages/tax';
import { BooksScreen } from '../../screens/admin/BooksScreen';
import { FixedAssetFormScreen } from '../../screens/admin/FixedAssetFormScreen';
import { FixedAssetsScreen } from '../../screens/admin/FixedAssetsScreen';
import { MonthlyTotalFormScreen } from '../../screens/admin/MonthlyTotalFormScreen';
import { MonthlyTotalsScreen } from '../../screens/admin/MonthlyTotalsScreen';
import { TaxBalancesScreen } from '../../screens/admin/TaxBalancesScreen';
import { TaxDocumentsScreen } from '../../screens/admin/TaxDocumentsScreen';
import { TaxFilerScreen } from '../../screens/admin/TaxFilerScreen';
import { TaxFormScreen } from '../../screens/admin/TaxFormScreen';
import { TaxOtherIncomeScreen } from '../../screens/admin/TaxOtherIncomeScreen';
import { TaxPreviewScreen } from '../../screens/admin/TaxPreviewScreen';
import { TaxQuestionScreen } from '../../screens/admin/TaxQuestionScreen';
import { TaxScreen } from '../../screens/admin/TaxScreen';
import type { Area } from '../area';

declare module '../../types/navigation' {
  interface ScreenParams {
    Tax: { year?: string } | undefined;
    TaxQuestion: { year: string; question: string };
    TaxPreview: { year: string };
    TaxForm: { year: string; kind: string };
    TaxDocuments: { year: string };
    TaxFiler: { year: string };
    TaxOtherIncome: { year: string };
    TaxBalances: { year: string };
    MonthlyTotals: { year: string };
    MonthlyTotalForm: { month: string };
    Books: { year?: string } | undefined;
    FixedAssets: undefined;
    FixedAssetForm: { id?: string } | undefined;
  }
}

export const taxArea: Area = {
  screens: {
    Tax: {
      component: TaxScreen,
      path: 'tax/:year?',
      audience: 'admin',
      menu: { group: 'books', icon: 'calculator-outline', getLabel: () => t('title') },
    },
    TaxQuestion: { component: TaxQuestionScreen, path: 'tax/:year/questions/:question', audience: 'admin' },
    TaxPreview: { component: TaxPreviewScreen, path: 'tax/:year/preview', audience: 'admin' },
    TaxForm: { component: TaxFormScreen, path: 'tax/:year/forms/:kind', audience: 'admin' },
    TaxDocuments: { component: TaxDocumentsScreen, path: 'tax/:year/documents', audience: 'admin' },
    TaxFiler: { component: TaxFilerScreen, path: 'tax/:year/etax', audience: 'admin' },
    TaxOtherIncome: { component: TaxOtherIncomeScreen, path: 'tax/:year/salary', audience: 'admin' },
    TaxBalances: { component: TaxBalancesScreen, path: 'tax/:year/balances', audience: 'admin' },
    MonthlyTotals: { component: MonthlyTotalsScreen, path: 'tax/:year/monthly-totals', audience: 'admin' },
    MonthlyTotalForm: { component: MonthlyTotalFormScreen, path: 'monthly-totals/:month', audience: 'admin' },
    Books: {
      component: BooksScreen,
      path: 'books/:year?',
      audience: 'admin',
      menu: { group: 'books', icon: 'book-outline', getLabel: () => tBooks('title') },
    },
    FixedAssets: {
      component: FixedAssetsScreen,
      path: 'fixed-assets',
      audience: 'admin',
      menu: { group: 'books', icon: 'car-outline', getLabel: () => tBooks('assets') },
    },
    FixedAssetForm: { component: FixedAssetFormScreen, path: 'fixed-assets/edit/:id?', audience: 'admin' },
  },
};
