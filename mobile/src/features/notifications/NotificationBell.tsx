import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Box } from '../../components/Box';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n/messages/notifications';
import { formatBadgeCount, useUnreadCount } from './useUnreadCount';

/** A header button that shows the unread count and opens the notification list. */
export function NotificationBell(): ReactNode {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <Touchable
      aria-label={unreadCount > 0 ? t('titleWithUnread', { unreadCount }) : t('title')}
      onPress={() => navigation.navigate('Notifications')}
      className="items-center"
    >
      <Icon name="notifications-outline" size={24} color="primary" />
      {unreadCount > 0 && (
        <Box className="absolute right-0.5 top-1 min-w-[18px] items-center rounded-full bg-danger-solid px-1 py-px">
          <Text allowFontScaling={false} className="text-2xs font-bold text-white">
            {formatBadgeCount(unreadCount)}
          </Text>
        </Box>
      )}
    </Touchable>
  );
}
