import type { Accident } from '../../contract/safety/accidents';
import type { DriverRegister } from '../../contract/safety/driverRegisters';
import type { SafetyManager } from '../../contract/safety/safetyManagers';
import { formatSlashedDay, getJstDay } from '../../dates';
import { type Block, type Cell, joinLines } from '../../documents/blocks';
import { ACCIDENT_TRIGGER_LABELS, APTITUDE_TEST_LABELS, GUIDANCE_LABELS } from '../complianceLabels';
import { getRefresherDueDay } from '../safetyManager';
import {
  type Audited,
  type AuditField,
  type AuditForm,
  buildChangeBlocks,
  formatOperator,
  formatOptionalDay,
  formatPresence,
  formatTimestamp,
  toCell,
} from './form';

const COLUMNS = [
  { label: '', width: 1 },
  { label: '', width: 2 },
];

/** A portrait form with one sheet for each record. */
function defineSheetForm<Item>(title: string, fields: AuditField<Item>[]): AuditForm<Item> {
  const buildRows = (record: Audited<Item>): Cell[][] =>
    fields.map(([label, getValue]) => [
      { text: label, tone: 'shaded' },
      toCell(record, String(getValue(record) ?? '')),
    ]);
  return {
    title,
    fields,
    landscape: false,
    buildBlocks: (records, header) =>
      records.flatMap((record): Block[] => [
        { type: 'pageBreak' },
        { type: 'title', text: record.deletedAt ? `${title}（削除済み）` : title },
        { type: 'text', text: formatOperator(header) },
        { type: 'table', columns: COLUMNS, rows: buildRows(record) },
        ...buildChangeBlocks(fields, [record]),
      ]),
  };
}

export const safetyManagerForm = defineSheetForm<SafetyManager>('貨物軽自動車安全管理者 選任記録', [
  ['氏名', ({ name }) => name],
  ['生年月日', ({ birthDate }) => formatOptionalDay(birthDate)],
  ['営業所', ({ officeName }) => officeName],
  ['安全管理者講習の修了年月日', ({ courseCompletedOn }) => formatOptionalDay(courseCompletedOn)],
  ['運行管理者としての選任', ({ isOperationsManager }) => formatPresence(isOperationsManager)],
  ['選任年月日', ({ appointedOn }) => formatSlashedDay(appointedOn)],
  ['届出年月日', ({ filedOn }) => formatOptionalDay(filedOn)],
  [
    '定期講習の修了年月日',
    ({ refreshers }) => joinLines(...refreshers.map(({ completedOn }) => formatSlashedDay(completedOn))),
  ],
  ['次回の定期講習の期限', (manager) => formatOptionalDay(getRefresherDueDay(manager))],
  ['解任年月日', ({ dismissedOn }) => formatOptionalDay(dismissedOn)],
]);

function formatGuidance(entry: DriverRegister['guidance'][number]): string {
  const { kind, date, time, hours, place, instructor, content } = entry;
  const heading = [formatSlashedDay(date), time, GUIDANCE_LABELS[kind], hours && `${hours}時間`];
  return joinLines(
    heading.filter(Boolean).join(' '),
    `場所: ${place}／指導者: ${instructor}`,
    `内容: ${content}`,
  );
}

function formatAptitudeTest({ kind, date, provider }: DriverRegister['aptitudeTests'][number]): string {
  return `${formatSlashedDay(date)} ${APTITUDE_TEST_LABELS[kind]} ${provider}`.trim();
}

export const driverRegisterForm = defineSheetForm<DriverRegister>('貨物軽自動車運転者等台帳', [
  ['作成番号', ({ number }) => number],
  ['作成年月日', ({ createdAt }) => formatSlashedDay(getJstDay(createdAt))],
  ['運転者等の氏名', ({ name }) => name],
  ['住所', ({ address }) => address],
  ['生年月日', ({ birthDate }) => formatOptionalDay(birthDate)],
  ['初めて運行の業務に従事した年月日', ({ firstDutyOn }) => formatOptionalDay(firstDutyOn)],
  ['指導の実施の状況', ({ guidance }) => guidance.map(formatGuidance).sort().join('\n\n')],
  ['適性診断の受診の状況', ({ aptitudeTests }) => aptitudeTests.map(formatAptitudeTest).sort().join('\n')],
  ['運転者でなくなった年月日', ({ leftOn }) => formatOptionalDay(leftOn)],
  ['運転者でなくなった理由', ({ leftReason }) => leftReason],
]);

export const accidentForm = defineSheetForm<Accident>('事故の記録', [
  ['乗務員等の氏名', ({ driverName }) => driverName],
  ['車両番号', ({ plate }) => plate],
  ['事故の発生日時', ({ occurredAt }) => formatTimestamp(occurredAt)],
  ['事故の発生場所', ({ place }) => place],
  ['事故の当事者の氏名（乗務員等を除く）', ({ otherParties }) => otherParties],
  ['事故の概要（損害の程度を含む）', ({ summary }) => summary],
  ['死者数', ({ deathCount }) => deathCount],
  ['重傷者数', ({ seriousInjuryCount }) => seriousInjuryCount],
  ['軽傷者数', ({ minorInjuryCount }) => minorInjuryCount],
  ['事故の原因', ({ cause }) => cause],
  ['再発防止対策', ({ prevention }) => prevention],
  [
    '報告の対象となる事由',
    ({ triggers }) => joinLines(...triggers.map((trigger) => ACCIDENT_TRIGGER_LABELS[trigger])),
  ],
  ['速報の日時', ({ flashReportedAt }) => formatTimestamp(flashReportedAt)],
  ['事故報告書の提出年月日', ({ reportedOn }) => formatOptionalDay(reportedOn)],
]);
