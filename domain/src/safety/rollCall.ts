import type { RollCallInput } from '../contract/safety/rollCalls';

export const ALCOHOL_FLAG_MG_L = 0.15;

export type RollCallCheck = Pick<RollCallInput, 'alcoholMgL'> &
  Partial<Pick<RollCallInput, 'alcoholSigns' | 'illness' | 'fatigue' | 'sleepShortage'>>;

export const HEALTH_PROBLEMS = ['illness', 'fatigue', 'sleepShortage'] as const;

/** 酒気帯び has no minimum: any reading above zero counts. */
export const hasAlcohol = (check: RollCallCheck): boolean =>
  check.alcoholMgL > 0 || check.alcoholSigns === true;

export function assessRollCall(check: RollCallCheck): { flagged: boolean; passed: boolean } {
  return {
    flagged: check.alcoholMgL >= ALCOHOL_FLAG_MG_L,
    passed: !hasAlcohol(check) && !HEALTH_PROBLEMS.some((problem) => check[problem]),
  };
}

/** Two decimal places, or three when the third is not zero. */
export const formatReading = (alcoholMgL: number): string => alcoholMgL.toFixed(3).replace(/0$/, '');
