import { receiptRoutes } from '@hakobicho/domain/contract/receipts/receipts';
import { buildPath } from '@hakobicho/domain/contract/route';
import { Image } from 'expo-image';
import { type ReactNode, useMemo, useState } from 'react';
import { callApi } from '../../api/client';
import { useAction } from '../../api/mutations';
import { Box } from '../../components/Box';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n/messages/receipts';
import { getDeviceServices } from '../../services/device';
import { useMembership, useSession } from '../../store/session';
import { useTheme } from '../../theme/useTheme';

/** The stored photo. A press opens it in the system's viewer, which zooms and shares. */
export function ReceiptPhoto({ receiptId }: { receiptId: string }): ReactNode {
  const { toStyle } = useTheme();
  const { apiUrl, files } = getDeviceServices();
  const token = useSession((session) => session.token);
  const uri =
    apiUrl + buildPath(receiptRoutes.photo, { businessId: useMembership()?.businessId, id: receiptId });
  const source = useMemo(() => ({ uri, headers: { authorization: `Bearer ${token}` } }), [uri, token]);
  const [hasFailed, setHasFailed] = useState(false);
  const viewer = useAction(async () =>
    files.viewFile(await callApi(receiptRoutes.photo, { params: { id: receiptId } })),
  );
  return (
    <Touchable
      aria-label={t('enlargePhoto')}
      onPress={viewer.mutate}
      className="flex-1 overflow-hidden rounded-xl border border-line bg-quiet"
    >
      {hasFailed ? (
        <Text variant="caption" className="p-2 text-center">
          {t('photoFailed')}
        </Text>
      ) : (
        <Image
          source={source}
          accessibilityLabel={t('photo')}
          contentFit="contain"
          // A disk cache would outlive the session.
          cachePolicy="memory"
          onError={() => setHasFailed(true)}
          style={toStyle('absolute inset-0')}
        />
      )}
      <Box className="absolute bottom-2 right-2 h-8 w-8 items-center justify-center rounded-full bg-card shadow-card">
        {viewer.isPending ? <Spinner /> : <Icon name="expand-outline" size={16} color="accent" />}
      </Box>
    </Touchable>
  );
}
