import {
  findUnansweredQuestion,
  type Question,
  QUESTIONS,
  type TaxAnswers,
} from '@hakobicho/domain/contract/tax/answers';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type FieldPath, type FieldValues, useController, type UseFormReturn } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/form/Field';
import { FormScreen } from '../../../components/form/FormScreen';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n/messages/taxInterview';
import { saveAnswers, type TaxFormProps } from '../TaxReturnLoader';
import { ChoiceCards } from './ChoiceCards';
import { listChoices } from './choices';

interface Props<Values extends FieldValues, Output> extends TaxFormProps {
  question: Question;
  /** Its values must have a `choice` field. */
  form: UseFormReturn<Values, unknown, Output>;
  children: ReactNode;
}

/** Saves one answer. It then leads to the next question, or goes back when the interview was already complete. */
export function QuestionForm<Values extends FieldValues, Output>({
  taxReturn,
  question,
  form,
  children,
}: Props<Values, Output>): ReactNode {
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control: form.control, name: 'choice' as FieldPath<Values> });
  const year = String(taxReturn.year);
  const index = QUESTIONS.indexOf(question);
  const isRevision = findUnansweredQuestion(taxReturn.answers) === undefined;
  const stepLabel = t('step', { number: index + 1 });
  const questionText = t(`${question}.question`, { year });

  function openQuestion(target: Question | undefined): void {
    navigation.dispatch(
      target
        ? StackActions.replace('TaxQuestion', { year, question: target })
        : StackActions.replace('TaxPreview', { year }),
    );
  }

  const openNextStep = (answers: TaxAnswers): void =>
    openQuestion(QUESTIONS[index + 1] ?? findUnansweredQuestion(answers));

  return (
    <FormScreen
      title={stepLabel}
      form={form}
      onSubmit={(answer) => saveAnswers(taxReturn, { [question]: answer })}
      {...(!isRevision && { submitLabel: t('next'), onSuccess: openNextStep })}
    >
      <ProgressBar label={stepLabel} fraction={(index + 1) / QUESTIONS.length} />
      <Text variant="title" role="heading" className="my-1">
        {questionText}
      </Text>
      <ChoiceCards
        label={questionText}
        choices={listChoices(question, taxReturn.year)}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError problem={fieldState.error && (field.value ? fieldState.error.message : 'tax_choice')} />
      {children}
      {!isRevision && index > 0 && (
        <Button
          label={t('previous')}
          icon="chevron-back"
          variant="text"
          onPress={() => openQuestion(QUESTIONS[index - 1])}
        />
      )}
    </FormScreen>
  );
}
