import { buildRoleTerms, type Sender } from '@hakobicho/domain/contracts/newDraft';
import { PARTY_ROLES, type PartyRole } from '@hakobicho/domain/contracts/terms';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '../../../components/form/Field';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { t } from '../../../i18n/messages/contractTerms';
import type { TermFieldsProps } from './TermTextFields';

export function SenderRoleField({ form, template, sender }: TermFieldsProps & { sender: Sender }): ReactNode {
  const { field } = useController({ control: form.control, name: 'terms.senderRole' });
  const role = field.value ?? 'first';

  /** Also replaces the defaults of the previous role, such as the sender's bank account, unless they were edited. */
  function changeRole(nextRole: PartyRole): void {
    const previousTerms = buildRoleTerms(template, role, sender);
    const nextTerms = buildRoleTerms(template, nextRole, sender);
    for (const name of ['paymentMethod', 'harassmentContact'] as const) {
      if (form.getValues(`terms.${name}`) === previousTerms[name])
        form.setValue(`terms.${name}`, nextTerms[name]);
    }
    field.onChange(nextRole);
  }

  return (
    <Field label={t('senderRole')}>
      <SegmentedControl
        label={t('senderRole')}
        options={PARTY_ROLES.map((value) => ({ value, label: t(`${template}.${value}`) }))}
        value={role}
        onChange={changeRole}
      />
    </Field>
  );
}
