import { PurchaseSync } from '../../features/billing/PurchaseSync';
import { UpgradePrompt } from '../../features/billing/UpgradePrompt';
import { t } from '../../i18n/messages/subscription';
import { PlanScreen } from '../../screens/admin/PlanScreen';
import type { Area } from '../area';

declare module '../../types/navigation' {
  interface ScreenParams {
    /** `plan` is preselected. */
    Plan: { plan?: string } | undefined;
  }
}

export const billingArea: Area = {
  screens: {
    Plan: {
      component: PlanScreen,
      path: 'plan',
      audience: 'admin',
      menu: { group: 'account', icon: 'diamond-outline', getLabel: () => t('title') },
    },
  },
  sessionComponents: [UpgradePrompt, PurchaseSync],
};
