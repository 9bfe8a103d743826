import { PAID_PLANS, type PaidPlan } from '../plans';

/** The length of the introductory offer that each product has in both stores. */
export const TRIAL_DAYS = 7;

/** The id of the monthly subscription to `plan`, which is the same in both stores. */
export function getProductId(plan: PaidPlan): string {
  return `hakobicho.${plan}.monthly`;
}

export function findPlanByProductId(productId: string | null | undefined): PaidPlan | undefined {
  return PAID_PLANS.find((plan) => getProductId(plan) === productId);
}
