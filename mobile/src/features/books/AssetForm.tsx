import {
  ASSET_KINDS,
  assetInput,
  assetRoutes,
  DEFAULT_STATUTORY_YEARS,
  type FixedAsset,
} from '@hakobicho/domain/contract/tax/assets';
import { formatYen } from '@hakobicho/domain/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { DateField } from '../../components/form/DateField';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useRecordEditor } from '../../components/form/useRecordEditor';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { YenField } from '../../components/form/YenField';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/messages/books';
import { AssetDetailFields, DepreciationFields, SchedulePreview } from './AssetFields';

const NEW_ASSET = {
  kind: 'vehicle',
  statutoryYears: DEFAULT_STATUTORY_YEARS.vehicle,
  method: 'straight_line',
  supplierRegistered: true,
} as const;

function LinkedPurchase({ asset, expenseId }: { asset: FixedAsset; expenseId: string }): ReactNode {
  const navigation = useNavigation();
  const action = {
    label: t('openExpense'),
    onPress: () => navigation.navigate('ExpenseForm', { id: expenseId }),
  };
  return (
    <>
      <DetailRows
        rows={[
          { label: t('cost'), value: formatYen(asset.cost) },
          { label: t('acquiredOn'), value: formatDay(asset.acquiredOn) },
        ]}
      />
      <Notice tone="info" message={t('fromExpenseNotice')} action={action} />
    </>
  );
}

export function AssetForm({ asset }: { asset: FixedAsset | undefined }): ReactNode {
  const form = useSchemaForm(assetInput, asset ?? NEW_ASSET);
  const { saveRecord, deletion, reasonField } = useRecordEditor(assetRoutes, asset?.id);
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const isFromExpense = Boolean(asset?.expenseId);

  function selectKind(selectedKind: FixedAsset['kind']): void {
    if (selectedKind === kind) return;
    form.setValue('kind', selectedKind, { shouldDirty: true });
    form.setValue('statutoryYears', DEFAULT_STATUTORY_YEARS[selectedKind]);
  }

  return (
    <FormScreen
      title={t(asset ? 'editAsset' : 'addAsset')}
      form={form}
      onSubmit={saveRecord}
      deletion={isFromExpense ? undefined : deletion}
    >
      <Card>
        <TextField control={control} name="name" label={t('assetName')} isRequired />
        <Field label={t('kind')}>
          <SegmentedControl
            label={t('kind')}
            options={ASSET_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
            value={kind}
            onChange={selectKind}
          />
        </Field>
        {asset?.expenseId ? (
          <LinkedPurchase asset={asset} expenseId={asset.expenseId} />
        ) : (
          <>
            <YenField control={control} name="cost" label={t('cost')} isRequired />
            <DateField control={control} name="acquiredOn" label={t('acquiredOn')} isRequired />
          </>
        )}
      </Card>
      <DepreciationFields control={control} />
      <SchedulePreview control={control} />
      <AssetDetailFields control={control} isFromExpense={isFromExpense} />
      {asset?.isReviewed && reasonField}
    </FormScreen>
  );
}
