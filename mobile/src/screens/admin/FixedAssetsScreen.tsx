import { assetRoutes, type FixedAsset } from '@hakobicho/domain/contract/tax/assets';
import { formatYen } from '@hakobicho/domain/money';
import type { ReactNode } from 'react';
import { useApiList } from '../../api/queries';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/Icon';
import { ListScreen } from '../../components/ListScreen';
import { RecordCard } from '../../components/RecordCard';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/messages/books';
import type { ScreenProps } from '../../types/navigation';

function AssetBadge({ asset }: { asset: FixedAsset }): ReactNode {
  if (!asset.isReviewed) return <Badge tone="caution" label={t('needsReview')} />;
  if (asset.disposedOn) return <Badge tone="muted" label={t('disposed')} />;
  return asset.expenseId !== null && <Badge tone="info" label={t('fromExpense')} />;
}

export function FixedAssetsScreen({ navigation }: ScreenProps<'FixedAssets'>): ReactNode {
  return (
    <ListScreen
      title={t('assets')}
      query={useApiList(assetRoutes.list, {})}
      add={{ label: t('addAsset'), onPress: () => navigation.navigate('FixedAssetForm') }}
      empty={{ icon: 'car-outline', title: t('assetsEmptyTitle'), hint: t('assetsEmptyHint') }}
      renderItem={(asset) => (
        <RecordCard
          title={asset.name}
          subtitle={formatDay(asset.acquiredOn)}
          leading={<IconTile name={asset.kind === 'vehicle' ? 'car-outline' : 'cube-outline'} />}
          trailing={<AssetBadge asset={asset} />}
          footer={{ label: t(`method.${asset.method}`), value: formatYen(asset.cost) }}
          onPress={() => navigation.navigate('FixedAssetForm', { id: asset.id })}
        />
      )}
    />
  );
}
