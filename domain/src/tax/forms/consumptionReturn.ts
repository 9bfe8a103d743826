import { getYearPeriod } from '../../dates';
import type { TaxCalculation } from '../filing/calculation';
import { METHOD_NAMES } from '../filing/defaults';
import type { ConsumptionTax } from '../rules/consumptionTax';
import { buildConsumptionSections } from './consumptionBoxes';
import { buildConsumptionSchedules } from './consumptionSchedules';
import { formatEraDay } from './eras';
import type { TaxForm } from './form';
import {
  buildBoxTable,
  buildDetailTable,
  buildRateSchedule,
  buildSideBySide,
  formatFormAmount,
} from './tables';

function buildReferenceRows({ source, settings }: TaxCalculation, { method }: ConsumptionTax): string[][] {
  const { hasSimplifiedElection, taxableFrom, enteredBaseSales } = settings.consumption;
  const { from } = getYearPeriod(source.year);
  return [
    ['様式', hasSimplifiedElection ? '簡易課税用' : '一般用'],
    ['課税期間', `${formatEraDay(from)}〜12月31日`],
    ...(taxableFrom > from ? [['計算の対象', `${formatEraDay(taxableFrom)}（登録日）から`]] : []),
    ['控除税額の計算方法', METHOD_NAMES[method].ja + (method === 'general' ? '（全額控除）' : '')],
    [
      '基準期間の課税売上高',
      enteredBaseSales === null ? '未入力' : `${formatFormAmount(enteredBaseSales) || 0}円`,
    ],
    ['付記事項', 'すべて「無」'],
  ];
}

export function buildConsumptionReturnForm(calculation: TaxCalculation, tax: ConsumptionTax): TaxForm {
  const [national, local, breakdown] = buildConsumptionSections(calculation, tax);
  const schedules = buildConsumptionSchedules(calculation, tax);
  const referenceTable = buildDetailTable(
    '付記事項・参考事項',
    { 項目: 2, 内容: 3 },
    buildReferenceRows(calculation, tax),
  );
  return {
    kind: 'consumption_return',
    title: '消費税の確定申告書',
    sections: [national, local, breakdown, ...schedules],
    blocks: [
      buildSideBySide([buildBoxTable([national, local])], [buildBoxTable([breakdown]), ...referenceTable]),
      ...(schedules.length > 1 ? [{ type: 'pageBreak' as const }] : []),
      ...schedules.flatMap((schedule) =>
        schedule.lines.some(({ amountByRate }) => amountByRate)
          ? buildRateSchedule(schedule)
          : buildBoxTable([schedule]),
      ),
    ],
  };
}
