import type { TaxCalculation } from '../filing/calculation';
import { buildMedicalSections } from '../forms/incomeReturnDetails';
import { buildBlueStatement } from './blueStatement';
import { toEtaxText } from './characters';
import { buildReference, buildReferences, createBoxPicker, type EtaxForm, type XmlTree } from './elements';
import { buildEnvelope, type EtaxContext } from './envelope';
import { buildReturnFirstPage } from './returnFirstPage';
import { buildReturnLossPages } from './returnLossPages';
import { buildReturnSecondPages } from './returnSecondPage';
import { buildWhiteStatement } from './whiteStatement';

/** 医療費控除の明細書. */
function buildMedicalStatement(calculation: TaxCalculation): EtaxForm {
  const { medicalPaid, medicalReimbursed } = calculation.incomeTaxInput;
  const pickBoxes = createBoxPicker(buildMedicalSections(calculation));
  const content = {
    DHA00000: buildReference('NENBUN'),
    DHB00000: buildReferences({ DHB00015: 'NOZEISHA_ADR', DHB00020: 'NOZEISHA_NM' }),
    DHC00000: {
      DHC00010: calculation.settings.deductions.medical.map(({ patient, provider, paid, reimbursed }) => ({
        DHC00020: toEtaxText(patient, 30),
        DHC00050: toEtaxText(provider, 30),
        DHC00060: { DHC00080: paid },
        DHC00090: Math.min(paid, reimbursed),
      })),
      DHC00100: { DHC00110: { DHC00120: medicalPaid }, DHC00130: medicalReimbursed },
      DHC00270: { DHC00280: medicalPaid, DHC00290: medicalReimbursed },
    },
    DHD00000: pickBoxes('DHD00010 DHD00020 DHD00030 DHD00040 DHD00050 DHD00060 DHD00070'),
  };
  return { id: 'KOB560', content };
}

export function buildIncomeTaxFile(context: EtaxContext): XmlTree {
  const { calculation } = context;
  const content = {
    'KOA020-1': buildReturnFirstPage(context),
    'KOA020-2': buildReturnSecondPages(calculation),
    ...buildReturnLossPages(calculation),
  };
  return buildEnvelope('RKO0010', context, [
    { id: 'KOA020', content },
    calculation.settings.isBlue ? buildBlueStatement(context) : buildWhiteStatement(context),
    ...(calculation.incomeTax.deductions.medical > 0 ? [buildMedicalStatement(calculation)] : []),
  ]);
}
