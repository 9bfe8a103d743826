export const PAY_UNITS = ['day', 'job', 'parcel', 'hour', 'month'] as const;
export type PayUnit = (typeof PAY_UNITS)[number];
