import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, Section } from '../../../components/Card';
import { CheckboxField } from '../../../components/form/CheckboxField';
import { DateField } from '../../../components/form/DateField';
import { FieldRow } from '../../../components/form/Field';
import { t } from '../../../i18n/messages/contractTerms';
import { useVehicles } from '../../vehicles/useVehicles';
import { PREFILL_OPTIONS, PrefillSelect, type PrefillSource } from './PrefillSelect';
import { type TermFieldsProps, TermTextFields } from './TermTextFields';

function LeasedVehicleFields(props: TermFieldsProps): ReactNode {
  const vehicles = useVehicles().data ?? [];
  const sources = vehicles.map(({ id, plate, model }): PrefillSource => ({
    id,
    label: plate,
    fillFields() {
      props.form.setValue('terms.vehiclePlate', plate, PREFILL_OPTIONS);
      props.form.setValue('terms.vehicleModel', model, PREFILL_OPTIONS);
    },
  }));
  return (
    <>
      <PrefillSelect label={t('chooseVehicle')} sources={sources} />
      <TermTextFields
        {...props}
        names={['vehiclePlate', 'vehicleModel', 'chassisNumber', 'location', 'insurance']}
      />
    </>
  );
}

/** What the contract is for, and for how long. */
export function SubjectFields(props: TermFieldsProps): ReactNode {
  const { template } = props;
  const { control } = props.form;
  const endDate = useWatch({ control, name: 'terms.endDate' });
  return (
    <Section title={t(`${template}.subject`)}>
      <Card>
        {template === 'vehicle_lease' ? (
          <LeasedVehicleFields {...props} />
        ) : (
          <TermTextFields {...props} names={['work', 'location']} />
        )}
        {template === 'services' && (
          <DateField control={control} name="terms.orderDate" label={t('orderDate')} />
        )}
        <FieldRow>
          <DateField control={control} name="terms.startDate" label={t('startDate')} className="flex-1" />
          <DateField control={control} name="terms.endDate" label={t('endDate')} className="flex-1" />
        </FieldRow>
        {Boolean(endDate) && (
          <CheckboxField control={control} name="terms.isAutoRenewed" label={t('isAutoRenewed')} />
        )}
      </Card>
    </Section>
  );
}
