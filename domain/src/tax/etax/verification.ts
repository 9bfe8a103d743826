import { REIWA_OFFSET } from '../../dates';
import { sumBy } from '../../money';
import { groupBy } from '../../collections';
import { parseTaxYear } from '../years';
import { isEtaxText } from './characters';
import type { XmlTree, XmlValue } from './elements';
import type { ProcedureId } from './envelope';
import { CONSUMPTION_TAX_EQUATIONS, INCOME_TAX_EQUATIONS } from './equations';
import { ETAX_FORMATS } from './versions';

interface Leaf {
  name: string;
  text: string;
}

/** Attributes and text content in document order. Text is named after its element. */
function collectLeaves(name: string, value: XmlValue): Leaf[] {
  if (Array.isArray(value)) return value.flatMap((item) => collectLeaves(name, item));
  if (typeof value !== 'object' || value === null) return [{ name, text: String(value) }];
  return Object.entries(value).flatMap(([childName, child]) =>
    collectLeaves(childName === '#' ? name : childName, child),
  );
}

/** Checks what the agency's schemas do not: totals, references, characters, and the year against the version. */
export function listEtaxProblems(file: XmlTree): string[] {
  const leaves = collectLeaves('', file);
  const leavesByName = groupBy(leaves, ({ name }) => name);
  const listTexts = (name: string): string[] => leavesByName.get(name)?.map(({ text }) => text) ?? [];
  const sumSide = (side: string): number => sumBy(side.split(' + ').flatMap(listTexts), Number);

  const procedureId = listTexts('procedure_CD')[0] as ProcedureId;
  const procedure = (file.DATA as XmlTree)[procedureId] as XmlTree;
  const sharedValues = (procedure.CONTENTS as XmlTree).IT as XmlTree;
  const eraYear = ((sharedValues.NENBUN ?? sharedValues.KAZEI_KIKAN_TO) as XmlTree | undefined)?.['gen:yy'];
  const year = parseTaxYear(REIWA_OFFSET + Number(eraYear));
  const format = year && ETAX_FORMATS[year];
  if (!format || format.versions[procedureId] !== procedure['@VR'])
    return [`${procedureId} version does not match era year ${eraYear}`];

  const ids = new Set([...listTexts('@ID'), ...listTexts('@id')]);
  const references = [...listTexts('@IDREF'), ...listTexts('@about').map((fragment) => fragment.slice(1))];
  const equations = procedureId === 'RKO0010' ? INCOME_TAX_EQUATIONS : CONSUMPTION_TAX_EQUATIONS;
  return [
    ...references.filter((id) => !ids.has(id)).map((id) => `Reference to missing element ${id}`),
    ...equations
      .filter((equation) => new Set(equation.split(' = ').map(sumSide)).size > 1)
      .map((equation) => `Equation does not hold: ${equation}`),
    ...leaves.filter(({ text }) => !isEtaxText(text)).map(({ name }) => `Unsupported character in ${name}`),
    ...(/^\d{16}$/.test(listTexts('NOZEISHA_ID').join()) ? [] : ['NOZEISHA_ID must have 16 digits']),
    ...(sumSide('ABB00550') > format.maxBasicDeduction
      ? [`ABB00550 exceeds ${format.maxBasicDeduction}`]
      : []),
  ];
}
