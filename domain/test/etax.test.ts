import { describe, expect, it } from 'vitest';
import { filerInput } from '../src/contract/tax/filer';
import { toEtaxText } from '../src/tax/etax/characters';
import { buildIncomeTaxFile } from '../src/tax/etax/incomeTaxFile';
import { listEtaxProblems } from '../src/tax/etax/verification';
import { buildCost, buildEtaxContext, buildSale, calculateSource, findXmlValues } from './support/taxSource';

function buildBlueFile(fields = {}) {
  const calculation = calculateSource({
    entries: [buildSale(5_000_000)],
    answers: { filing: { choice: 'blue' } },
    ...fields,
  });
  return buildIncomeTaxFile(buildEtaxContext(calculation));
}

const findXmlValue = (file, name) => findXmlValues(file, name)[0];

describe('the 2026 income tax file', () => {
  it('has the versions of the draft', () => {
    const file = buildBlueFile();
    expect(['RKO0010', 'KOA020', 'KOA210'].map((id) => findXmlValue(file, id)['@VR'])).toEqual([
      '26.0.0',
      '24.0',
      '12.0',
    ]);
  });

  it('repeats the year and name on page 3 of the blue statement instead of page 2', () => {
    const [secondPage, thirdPage] = ['KOA210-2', 'KOA210-3'].map((name) =>
      Object.keys(findXmlValue(buildBlueFile(), name)),
    );
    expect([secondPage[1], thirdPage[1], thirdPage[2]]).toEqual(['AMF00580', 'AMK00000', 'AML00000']);
  });

  it('carries a blue loss on 第四表', () => {
    expect(findXmlValue(buildBlueFile({ entries: [buildCost('fuel', 185_779)] }), 'ABP00020')).toBe(-185_779);
  });
});

describe('verification', () => {
  it.each([
    ['a wrong total', (file) => (findXmlValue(file, 'AMF00090').AMF00530 += 1), 'ABB00300 = AMF00530'],
    ['a dangling reference', (file) => delete findXmlValue(file, 'IT').BIRTHDAY, 'missing element BIRTHDAY'],
    [
      'an unsupported character',
      (file) => (findXmlValue(file, 'AMF02230').AMF02240 = '𠮷田'),
      'character in AMF02240',
    ],
    ['an empty user number', (file) => (findXmlValue(file, 'NOZEISHA_ID')['#'] = ''), '16 digits'],
    [
      'a year of another version',
      (file) => (findXmlValue(file, 'NENBUN')['gen:yy'] = 7),
      'does not match era year 7',
    ],
  ])('reports %s', (_, corruptFile, expectedProblem) => {
    const file = buildBlueFile();
    corruptFile(file);
    expect(listEtaxProblems(file).join()).toContain(expectedProblem);
  });
});

describe('text', () => {
  it.each([
    ['ﾔﾏﾀﾞ運送', 'ヤマダ運送'],
    ['𠮷田 髙﨑㈱', '吉田 髙﨑㈱'],
    ['A&B;\n🚚', 'A＆B; 〓'],
  ])('%j is written as %j', (text, expected) => {
    expect(toEtaxText(text, 30)).toBe(expected);
  });

  it("is refused, not replaced, in the filer's name", () => {
    expect(filerInput.shape.name.safeParse('𠮷田').error.issues[0].message).toBe('tax_character');
  });
});
