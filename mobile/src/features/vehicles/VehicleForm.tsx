import { type Vehicle, vehicleRoutes } from '@hakobicho/domain/contract/vehicles';
import type { ReactNode } from 'react';
import { mutateApi } from '../../api/mutations';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useRecordEditor } from '../../components/form/useRecordEditor';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { t as tBusiness } from '../../i18n/messages/business';
import { t } from '../../i18n/messages/vehicles';
import { ArchivedNotice } from '../business/ArchivedNotice';
import { ExpiryNotices } from './ExpiryNotices';

export function VehicleForm({ vehicle }: { vehicle: Vehicle | undefined }): ReactNode {
  const form = useSchemaForm(vehicleRoutes.update.body, vehicle ?? {});
  const { saveRecord, deletion } = useRecordEditor(vehicleRoutes, vehicle?.id, tBusiness('archiveOnDelete'));
  const { control } = form;
  return (
    <FormScreen title={t(vehicle ? 'edit' : 'add')} form={form} onSubmit={saveRecord} deletion={deletion}>
      {vehicle?.archivedAt && (
        <ArchivedNotice
          restoreRecord={() => mutateApi(vehicleRoutes.restore, { params: { id: vehicle.id } })}
        />
      )}
      <Card>
        <TextField control={control} name="plate" label={t('plate')} hint={t('plateHint')} isRequired />
        <TextField control={control} name="model" label={t('model')} />
        <TextField control={control} name="odometerKm" label={t('odometer')} keyboard="integer" unit="km" />
      </Card>
      <Card>
        {vehicle && <ExpiryNotices vehicle={vehicle} />}
        <DateField control={control} name="shakenExpiresOn" label={t('shakenExpiresOn')} />
        <DateField
          control={control}
          name="insuranceExpiresOn"
          label={t('insuranceExpiresOn')}
          hint={t('expiryHint')}
        />
      </Card>
    </FormScreen>
  );
}
