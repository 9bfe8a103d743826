import type { RollCallInput } from '../contract/safety/rollCalls';

export const ALCOHOL_FLAG_MG_L = 0.15;

type AlcoholCheck = Pick<RollCallInput, 'alcoholMgL' | 'alcoholSigns'>;
type HealthCheck = Pick<RollCallInput, 'illness' | 'fatigue' | 'sleepShortage'>;

export const HEALTH_PROBLEMS = ['illness', 'fatigue', 'sleepShortage'] as const;

/** 酒気帯び has no minimum: any reading above zero counts. */
export const hasAlcohol = (check: AlcoholCheck): boolean => check.alcoholMgL > 0 || check.alcoholSigns;

export function assessRollCall(check: AlcoholCheck & HealthCheck): { flagged: boolean; passed: boolean } {
  return {
    flagged: check.alcoholMgL >= ALCOHOL_FLAG_MG_L,
    passed: !hasAlcohol(check) && !HEALTH_PROBLEMS.some((problem) => check[problem]),
  };
}

/** Two decimal places, or three when the third is not zero. */
export const formatReading = (alcoholMgL: number): string => alcoholMgL.toFixed(3).replace(/0$/, '');
