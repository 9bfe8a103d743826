import { UpgradePrompt } from '../../features/billing/UpgradePrompt';
import type { Area } from '../area';

declare module '../../types/navigation' {
  interface ScreenParams {
    /** `feature` preselects the lowest plan that includes it. */
    Plan: { feature?: string } | undefined;
  }
}

export const billingArea: Area = { screens: {}, sessionComponents: [UpgradePrompt] };
