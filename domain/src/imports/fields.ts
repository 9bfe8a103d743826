export const IMPORT_KINDS = ['vehicles', 'clients', 'drivers', 'incomes', 'expenses'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

const IMPORT_FIELDS = {
  vehicles: {
    required: ['plate'],
    optional: ['model', 'odometerKm', 'shakenExpiresOn', 'insuranceExpiresOn'],
  },
  clients: {
    required: ['name'],
    optional: ['honorific', 'address', 'email', 'closingDay', 'paymentMonths', 'paymentDay'],
  },
  drivers: { required: ['email'], optional: ['displayName'] },
  incomes: { required: ['workDate', 'payer', 'gross'], optional: ['fee', 'taxRate', 'paidDate', 'note'] },
  expenses: {
    required: ['date', 'vendor', 'amount'],
    optional: ['category', 'tax', 'taxRate', 'supplierRegNo', 'note'],
  },
} as const;

export type ImportField<Kind extends ImportKind = ImportKind> = (typeof IMPORT_FIELDS)[Kind][
  'required' | 'optional'][number];

/** The zero-based column of each mapped field. */
export type ColumnMapping = Record<string, number>;

export const getRequiredFields = (kind: ImportKind): readonly ImportField[] => IMPORT_FIELDS[kind].required;
export const getImportFields = (kind: ImportKind): ImportField[] => [
  ...IMPORT_FIELDS[kind].required,
  ...IMPORT_FIELDS[kind].optional,
];

export const isMoneyKind = (kind: ImportKind): boolean => kind === 'incomes' || kind === 'expenses';

export function formatMapping(mapping: ColumnMapping): string {
  return Object.entries(mapping)
    .map(([field, column]) => `${field}:${column}`)
    .join();
}

/** Drops fields that `kind` does not have. */
export function parseMapping(kind: ImportKind, text: string): ColumnMapping {
  const fields: string[] = getImportFields(kind);
  const pairs = text.split(',').map((pair) => pair.split(':'));
  return Object.fromEntries(
    pairs.flatMap(([field = '', column]) => (fields.includes(field) ? [[field, Number(column)]] : [])),
  );
}
