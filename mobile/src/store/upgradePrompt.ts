import type { Feature } from '@hakobicho/domain/plans';
import { create } from 'zustand';

/** The gated feature for which the upgrade card is shown. */
export const useUpgradePrompt = create<{ feature: Feature | null }>(() => ({ feature: null }));

export function closeUpgradePrompt(): void {
  useUpgradePrompt.setState({ feature: null });
}
