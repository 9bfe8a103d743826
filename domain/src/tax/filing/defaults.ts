import {
  consumptionAnswer,
  deductionsAnswer,
  filingAnswer,
  lossAnswer,
  type TaxAnswers,
  vehicleAnswer,
} from '../../contract/tax/answers';
import type { AppliedDefault, ConsumptionMethod } from '../../contract/tax/preview';
import { formatYen } from '../../money';
import type { LocalizedText } from '../../notifications/content';
import { calculateConsumptionTax, RELIEF_PERCENTS } from '../rules/consumptionTax';
import { calculateReturn, type TaxCalculation } from './calculation';

export const METHOD_NAMES: Record<ConsumptionMethod, LocalizedText> = {
  general: { ja: '本則課税', en: 'the general method' },
  simplified: { ja: '簡易課税', en: 'the simplified method' },
  special20: { ja: '2割特例', en: 'the 20% relief' },
  special30: { ja: '3割特例', en: 'the 30% relief' },
};

const EXAMPLE_AMOUNT = 500_000;
const EXAMPLE_HOME_PERCENT = 20;

function sumTaxes({ incomeTax, consumptionTax }: TaxCalculation): number {
  return incomeTax.payable + (consumptionTax?.totalPayable ?? 0);
}

/** Recalculates the return with `changedAnswers` and describes the change in income and consumption tax together. */
function describeChange(calculation: TaxCalculation, changedAnswers: TaxAnswers): LocalizedText {
  const { source } = calculation;
  const alternative = calculateReturn({ ...source, answers: { ...source.answers, ...changedAnswers } });
  const change = sumTaxes(alternative) - sumTaxes(calculation);
  const amount = formatYen(Math.abs(change));
  if (change === 0) return { ja: '税額は変わりません', en: 'the tax would not change' };
  return change < 0
    ? { ja: `税額は${amount}減ります`, en: `the tax would fall by ${amount}` }
    : { ja: `税額は${amount}増えます`, en: `the tax would rise by ${amount}` };
}

function describeFilingDefault(calculation: TaxCalculation): AppliedDefault {
  const filing = filingAnswer.parse({
    ...calculation.source.answers.filing,
    choice: 'blue',
    blueBasis: 'etax',
  });
  const change = describeChange(calculation, { filing });
  const hasLoss = calculation.incomeTax.incomeBeforeLoss < 0;
  return {
    question: 'filing',
    assumption: { ja: '白色申告として計算しました', en: 'Assumed a white return' },
    effect: {
      ja: `青色申告（e-Taxで提出）なら${change.ja}。${hasLoss ? '今年の赤字を3年間繰り越せます。' : ''}青色には事前の申請が必要です。去年の申告書かe-Taxのマイページで確認できます。`,
      en: `With a blue return filed by e-Tax, ${change.en}. ${hasLoss ? 'This year’s loss would carry forward for three years. ' : ''}Blue needs an earlier application: check last year’s return or your e-Tax page.`,
    },
  };
}

function describeMethodDefault({ settings, consumptionTaxInput }: TaxCalculation): AppliedDefault {
  const { method, openMethods, taxableFrom } = settings.consumption;
  const alternatives = openMethods
    .filter((other) => other !== method)
    .map((other) => ({
      name: METHOD_NAMES[other],
      tax: formatYen(calculateConsumptionTax(other, consumptionTaxInput).totalPayable),
    }));
  const japaneseList = alternatives.map(({ name, tax }) => `${name.ja}なら${tax}`).join('、');
  const englishList = alternatives.map(({ name, tax }) => `${tax} under ${name.en}`).join(', ');
  if (!method) {
    return {
      question: 'consumption',
      assumption: { ja: '消費税は免税（申告なし）としました', en: 'Assumed exempt from consumption tax' },
      effect: {
        ja: `インボイス登録や課税事業者の届出をしていれば申告が必要で、消費税は${japaneseList}です。`,
        en: `If you registered or elected to be taxable, you must file and would owe ${englishList}.`,
      },
    };
  }
  const { ja, en } = METHOD_NAMES[method];
  const isFullYear = taxableFrom.endsWith('-01-01');
  const mayHaveRegisteredLater = isFullYear && method in RELIEF_PERCENTS;
  return {
    question: 'consumption',
    assumption: {
      ja: `消費税は${isFullYear ? '1年分' : '登録日から'}を${ja}で計算しました`,
      en: `Assumed ${en} for consumption tax, ${isFullYear ? 'for the whole year' : 'from the registration date'}`,
    },
    effect:
      alternatives.length === 0
        ? { ja: 'ほかに選べる計算方法はありません。', en: 'No other method is open to you.' }
        : {
            ja: `消費税は${japaneseList}です。簡易課税には事前の届出が必要です。${mayHaveRegisteredLater ? '年の途中でインボイス登録した方は、登録日を入れると税額が変わります。' : ''}`,
            en: `The tax would be ${englishList}. The simplified method needs an earlier election.${mayHaveRegisteredLater ? ' If you registered in mid-year, enter the date.' : ''}`,
          },
  };
}

function describeBaseSalesDefault(calculation: TaxCalculation): AppliedDefault {
  const isOver = calculation.settings.consumption.isOverExemptionLimit;
  const answer = calculation.source.answers.consumption ?? consumptionAnswer.parse({ choice: 'unknown' });
  const change = describeChange(calculation, {
    consumption: { ...answer, baseSalesOverLimit: isOver ? 'no' : 'yes' },
  });
  const over = { ja: '1,000万円超', en: 'above ¥10 million' };
  const under = { ja: '1,000万円以下', en: 'at most ¥10 million' };
  const [assumed, opposite] = isOver ? [over, under] : [under, over];
  return {
    question: 'consumption',
    assumption: {
      ja: `2年前の売上は、記録された売上から${assumed.ja}と判断しました`,
      en: `Judged from recorded sales that sales two years earlier were ${assumed.en}`,
    },
    effect: {
      ja: `${opposite.ja}だった場合、${change.ja}。`,
      en: `If they were ${opposite.en}, ${change.en}.`,
    },
  };
}

function describeVehicleDefault(calculation: TaxCalculation): AppliedDefault {
  const { vehiclePercent, vehiclePercentSource } = calculation.settings;
  const homePercent = vehiclePercent === 100 ? EXAMPLE_HOME_PERCENT : 0;
  const choice = homePercent > 0 ? 'shared' : 'business';
  const change = describeChange(calculation, {
    vehicle: vehicleAnswer.parse({ ...calculation.source.answers.vehicle, choice, homePercent }),
  });
  return {
    question: 'vehicle',
    assumption:
      vehiclePercentSource === 'trips'
        ? {
            ja: `車は運行記録の走行距離から仕事用${vehiclePercent}%としました`,
            en: `Took ${vehiclePercent}% business use from the trip records`,
          }
        : {
            ja: '車は仕事用100%（黒ナンバーの登録どおり）としました',
            en: 'Assumed 100% business use, as a black-plate van is registered',
          },
    effect: {
      ja: `私用が${homePercent}%なら${change.ja}。`,
      en: `With ${homePercent}% private use, ${change.en}.`,
    },
  };
}

function describeDeductionsDefault(calculation: TaxCalculation): AppliedDefault {
  const recorded = formatYen(calculation.recordedSocialInsurance);
  const change = describeChange(calculation, {
    deductions: deductionsAnswer.parse({ choice: 'entered', pension: EXAMPLE_AMOUNT }),
  });
  return {
    question: 'deductions',
    assumption:
      calculation.recordedSocialInsurance > 0
        ? {
            ja: `控除は基礎控除と記録済みの国保・年金${recorded}だけにしました`,
            en: `Took only the basic deduction and ${recorded} of recorded insurance and pension`,
          }
        : { ja: '控除は基礎控除だけにしました', en: 'Took only the basic deduction' },
    effect: {
      ja: `国民年金と国民健康保険は全額が控除になります。たとえば${formatYen(EXAMPLE_AMOUNT)}を追加すると${change.ja}。`,
      en: `National pension and health insurance are fully deductible. With ${formatYen(EXAMPLE_AMOUNT)} more, for example, ${change.en}.`,
    },
  };
}

function describeLossDefault(calculation: TaxCalculation): AppliedDefault {
  const change = describeChange(calculation, {
    loss: lossAnswer.parse({ choice: 'entered', lastYear: EXAMPLE_AMOUNT }),
  });
  return {
    question: 'loss',
    assumption: { ja: '繰り越した赤字はなしとしました', en: 'Assumed no loss brought forward' },
    effect: {
      ja: `たとえば${formatYen(EXAMPLE_AMOUNT)}の繰越があれば${change.ja}。去年の申告書に第四表がないか確認してください。`,
      en: `With a loss of ${formatYen(EXAMPLE_AMOUNT)}, for example, ${change.en}. Look for Schedule 4 (第四表) in last year’s return.`,
    },
  };
}

export function listAppliedDefaults(calculation: TaxCalculation): AppliedDefault[] {
  const { filing, vehicle, deductions, loss } = calculation.source.answers;
  const { isMethodAssumed, isBaseSalesAssumed } = calculation.settings.consumption;
  const isUnknown = (answer?: { choice: string }): boolean => (answer?.choice ?? 'unknown') === 'unknown';
  return [
    isUnknown(filing) && describeFilingDefault(calculation),
    isMethodAssumed && describeMethodDefault(calculation),
    isBaseSalesAssumed && describeBaseSalesDefault(calculation),
    isUnknown(vehicle) && describeVehicleDefault(calculation),
    isUnknown(deductions) && describeDeductionsDefault(calculation),
    isUnknown(loss) && describeLossDefault(calculation),
  ].filter((item) => item !== false);
}
