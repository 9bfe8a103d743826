import { type Feature, type Plan, isFeatureInPlan } from '@hakobicho/domain/plans';
import { AppError } from '../core/errors';

export function requireFeature({ plan }: { plan: Plan }, feature: Feature): void {
  if (isFeatureInPlan(plan, feature)) return;
  throw new AppError('plan_required', `The ${plan} plan does not include ${feature}`, {
    details: [{ field: 'feature', problem: feature }],
  });
}
