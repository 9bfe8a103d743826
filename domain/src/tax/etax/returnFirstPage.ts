import { buildIncomeSections, buildTaxSections, hasSpecialSpouseDeduction } from '../forms/incomeReturnBoxes';
import { buildLossSections, getBookkeepingCode, listClaimedRelatives } from '../forms/incomeReturnDetails';
import { buildCheck, buildReferences, createBoxPicker, type XmlTree } from './elements';
import { buildRefundAccountReference, type EtaxContext } from './envelope';

/** 第一表. */
export function buildReturnFirstPage({ calculation, filer }: EtaxContext): XmlTree {
  const {
    settings,
    incomeTax: { deductions, payable },
  } = calculation;
  const pickBoxes = createBoxPicker([...buildIncomeSections(calculation), ...buildTaxSections(calculation)]);
  const specifiedRelativeCount = listClaimedRelatives(calculation).filter(
    ({ specifiedDeduction }) => specifiedDeduction > 0,
  ).length;
  return {
    ABA00000: {
      ...buildReferences({ ABA00010: 'NENBUN', ABA00020: 'SHINKOKU_KBN', ABA00030: 'ZEIMUSHO' }),
      ABA00050: {
        ABA00060: buildReferences({ ABA00080: 'NOZEISHA_ZIP', ABA00090: 'NOZEISHA_ADR' }),
        ...buildReferences({
          ABA00130: 'NOZEISHA_NM_KN',
          ABA00140: 'NOZEISHA_NM',
          ABA00160: 'SHOKUGYO',
          ABA00170: 'NOZEISHA_YAGO',
          ABA00200: 'BIRTHDAY',
        }),
        ABA00230: {
          ABA00240: buildCheck(settings.isBlue),
          ABA00253: buildCheck(buildLossSections(calculation).length > 0),
        },
      },
    },
    ABB00000: {
      ABB00010: {
        ABB00020: { ABB00025: getBookkeepingCode(calculation), ...pickBoxes('ABB00030') },
        ...pickBoxes('ABB00080'),
      },
      ABB00270: { ABB00280: pickBoxes('ABB00300'), ...pickBoxes('ABB00370 ABB00410') },
      ABB00420: {
        ABB00435: deductions.selfMedication > 0 && 1,
        ...pickBoxes('ABB00440 ABB00450 ABB00460 ABB00470 ABB00480 ABB00490'),
        ABB00495: deductions.parent > 0 && settings.deductions.parentStatus === 'single_parent' && 1,
        ...pickBoxes('ABB00500 ABB00510'),
        ABB00515: hasSpecialSpouseDeduction(calculation) && 1,
        ...pickBoxes('ABB00520 ABB00540'),
        ABB00542: { ABB00546: specifiedRelativeCount, ...pickBoxes('ABB00548') },
        ...pickBoxes('ABB00550 ABB00555 ABB00560'),
      },
      ABB00570: {
        ...pickBoxes('ABB00580 ABB00590 ABB00670 ABB01010 ABB01020 ABB01030 ABB00710 ABB00720 ABB00730'),
        ABB00740: pickBoxes('ABB00750 ABB00760'),
      },
      ABB00770: pickBoxes('ABB00780 ABB00790 ABB00800 ABB00830'),
      ABB00940: { ABB00950: buildRefundAccountReference(filer, payable) },
    },
  };
}
