import type { contractInput } from '@hakobicho/domain/contract/contracts/contracts';
import type { ContractTemplate, ContractTerms } from '@hakobicho/domain/contracts/terms';
import type { ReactNode } from 'react';
import { TextField } from '../../../components/form/TextField';
import type { SchemaForm } from '../../../components/form/useSchemaForm';
import { t } from '../../../i18n/messages/contractTerms';

export interface TermFieldsProps {
  form: SchemaForm<typeof contractInput>;
  template: ContractTemplate;
}

type TextTerm = {
  [Name in keyof ContractTerms]: string extends ContractTerms[Name] ? Name : never;
}[keyof ContractTerms];

const MULTILINE_TERMS: TextTerm[] = ['work', 'ancillaryWork', 'expenses', 'paymentMethod', 'insurance'];

export function getTermLabel(
  template: ContractTemplate,
  name: TextTerm | 'fee' | 'counterpartyName' | 'counterpartyAddress',
): string {
  const variesByTemplate = name === 'location' || name === 'fee' || name === 'expenses';
  return variesByTemplate ? t(`${template}.${name}`) : t(name);
}

export function TermTextFields({
  form,
  template,
  names,
}: TermFieldsProps & { names: TextTerm[] }): ReactNode {
  return names.map((name) => (
    <TextField
      key={name}
      control={form.control}
      name={`terms.${name}`}
      label={getTermLabel(template, name)}
      multiline={MULTILINE_TERMS.includes(name)}
    />
  ));
}
