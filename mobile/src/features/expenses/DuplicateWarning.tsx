import { type expenseInput, expenseRoutes } from '@hakobicho/domain/contract/expenses';
import { positiveYen } from '@hakobicho/domain/contract/fields';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import { useApiQuery } from '../../api/queries';
import type { SchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n/messages/receipts';

const TYPING_DELAY_MS = 400;

/** Warns when a new expense has the date and amount of a saved one. */
export function DuplicateWarning({ control }: Pick<SchemaForm<typeof expenseInput>, 'control'>): ReactNode {
  const navigation = useNavigation();
  const [date, typedAmount] = useWatch({ control, name: ['date', 'amount'] });
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const [amount] = useDebounce(positiveYen.safeParse(typedAmount).data, TYPING_DELAY_MS);
  const query = { from: date, to: date, minAmount: amount, maxAmount: amount, limit: 1 };
  // Once the expense is saved, a refetch would find it as its own duplicate.
  const enabled = Boolean(date && amount) && !isSubmitting && !isSubmitSuccessful;
  const duplicate = useApiQuery(expenseRoutes.list, { query }, { enabled }).data?.items[0];
  if (!duplicate) return null;
  const openDuplicate = (): void =>
    navigation.dispatch(StackActions.push('ExpenseForm', { id: duplicate.id }));
  return (
    <Notice
      tone="caution"
      message={t('duplicate', { vendor: duplicate.vendor })}
      action={{ label: t('seeDuplicate'), onPress: openDuplicate }}
    />
  );
}
