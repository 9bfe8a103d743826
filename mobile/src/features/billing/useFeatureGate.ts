import { type Feature, isFeatureInPlan } from '@hakobicho/domain/plans';
import { useMembership } from '../../store/session';
import { useUpgradePrompt } from '../../store/upgradePrompt';

interface FeatureGate {
  isAvailable: boolean;
  /** Runs `action` when the plan includes the feature, and shows the upgrade card otherwise. */
  runIfAvailable: (action: () => unknown) => void;
}

/** Lets a screen check the plan before any input is entered. The API still enforces the gate. */
export function useFeatureGate(feature: Feature): FeatureGate {
  const isAvailable = isFeatureInPlan(useMembership()?.plan ?? 'free', feature);
  return {
    isAvailable,
    runIfAvailable(action) {
      if (isAvailable) action();
      else useUpgradePrompt.setState({ feature });
    },
  };
}
