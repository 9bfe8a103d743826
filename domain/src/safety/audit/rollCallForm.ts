import { sortBy } from '../../collections';
import type { RollCall } from '../../contract/safety/rollCalls';
import { getJstTime } from '../../dates';
import { type Cell, joinLines } from '../../documents/blocks';
import { groupDuties } from '../duties';
import type { RecordValues } from '../recordValues';
import { formatReading, hasAlcohol, HEALTH_PROBLEMS } from '../rollCall';
import { type Audited, formatPresence, formatTimestamp, formatTrailMarks, toCell } from './form';
import { defineMonthlyForm, formatRowDay } from './monthlyForm';

type Values = RecordValues<RollCall>;
type Call = Audited<Values>;

export const ROLL_CALL_KIND_LABELS = { pre: '業務前', post: '業務後' };
const HEALTH_LABELS = { illness: '疾病', fatigue: '疲労', sleepShortage: '睡眠不足' };
const INSPECTION_LABELS = { passed: '良', failed: '否', not_done: '未実施' };

function formatMethod({ method, methodDetail, conductorUserId, driverUserId }: Values): string {
  const isSelfCheck = method === 'in_person' && conductorUserId === driverUserId;
  const detail = methodDetail || (isSelfCheck ? '本人実施' : '');
  return (method === 'phone' ? '電話' : '対面') + (detail && `（${detail}）`);
}

function formatHealth(call: Values): string {
  const problems = HEALTH_PROBLEMS.filter((problem) => call[problem]).map(
    (problem) => `${HEALTH_LABELS[problem]}あり`,
  );
  return [...problems, call.health].filter(Boolean).join('、') || (call.kind === 'pre' ? '異常なし' : '');
}

function formatVerdict({ passed, kind }: Values): string {
  if (!passed) return '運行不可';
  return kind === 'pre' ? '運行可' : '異常なし';
}

const formatInspection = ({ inspectionStatus }: Values): string =>
  inspectionStatus ? INSPECTION_LABELS[inspectionStatus] : '';

function buildSharedCells(call: Call, first: Call): Cell[] {
  const time = (call.date === first.date ? '' : '翌') + getJstTime(call.at);
  return [
    toCell(call, joinLines(time, formatMethod(call))),
    toCell(call, call.conductorName),
    toCell(call, formatPresence(call.detectorUsed)),
    toCell(
      call,
      joinLines(formatPresence(hasAlcohol(call)), formatReading(call.alcoholMgL)),
      hasAlcohol(call),
    ),
  ];
}

function buildPreCells(call: Call): Cell[] {
  return [
    ...buildSharedCells(call, call),
    toCell(call, formatHealth(call)),
    toCell(call, formatInspection(call)),
    toCell(call, call.instructions),
    toCell(call, formatVerdict(call), !call.passed),
  ];
}

function buildPostCells(call: Call, first: Call): Cell[] {
  return [
    ...buildSharedCells(call, first),
    toCell(call, call.vehicleRoadStatus),
    toCell(call, call.handoverNotice),
  ];
}

/** Everything that has no column in the call's own group. */
function formatRemarks(call: Call): string {
  const extras =
    call.kind === 'pre'
      ? [call.vehicleRoadStatus, call.handoverNotice]
      : [!call.passed && formatVerdict(call), formatHealth(call), call.instructions];
  const remarks = joinLines(...extras, call.otherNotes, formatTrailMarks(call, call.at));
  return remarks && `${ROLL_CALL_KIND_LABELS[call.kind]}: ${remarks}`;
}

type Pair = [Call] | [pre: Call, post: Call];

/** A duty's last pre-duty and first post-duty call share a row. Retests and deleted calls get their own. */
function pairCalls(calls: Call[]): Pair[] {
  const liveCalls = calls.filter((call) => !call.deletedAt);
  const pairs = groupDuties(liveCalls, []).flatMap(({ preRollCalls, postRollCalls }): Pair[] => {
    const [pre, post] = [preRollCalls.at(-1), postRollCalls[0]];
    return pre && post ? [[pre, post]] : [];
  });
  const pairedCalls = new Set(pairs.flat());
  const singles = calls.filter((call) => !pairedCalls.has(call)).map((call): Pair => [call]);
  return sortBy([...pairs, ...singles], ([first]) => first.at);
}

const SHARED_COLUMNS = [
  { label: '点呼日時\n点呼方法', width: 63, align: 'center' },
  { label: '点呼\n執行者', width: 42, align: 'center' },
  { label: '検知器\n使用', width: 28, align: 'center' },
  { label: '酒気帯び\nmg/L', width: 35, align: 'center' },
] as const;

const PRE_COLUMNS = [
  ...SHARED_COLUMNS,
  { label: '疾病・疲労・\n睡眠不足等\nの状況', width: 50 },
  { label: '日常\n点検', width: 28, align: 'center' },
  { label: '指示事項', width: 64 },
  { label: '判定', width: 35, align: 'center' },
] as const;

const POST_COLUMNS = [
  ...SHARED_COLUMNS,
  { label: '自動車、道路\n及び運行\nの状況', width: 54 },
  { label: '交替運転者\nに対する\n通告', width: 43 },
] as const;

function buildRow(pair: Pair): Cell[] {
  const [first] = pair;
  const post = pair.find(({ kind }) => kind === 'post');
  return [
    toCell(first, joinLines(formatRowDay(first.date), ...new Set(pair.map(({ plate }) => plate)))),
    ...(first.kind === 'pre' ? buildPreCells(first) : PRE_COLUMNS.map(() => '')),
    ...(post ? buildPostCells(post, first) : POST_COLUMNS.map(() => '')),
    joinLines(...pair.map(formatRemarks)),
  ];
}

export const rollCallForm = defineMonthlyForm<Values>({
  title: '点呼記録簿',
  subject: 'driver',
  columns: [
    { label: '日付\n車両番号', width: 70 },
    ...PRE_COLUMNS.map((column) => ({ ...column, group: '業務前点呼' })),
    ...POST_COLUMNS.map((column) => ({ ...column, group: '業務後点呼' })),
    { label: 'その他必要な事項', width: 70 },
  ],
  getEventTime: ({ at }) => at,
  buildRows: (calls) => pairCalls(calls).map(buildRow),
  fields: [
    ['点呼日時', ({ at }) => formatTimestamp(at)],
    ['区分', ({ kind }) => ROLL_CALL_KIND_LABELS[kind]],
    ['運転者名', ({ driverName }) => driverName],
    ['車両番号', ({ plate }) => plate],
    ['点呼執行者名', ({ conductorName }) => conductorName],
    ['点呼方法', formatMethod],
    ['アルコール検知器の使用の有無', ({ detectorUsed }) => formatPresence(detectorUsed)],
    ['酒気帯びの有無', (call) => formatPresence(hasAlcohol(call))],
    ['測定値（mg/L）', ({ alcoholMgL }) => formatReading(alcoholMgL)],
    ['疾病・疲労・睡眠不足等の状況', formatHealth],
    ['日常点検の状況', formatInspection],
    ['指示事項', ({ instructions }) => instructions],
    ['自動車、道路及び運行の状況', ({ vehicleRoadStatus }) => vehicleRoadStatus],
    ['交替運転者に対する通告', ({ handoverNotice }) => handoverNotice],
    ['その他必要な事項', ({ otherNotes }) => otherNotes],
    ['判定', formatVerdict],
  ],
});
