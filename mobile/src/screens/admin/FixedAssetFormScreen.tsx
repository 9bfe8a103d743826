import { assetRoutes } from '@hakobicho/domain/contract/tax/assets';
import type { ReactNode } from 'react';
import { RecordLoader } from '../../components/form/RecordLoader';
import { AssetForm } from '../../features/books/AssetForm';
import { t } from '../../i18n/messages/books';
import type { ScreenProps } from '../../types/navigation';

export function FixedAssetFormScreen({ route }: ScreenProps<'FixedAssetForm'>): ReactNode {
  return (
    <RecordLoader title={t('editAsset')} route={assetRoutes.get} id={route.params?.id}>
      {(asset) => <AssetForm asset={asset} />}
    </RecordLoader>
  );
}
