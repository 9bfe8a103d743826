import type { Day } from '../dates';

export const WORK_UNITS = ['parcel', 'day', 'hour', 'run'] as const;
export type WorkUnit = (typeof WORK_UNITS)[number];

/** Yen per unit, before tax. */
export interface Rate {
  /** Null for the rate that applies before every dated one. */
  from: Day | null;
  billRate: number;
  payRate: number;
}

/** `rates` must be sorted by `from`. Work before the first date takes the first rate. */
export function findRate(rates: readonly Rate[], date: Day): Rate | undefined {
  return rates.filter(({ from }) => from === null || from <= date).at(-1) ?? rates[0];
}

/** The work record's field that each unit prices. A daily rate has none. */
export const QUANTITY_FIELDS = { parcel: 'deliveries', day: null, hour: 'hours', run: 'runs' } as const;
