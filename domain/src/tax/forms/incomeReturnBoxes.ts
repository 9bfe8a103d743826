import { sumAmounts } from '../../money';
import type { TaxCalculation } from '../filing/calculation';
import { isDependant } from '../rules/personalDeductions';
import { defineSection, type FormSection, getPayablePart, getRefundPart } from './form';

/** True for 配偶者特別控除, as opposed to 配偶者控除. */
export function hasSpecialSpouseDeduction({
  source,
  incomeTaxInput: { spouse },
  incomeTax,
}: TaxCalculation): boolean {
  return spouse !== undefined && incomeTax.deductions.spouse > 0 && !isDependant(source.year, spouse);
}

/** The left half of 第一表. */
export function buildIncomeSections({
  profitAndLoss,
  incomeTaxInput,
  incomeTax,
}: TaxCalculation): FormSection[] {
  const { deductions, totalDeductions } = incomeTax;
  const medical = deductions.medical + deductions.selfMedication;
  return [
    defineSection('収入金額等', [
      ['ア', '事業 営業等', 'ABB00030', profitAndLoss.revenue],
      ['イ', '事業 農業'],
      ['ウ', '不動産'],
      ['エ', '配当'],
      ['オ', '給与', 'ABB00080', incomeTaxInput.salary],
      ['カ〜ク', '雑'],
      ['ケ〜サ', '総合譲渡・一時'],
    ]),
    defineSection('所得金額等', [
      ['1', '事業 営業等', 'ABB00300', incomeTax.businessIncome],
      ['2', '事業 農業'],
      ['3', '不動産'],
      ['4', '利子'],
      ['5', '配当'],
      ['6', '給与', 'ABB00370', incomeTax.salaryIncome],
      ['7〜10', '雑'],
      ['11', '総合譲渡・一時'],
      ['12', '合計', 'ABB00410', incomeTax.incomeAfterLoss, 'total'],
    ]),
    defineSection('所得から差し引かれる金額', [
      ['13', '社会保険料控除', 'ABB00450', deductions.socialInsurance],
      ['14', '小規模企業共済等掛金控除', 'ABB00460', deductions.smallEnterprise],
      ['15', '生命保険料控除', 'ABB00470', deductions.lifeInsurance],
      ['16', '地震保険料控除', 'ABB00480', deductions.earthquake],
      ['17〜18', '寡婦、ひとり親控除', 'ABB00500', deductions.parent],
      ['19〜20', '勤労学生、障害者控除', 'ABB00510', deductions.workingStudent + deductions.disability],
      ['21〜22', '配偶者（特別）控除', 'ABB00520', deductions.spouse],
      ['23', '扶養控除', 'ABB00540', deductions.dependants],
      ['24', '特定親族特別控除', 'ABB00548', deductions.specifiedRelatives],
      ['25', '基礎控除', 'ABB00550', deductions.basic],
      ['26', '13から25までの計', 'ABB00555', totalDeductions - medical - deductions.donations],
      ['27', '雑損控除'],
      ['28', '医療費控除', 'ABB00440', medical],
      ['29', '寄附金控除', 'ABB00490', deductions.donations],
      ['30', '合計（26＋27＋28＋29）', 'ABB00560', totalDeductions, 'total'],
    ]),
  ];
}

/** The right half of 第一表. */
export function buildTaxSections(calculation: TaxCalculation): FormSection[] {
  const { source, incomeTaxInput: input, incomeTax: tax, familyWorkers } = calculation;
  const surtaxName = source.year >= 2027 ? '復興・防衛特別所得税額' : '復興特別所得税額';
  const spouseIncome = hasSpecialSpouseDeduction(calculation) ? input.spouse?.income : 0;
  return [
    defineSection('税金の計算', [
      ['31', '課税される所得金額（12－30）', 'ABB00580', tax.taxableIncome, 'total'],
      ['32', '上の31に対する税額', 'ABB00590', tax.incomeTax],
      ['33', '配当控除'],
      ['34', 'その他の税額控除'],
      ['35', '住宅借入金等特別控除'],
      ['36〜38', '政党等寄附金等特別控除'],
      ['39〜41', '住宅耐震改修特別控除等'],
      ['42', '差引所得税額', 'ABB00670', tax.incomeTax],
      ['43', '災害減免額'],
      ['44', '再差引所得税額（基準所得税額）', 'ABB01010', tax.incomeTax],
      ['45', `${surtaxName}（44×2.1％）`, 'ABB01020', tax.surtax],
      ['46', '所得税及び復興特別所得税の額', 'ABB01030', tax.taxWithSurtax],
      ['47〜48', '外国税額控除等'],
      ['49', '源泉徴収税額', 'ABB00710', input.withheld],
      ['50', '申告納税額', 'ABB00720', tax.assessedTax, 'total'],
      ['51', '予定納税額（第1期分・第2期分）', 'ABB00730', input.prepaidTax],
      [
        '52',
        '第3期分の税額 納める税金',
        'ABB00750',
        getPayablePart(tax.payable),
        tax.payable >= 0 ? 'total' : undefined,
      ],
      [
        '53',
        '第3期分の税額 還付される税金',
        'ABB00760',
        getRefundPart(tax.payable),
        tax.payable < 0 ? 'total' : undefined,
      ],
    ]),
    defineSection('その他', [
      ['56', '公的年金等以外の合計所得金額'],
      ['57', '配偶者の合計所得金額', 'ABB00780', spouseIncome],
      ['58', '専従者給与（控除）額の合計額', 'ABB00790', sumAmounts(familyWorkers)],
      ['59', '青色申告特別控除額', 'ABB00800', tax.blueDeduction],
      ['60', '雑所得・一時所得等の源泉徴収税額'],
      ['61', '未納付の源泉徴収税額'],
      ['62', '本年分で差し引く繰越損失額', 'ABB00830', tax.lossDeducted],
      ['63', '平均課税対象金額'],
      ['64', '変動・臨時所得金額'],
    ]),
  ];
}
