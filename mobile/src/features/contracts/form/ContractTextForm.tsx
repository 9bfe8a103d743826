import {
  type Contract,
  contractRoutes,
  MAX_CONTRACT_BODY_LENGTH,
} from '@hakobicho/domain/contract/contracts/contracts';
import { optionalText } from '@hakobicho/domain/contract/fields';
import { formatClause, replaceClause, splitClauses } from '@hakobicho/domain/contracts/clauses';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { mutateApi } from '../../../api/mutations';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { t } from '../../../i18n/messages/contracts';
import { BodyField } from './BodyField';

const textInput = z.object({ body: optionalText(MAX_CONTRACT_BODY_LENGTH) });

/** Edits the clause at `clauseIndex`, or the whole body when there is no such clause. */
export function ContractTextForm({
  contract,
  clauseIndex,
}: {
  contract: Contract;
  clauseIndex: number;
}): ReactNode {
  const clause = splitClauses(contract.body)[clauseIndex];
  const form = useSchemaForm(textInput, { body: clause ? formatClause(clause) : contract.body });

  function saveText({ body: text }: z.output<typeof textInput>): Promise<Contract> {
    const body = clause ? replaceClause(contract.body, clauseIndex, text) : text;
    return mutateApi(contractRoutes.update, { params: { id: contract.id }, body: { ...contract, body } });
  }

  return (
    <FormScreen title={t('editClauseTitle')} form={form} onSubmit={saveText}>
      <BodyField control={form.control} name="body" />
    </FormScreen>
  );
}
