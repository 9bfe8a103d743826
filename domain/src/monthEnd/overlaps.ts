import type { Overlap } from '../contract/incomes';
import type { Statement } from '../contract/monthEnd/statements';
import type { Period } from '../dates';
import { normalizeText } from '../normalize';
import { getStatementPeriod } from './statement';

/** Income from one payer over one period, saved or about to be. */
interface IncomePeriod extends Period {
  id?: string;
  payer: string;
  clientId: string | null;
  /** Drafted from work records. */
  isFromWork: boolean;
}

export type BookedIncome = IncomePeriod & Overlap;

function normalizePayer(name: string): string {
  return normalizeText(name)
    .replace(/(株式|有限|合同)会社|\([株有同]\)|\s/g, '')
    .toLowerCase();
}

const hasCommonDay = (first: Period, second: Period): boolean =>
  first.from <= second.to && first.to >= second.from;

function isSamePayer(first: IncomePeriod, second: IncomePeriod): boolean {
  if (first.clientId && second.clientId) return first.clientId === second.clientId;
  return normalizePayer(first.payer) === normalizePayer(second.payer);
}

/** Two documents drafted from work records never share one, so they do not count as overlapping. */
export function findOverlaps(booked: readonly BookedIncome[], candidate: IncomePeriod): BookedIncome[] {
  return booked.filter(
    (other) =>
      other.id !== candidate.id &&
      !(other.isFromWork && candidate.isFromWork) &&
      hasCommonDay(other, candidate) &&
      isSamePayer(other, candidate),
  );
}

/** Whether one of `statements` other than `candidate.id` pays the same driver for part of the period. */
export function hasOverlappingStatement(
  statements: readonly Statement[],
  candidate: Period & { id?: string; driverUserId: string },
): boolean {
  return statements.some(
    (other) =>
      other.id !== candidate.id &&
      other.driverUserId === candidate.driverUserId &&
      hasCommonDay(getStatementPeriod(other), candidate),
  );
}
