import codeByName from './taxOfficeCodes.json' with { type: 'json' };

export const TAX_OFFICES = Object.entries(codeByName).map(([name, code]) => ({ code, name }));

export function findTaxOfficeName(code: string): string | undefined {
  return TAX_OFFICES.find((office) => office.code === code)?.name;
}
