import type { Block } from '../../documents/blocks';
import type { TaxCalculation } from '../filing/calculation';
import { formatEraDay } from './eras';
import type { FormSection, TaxForm } from './form';
import { buildIncomeSections, buildTaxSections, hasSpecialSpouseDeduction } from './incomeReturnBoxes';
import {
  buildLossSections,
  buildMedicalSections,
  getBookkeepingCode,
  listClaimedRelatives,
  listInsuranceRows,
  RELATION_NAMES,
} from './incomeReturnDetails';
import { buildBoxTable, buildDetailTable, buildSideBySide } from './tables';

const DISABILITY_NAMES = { none: '', ordinary: '障害者', special: '特別障害者' };

const joinLabels = (labels: (string | false)[]): string => labels.filter(Boolean).join('、');

const listPaidRows = (amountByLabel: Record<string, number>): [string, number][] =>
  Object.entries(amountByLabel).filter(([, amount]) => amount > 0);

function buildCodeRows(calculation: TaxCalculation, hasLossSchedule: boolean): string[][] {
  const {
    settings,
    incomeTax: { deductions },
  } = calculation;
  return [
    ['種類', joinLabels([settings.isBlue ? '青色' : '（白色）', hasLossSchedule && '損失'])],
    ['アの区分（帳簿の状況）', String(getBookkeepingCode(calculation))],
    deductions.parent > 0 && settings.deductions.parentStatus === 'single_parent' && ['17〜18の区分', '1'],
    hasSpecialSpouseDeduction(calculation) && ['21〜22の区分1', '1'],
    deductions.selfMedication > 0 && ['28の区分', '1'],
  ].filter((row) => row !== false);
}

function buildSecondPage(calculation: TaxCalculation): Block[] {
  const { deductions, otherIncome } = calculation.settings;
  const claimed = calculation.incomeTax.deductions;
  const personalStatus = joinLabels([
    claimed.parent > 0 && (deductions.parentStatus === 'widow' ? '寡婦' : 'ひとり親'),
    claimed.workingStudent > 0 && '勤労学生',
    DISABILITY_NAMES[deductions.disability],
  ]);
  const tables = [
    ...buildDetailTable(
      '所得の内訳（所得税及び復興特別所得税の源泉徴収税額）',
      { 所得の種類: 11, 種目: 8, 支払者の名称及び所在地: 51, 収入金額: 15, 源泉徴収税額: 15 },
      otherIncome.salaries.map(({ payer, address, gross, withheld }) => [
        '給与',
        '給料',
        `${payer} ${address}`,
        gross,
        withheld,
      ]),
    ),
    ...buildDetailTable(
      '13 社会保険料控除・14 小規模企業共済等掛金控除',
      { 保険料等の種類: 60, 支払保険料等の計: 20, うち年末調整等以外: 20 },
      listInsuranceRows(calculation).map(({ kind, paid, outsidePayroll }) => [kind, paid, outsidePayroll]),
    ),
    ...buildDetailTable(
      '15 生命保険料控除・16 地震保険料控除',
      { 保険料等の種類: 80, 支払保険料等の計: 20 },
      listPaidRows({
        新生命保険料: deductions.life.newGeneral,
        旧生命保険料: deductions.life.oldGeneral,
        新個人年金保険料: deductions.life.newPension,
        旧個人年金保険料: deductions.life.oldPension,
        介護医療保険料: deductions.life.care,
        地震保険料: deductions.earthquake,
        旧長期損害保険料: deductions.oldLongTerm,
      }),
    ),
    ...buildDetailTable(
      '本人に関する事項（17〜20）',
      { 該当する区分: 1 },
      personalStatus ? [[personalStatus]] : [],
    ),
    ...buildDetailTable(
      '寄附金控除に関する事項（29）',
      { 寄附先の名称等: 80, 寄附金: 20 },
      listPaidRows({ [deductions.donationRecipient]: calculation.incomeTaxInput.donations }),
    ),
    ...buildDetailTable(
      '配偶者や親族に関する事項（20〜24）',
      { 氏名: 30, 続柄: 10, 生年月日: 20, 障害者: 12, 特親: 12, 住民税: 16 },
      listClaimedRelatives(calculation).map((relative) => [
        relative.name,
        RELATION_NAMES[relative.relation],
        formatEraDay(relative.birthDate),
        DISABILITY_NAMES[relative.disability],
        relative.specifiedDeduction,
        joinLabels([relative.isUnder16 && '16歳未満', !relative.isCohabiting && '別居']),
      ]),
    ),
    ...buildDetailTable(
      '事業専従者に関する事項（58）',
      { 氏名: 30, 続柄: 10, 生年月日: 20, 従事月数: 20, '専従者給与（控除）額': 20 },
      calculation.familyWorkers.map(({ name, relation, birthDate, workMonths, amount }) => [
        name,
        RELATION_NAMES[relation],
        formatEraDay(birthDate),
        `${workMonths}か月`,
        amount,
      ]),
    ),
    ...buildDetailTable(
      '住民税・事業税に関する事項',
      { 項目: 80, 金額: 20 },
      listPaidRows({ '都道府県、市区町村への寄附（特例控除対象）': deductions.hometownDonations }),
    ),
  ];
  return tables.length > 0
    ? tables
    : [{ type: 'text', text: '住所・屋号・氏名のほかに、第二表へ記入する事項はありません。' }];
}

function buildMedicalPage({ settings }: TaxCalculation, sections: FormSection[]): Block[] {
  const rows = settings.deductions.medical.map(({ patient, provider, paid, reimbursed }) => [
    patient,
    provider,
    paid,
    Math.min(paid, reimbursed),
  ]);
  const columns = {
    医療を受けた方の氏名: 28,
    '病院・薬局などの支払先の名称': 36,
    支払った医療費の額: 18,
    補填される金額: 18,
  };
  return [...buildDetailTable('医療費の明細', columns, rows), buildBoxTable(sections)];
}

const startPage = (title: string): Block[] => [{ type: 'pageBreak' }, { type: 'title', text: title }];

export function buildIncomeReturnForm(calculation: TaxCalculation): TaxForm {
  const incomeSections = buildIncomeSections(calculation);
  const taxSections = buildTaxSections(calculation);
  const lossSections = buildLossSections(calculation);
  const medicalSections = buildMedicalSections(calculation);
  const codeTable = buildDetailTable(
    '種類と区分',
    { 欄: 3, 記入する内容: 2 },
    buildCodeRows(calculation, lossSections.length > 0),
  );
  return {
    kind: 'income_return',
    title: '所得税の確定申告書',
    sections: [...incomeSections, ...taxSections, ...lossSections, ...medicalSections],
    blocks: [
      { type: 'heading', text: '第一表（単位：円）' },
      buildSideBySide([buildBoxTable(incomeSections)], [buildBoxTable(taxSections), ...codeTable]),
      ...startPage('第二表'),
      ...buildSecondPage(calculation),
      ...(lossSections.length > 0 ? [...startPage('第四表（損失申告用）'), buildBoxTable(lossSections)] : []),
      ...(medicalSections.length > 0
        ? [...startPage('医療費控除の明細書'), ...buildMedicalPage(calculation, medicalSections)]
        : []),
    ],
  };
}
