import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tCommon } from '../i18n/messages/common';
import { useIsOnline } from '../services/connectivity';
import { useSession } from '../store/session';
import { Box, Row } from './Box';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** Shown where there is no back button. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
}

export function Header({ title, headerLeft, headerRight }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  const { key } = useRoute();
  const canGoBack = useNavigationState((state) => state.type === 'stack' && state.routes[0]?.key !== key);
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isWorkingOffline = useSession((session) => session.isWorkingOffline);
  return (
    <Box className="border-b border-line bg-card" style={{ paddingTop: insets.top }}>
      <Row className="min-h-14 gap-0 px-2">
        <Row className="min-w-11 grow basis-0 gap-0">
          {canGoBack ? (
            <IconButton icon="chevron-back" label={tCommon('back')} onPress={navigation.goBack} />
          ) : (
            headerLeft
          )}
        </Row>
        <Text variant="heading" role="heading" numberOfLines={1} className="shrink">
          {title}
        </Text>
        <Row className="min-w-11 grow basis-0 justify-end gap-0">{headerRight}</Row>
      </Row>
      {(!isOnline || isWorkingOffline) && (
        <Text className="bg-caution-wash py-1 text-center text-xs font-bold text-caution">
          {tCommon('offline')}
        </Text>
      )}
    </Box>
  );
}
