import { buildRoleTerms, type Sender } from '@hakobicho/domain/contracts/newDraft';
import { type ContractTemplate, PARTY_ROLES, type PartyRole } from '@hakobicho/domain/contracts/terms';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '../../../components/form/Field';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { t } from '../../../i18n/messages/contractTerms';
import type { TermFieldsProps } from './TermTextFields';

interface Props extends Pick<TermFieldsProps, 'form'> {
  template: ContractTemplate | null;
  sender: Sender;
}

export function SenderRoleField({ form, template, sender }: Props): ReactNode {
  const { field } = useController({ control: form.control, name: 'terms.senderRole' });
  const role = field.value ?? 'first';

  /** Also replaces the previous role's defaults, such as the sender's bank account, unless they were edited. */
  function changeRole(nextRole: PartyRole): void {
    field.onChange(nextRole);
    if (!template) return;
    const previousTerms = buildRoleTerms(template, role, sender);
    const nextTerms = buildRoleTerms(template, nextRole, sender);
    for (const name of ['paymentMethod', 'harassmentContact'] as const) {
      const isDefault = form.getValues(`terms.${name}`) === previousTerms[name];
      if (isDefault) form.setValue(`terms.${name}`, nextTerms[name]);
    }
  }

  return (
    <Field label={t('senderRole')}>
      <SegmentedControl
        label={t('senderRole')}
        options={PARTY_ROLES.map((value) => ({ value, label: t(`${template ?? 'none'}.${value}`) }))}
        value={role}
        onChange={changeRole}
      />
    </Field>
  );
}
