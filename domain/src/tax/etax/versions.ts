import type { TaxYear } from '../years';

const VERSIONS_2025 = {
  IT: '1.5',
  RKO0010: '25.0.0',
  KOA020: '23.0',
  KOA210: '11.0',
  KOA110: '12.0',
  KOB560: '18.0',
  TEA060: '15.0',
  RSH0010: '23.2.0',
  RSH0030: '23.2.0',
  SHA010: '10.0',
  SHA020: '9.0',
  SHB017: '2.0',
  SHB033: '2.0',
  SHB047: '1.0',
  SHB067: '1.0',
  SHB070: '1.0',
  SHC025: '2.0',
};

export type EtaxId = keyof typeof VERSIONS_2025;

export interface EtaxFormat {
  versions: Record<EtaxId, string>;
  isIncomeSchemaVerified: boolean;
  /** The page of 青色申告決算書 that repeats the year and the name. */
  blueHeaderPage: 2 | 3;
  depreciationRowsPerPage: number;
  maxBasicDeduction: number;
}

/** A year without an entry has no published format. */
export const ETAX_FORMATS: Partial<Record<TaxYear, EtaxFormat>> = {
  2025: {
    versions: VERSIONS_2025,
    isIncomeSchemaVerified: true,
    blueHeaderPage: 2,
    depreciationRowsPerPage: 6,
    maxBasicDeduction: 950_000,
  },
  // From the agency's draft of 2026-10-30. It lowers the repeat limits by an unknown amount.
  2026: {
    versions: { ...VERSIONS_2025, RKO0010: '26.0.0', KOA020: '24.0', KOA210: '12.0', KOA110: '13.0' },
    isIncomeSchemaVerified: false,
    blueHeaderPage: 3,
    depreciationRowsPerPage: 3,
    maxBasicDeduction: 1_040_000,
  },
};
