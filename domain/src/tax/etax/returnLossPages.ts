import type { TaxCalculation } from '../filing/calculation';
import { buildLossSections } from '../forms/incomeReturnDetails';
import { buildReferences, buildYear, createBoxPicker, offsetTag, type XmlTree } from './elements';

/** Both sheets of 第四表, or nothing when no loss goes forward. */
export function buildReturnLossPages(calculation: TaxCalculation): XmlTree {
  const sections = buildLossSections(calculation);
  if (sections.length === 0) return {};
  const pickBoxes = createBoxPicker(sections);
  // With ordinary income alone, every offsetting step repeats the same amount.
  const income = calculation.incomeTax.incomeBeforeLoss;
  const [yearA, yearB, yearC] = calculation.settings.losses.map(
    ({ year, amount }) => amount > 0 && buildYear(year),
  );

  /** Each blue loss is nested in the three groups numbered just before it: its year, 純損失 and 青色. */
  const pickBlueLosses = (tags: string[]): XmlTree =>
    Object.fromEntries(
      tags.map((tag) => [
        offsetTag(tag, -30),
        { [offsetTag(tag, -20)]: { [offsetTag(tag, -10)]: pickBoxes(tag) } },
      ]),
    );

  return {
    'KOA020-4': {
      ABM00000: {
        ...buildReferences({ ABM00010: 'NENBUN', ABM00020: 'SHINKOKU_KBN' }),
        ABM00030: {
          ABM00040: buildReferences({ ABM00060: 'NOZEISHA_ADR' }),
          ...buildReferences({ ABM00070: 'NOZEISHA_NM_KN', ABM00080: 'NOZEISHA_NM' }),
        },
      },
      ABN00000: {
        ABN00010: { ABN00020: pickBoxes('ABN00030') },
        ABN00780: {
          ABN00790: { ABN00800: { ABN00810: income } },
          ABN00910: { ABN00920: { ABN00930: income } },
          ABN01050: { ABN01060: { ABN01070: income } },
          ABN01210: { ABN01220: { ABN01230: income } },
          ABN01370: { ABN01380: { ABN01390: income } },
          ...pickBoxes('ABN01520'),
        },
      },
    },
    'KOA020-5': {
      ABO00000: buildReferences({ ABO00010: 'NENBUN', ABO00020: 'SHINKOKU_KBN' }),
      ABP00000: {
        ABP00010: pickBoxes('ABP00020'),
        ABP00310: {
          ABP00320: yearA,
          ABP00330: { ABP00340: yearA },
          ABP00360: yearB,
          ABP00370: { ABP00380: yearB },
          ABP00400: yearC,
          ABP00410: { ABP00420: yearC },
          ABP00460: pickBlueLosses(['ABP00500', 'ABP00620', 'ABP00740']),
          ABP00830: pickBlueLosses(['ABP00870', 'ABP00990', 'ABP01110']),
          ABP01200: { ...pickBlueLosses(['ABP01240', 'ABP01360']), ...pickBoxes('ABP01445') },
        },
      },
    },
  };
}
