import type { Relative } from '../../contract/tax/answers';
import { sumBy } from '../../money';
import { MONTHLY_TOTAL_SOURCE } from '../books/monthlyTotals';
import type { TaxCalculation } from '../filing/calculation';
import { allocateLosses } from '../rules/incomeTax';
import { calculateMedicalThreshold } from '../rules/paymentDeductions';
import {
  calculateSpecifiedRelativeDeduction,
  calculateYearEndAge,
  isDependant,
} from '../rules/personalDeductions';
import { formatReiwaYear } from '../years';
import { defineSection, type FormSection, type LineDefinition } from './form';

export const RELATION_NAMES: Record<Relative['relation'], string> = {
  spouse: '配偶者',
  child: '子',
  parent: '父母等',
  other: '親族',
};

interface InsuranceRow {
  kind: string;
  paid: number;
  /** The part that no employer took into 年末調整. */
  outsidePayroll: number;
}

export interface ListedRelative extends Relative {
  isDependant: boolean;
  isUnder16: boolean;
  specifiedDeduction: number;
}

/** The 区分 beside box ア: 2 is kept in software from the first entry, 3 other double entry, 4 simple books. */
export function getBookkeepingCode({ source, settings }: TaxCalculation): 2 | 3 | 4 {
  if (settings.hasSimpleBooks) return 4;
  if (!source.entries.some(({ sourceType }) => sourceType === MONTHLY_TOTAL_SOURCE)) return 2;
  return settings.isBlue ? 3 : 4;
}

export function listInsuranceRows({
  settings: { deductions, otherIncome },
  recordedSocialInsurance,
}: TaxCalculation): InsuranceRow[] {
  const directPayments = Object.entries({
    国民健康保険: deductions.healthInsurance,
    国民年金: deductions.pension,
    '国民健康保険・年金等': recordedSocialInsurance,
    小規模企業共済等: deductions.smallEnterprise,
  });
  const payrollInsurance = sumBy(otherIncome.salaries, ({ socialInsurance }) => socialInsurance);
  return [
    { kind: '源泉徴収分', paid: payrollInsurance, outsidePayroll: 0 },
    ...directPayments.map(([kind, paid]) => ({ kind, paid, outsidePayroll: paid })),
  ].filter(({ paid }) => paid > 0);
}

/** The relatives on 第二表: those who give a deduction, and dependants who count only for resident tax. */
export function listClaimedRelatives({
  source: { year },
  incomeTaxInput,
  incomeTax,
}: TaxCalculation): ListedRelative[] {
  const { spouse, relatives } = incomeTaxInput;
  return [...(spouse ? [spouse] : []), ...(relatives as Relative[])]
    .map((relative) => ({
      ...relative,
      disability: isDependant(year, relative) ? relative.disability : ('none' as const),
      isDependant: isDependant(year, relative),
      isUnder16: calculateYearEndAge(year, relative.birthDate) < 16,
      specifiedDeduction: relative === spouse ? 0 : calculateSpecifiedRelativeDeduction(year, relative),
    }))
    .filter(
      (relative) =>
        relative.isDependant ||
        relative.specifiedDeduction > 0 ||
        (relative.relation === 'spouse' && incomeTax.deductions.spouse > 0),
    );
}

/** The e-Tax elements of the three carried years, oldest first. The oldest cannot be carried further. */
const LOSS_TAGS = [
  { broughtForward: 'ABP00500', deducted: 'ABP00870', carriedForward: '' },
  { broughtForward: 'ABP00620', deducted: 'ABP00990', carriedForward: 'ABP01240' },
  { broughtForward: 'ABP00740', deducted: 'ABP01110', carriedForward: 'ABP01360' },
];

/** 第四表, which is filed only when a loss goes forward to the next year. */
export function buildLossSections({ settings, incomeTax }: TaxCalculation): FormSection[] {
  const { incomeBeforeLoss, incomeAfterLoss, lossDeducted } = incomeTax;
  const currentLoss = settings.isBlue ? Math.min(0, incomeBeforeLoss) : 0;
  const losses = allocateLosses(settings.losses, lossDeducted);
  if (currentLoss === 0 && losses.slice(1).every(({ amount, deducted }) => amount === deducted)) return [];

  const carriedLines = losses.flatMap(({ year, amount, deducted }, index): LineDefinition[] => {
    const [tags, box, name] = [LOSS_TAGS[index], 'ABC'.charAt(index), formatReiwaYear(year)];
    return [
      [box, `${name}分 前年分までに引ききれなかった損失額`, tags?.broughtForward, amount],
      [box, `${name}分 本年分で差し引く損失額`, tags?.deducted, deducted],
      [
        box,
        `${name}分 翌年分以後に繰り越して差し引かれる損失額`,
        tags?.carriedForward,
        tags?.carriedForward ? amount - deducted : 0,
      ],
    ];
  });
  return [
    defineSection('第四表（一） 損失額又は所得金額', [
      ['67', '経常所得', 'ABN00030', incomeBeforeLoss],
      ['81', '損失額又は所得金額の合計額', 'ABN01520', incomeBeforeLoss, 'total'],
    ]),
    defineSection('第四表（二） 繰越損失', [
      ['82', '青色申告者の損失の金額', 'ABP00020', currentLoss],
      ...carriedLines,
      [
        '93',
        '雑損控除、医療費控除及び寄附金控除の計算で使用する所得金額の合計額',
        'ABP01445',
        Math.max(0, incomeAfterLoss),
      ],
    ]),
  ];
}

/** The calculation part of 医療費控除の明細書. Empty when there is no deduction. */
export function buildMedicalSections({ incomeTaxInput, incomeTax }: TaxCalculation): FormSection[] {
  if (incomeTax.deductions.medical === 0) return [];
  const { medicalPaid, medicalReimbursed } = incomeTaxInput;
  const { incomeShare, threshold } = calculateMedicalThreshold(incomeTax.incomeAfterLoss);
  return [
    defineSection('医療費控除額の計算', [
      ['A', '支払った医療費（合計）', 'DHD00010', medicalPaid],
      ['B', '保険金などで補填される金額', 'DHD00020', medicalReimbursed],
      ['C', '差引金額（A－B）', 'DHD00030', medicalPaid - medicalReimbursed],
      ['D', '所得金額の合計額', 'DHD00040', incomeTax.incomeAfterLoss],
      ['E', 'D×0.05', 'DHD00050', incomeShare],
      ['F', 'Eと10万円のいずれか少ない方の金額', 'DHD00060', threshold],
      ['G', '医療費控除額（C－F）', 'DHD00070', incomeTax.deductions.medical, 'total'],
    ]),
  ];
}
