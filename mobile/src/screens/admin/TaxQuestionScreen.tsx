import { QUESTIONS } from '@hakobicho/domain/contract/tax/answers';
import type { ReactNode } from 'react';
import { ConsumptionQuestion } from '../../features/tax/interview/ConsumptionQuestion';
import { DeductionsQuestion } from '../../features/tax/interview/DeductionsQuestion';
import { FilingQuestion } from '../../features/tax/interview/FilingQuestion';
import { LossQuestion } from '../../features/tax/interview/LossQuestion';
import { VehicleQuestion } from '../../features/tax/interview/VehicleQuestion';
import { TaxReturnLoader } from '../../features/tax/TaxReturnLoader';
import { t } from '../../i18n/messages/taxInterview';
import type { ScreenProps } from '../../types/navigation';

const QUESTION_COMPONENTS = {
  filing: FilingQuestion,
  consumption: ConsumptionQuestion,
  vehicle: VehicleQuestion,
  deductions: DeductionsQuestion,
  loss: LossQuestion,
};

export function TaxQuestionScreen({ route: { params } }: ScreenProps<'TaxQuestion'>): ReactNode {
  const question = QUESTIONS.find((name) => name === params.question) ?? QUESTIONS[0];
  const QuestionComponent = QUESTION_COMPONENTS[question];
  return (
    <TaxReturnLoader title={t('step', { number: QUESTIONS.indexOf(question) + 1 })} year={params.year}>
      {(taxReturn) => <QuestionComponent taxReturn={taxReturn} />}
    </TaxReturnLoader>
  );
}
