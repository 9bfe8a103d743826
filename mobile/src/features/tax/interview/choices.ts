import type { Question, TaxAnswers } from '@hakobicho/domain/contract/tax/answers';
import { FILING_CALENDAR, type TaxYear } from '@hakobicho/domain/tax/years';
import { t as tTax } from '../../../i18n/messages/tax';
import { t } from '../../../i18n/messages/taxInterview';

export interface Choice {
  value: string;
  label: string;
  hint: string;
}

type ChoiceKey<Name extends Question> =
  `${Name}.${Exclude<NonNullable<TaxAnswers[Name]>['choice'], 'unknown'>}`;

const CHOICE_KEYS: { [Name in Question]: ChoiceKey<Name>[] } = {
  filing: ['filing.blue', 'filing.white'],
  consumption: ['consumption.exempt', 'consumption.relief', 'consumption.simplified', 'consumption.general'],
  vehicle: ['vehicle.business', 'vehicle.shared'],
  deductions: ['deductions.entered', 'deductions.none'],
  loss: ['loss.entered', 'loss.none'],
};

export function listChoices(question: Question, year: TaxYear): Choice[] {
  const knownChoices = CHOICE_KEYS[question].map((key) => ({
    value: key.replace(`${question}.`, ''),
    label: key === 'consumption.relief' ? tTax(`method.${FILING_CALENDAR[year].reliefMethod}`) : t(key),
    hint: t(`${key}.hint`),
  }));
  return [...knownChoices, { value: 'unknown', label: t('unknown'), hint: t(`${question}.unknown.hint`) }];
}
