import { day } from '@hakobicho/domain/contract/fields';
import { assignmentRoutes } from '@hakobicho/domain/contract/monthEnd/assignments';
import { buildFeeTerms } from '@hakobicho/domain/contracts/newDraft';
import { getToday } from '@hakobicho/domain/dates';
import type { ReactNode } from 'react';
import { useAllItems } from '../../../api/queries';
import { t } from '../../../i18n/messages/contractTerms';
import { PREFILL_OPTIONS, PrefillSelect, type PrefillSource } from './PrefillSelect';
import type { TermFieldsProps } from './TermTextFields';

/** Fills in the fee from the rate that month-end uses for an assignment. */
export function RatePrefillSelect({ form }: Pick<TermFieldsProps, 'form'>): ReactNode {
  const { getValues, setValue } = form;
  const assignments = useAllItems(assignmentRoutes.list, {}).data ?? [];
  const sources = assignments.map((assignment): PrefillSource => ({
    id: assignment.id,
    label: assignment.name,
    fillFields() {
      const senderRole = getValues('terms.senderRole') ?? 'first';
      const startDate = day.safeParse(getValues('terms.startDate')).data ?? getToday();
      const terms = buildFeeTerms(assignment, senderRole, startDate);
      for (const name of ['fee', 'feeUnit', 'isTaxIncluded'] as const)
        setValue(`terms.${name}`, terms[name], PREFILL_OPTIONS);
    },
  }));
  return <PrefillSelect label={t('chooseRate')} sources={sources} />;
}
