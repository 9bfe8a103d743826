import type { ImportKind } from '@hakobicho/domain/imports/fields';
import type { IconName } from '../../components/Icon';
import { t } from '../../i18n/messages/imports';
import type { ScreenName } from '../../types/navigation';

export const KIND_ICONS: Record<ImportKind, IconName> = {
  vehicles: 'car-outline',
  clients: 'business-outline',
  drivers: 'people-outline',
  incomes: 'cash-outline',
  expenses: 'receipt-outline',
};

export const LIST_SCREENS = {
  vehicles: 'Vehicles',
  clients: 'Clients',
  drivers: 'Drivers',
  incomes: 'Incomes',
  expenses: 'Expenses',
} as const satisfies Record<ImportKind, ScreenName>;

export const getImportTitle = (kind: ImportKind): string => t('kindTitle', { kind: t(`kind.${kind}`) });
