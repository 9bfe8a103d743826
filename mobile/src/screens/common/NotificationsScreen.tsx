import { notificationRoutes } from '@hakobicho/domain/contract/notifications/notifications';
import { type ReactNode, useState } from 'react';
import { mutateApi, useAction } from '../../api/mutations';
import { useApiList } from '../../api/queries';
import { Box, Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import type { EmptyStateProps } from '../../components/EmptyState';
import { ListScreen } from '../../components/ListScreen';
import { NotificationCard } from '../../features/notifications/NotificationCard';
import { PermissionBanner } from '../../features/notifications/PermissionBanner';
import { useUnreadCount } from '../../features/notifications/useUnreadCount';
import { useLanguage } from '../../i18n/defineMessages';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/notifications';

export function NotificationsScreen(): ReactNode {
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const query = useApiList(notificationRoutes.list, {
    query: { language: useLanguage(), unread: isUnreadOnly },
  });
  const unreadCount = useUnreadCount();
  const markAllRead = useAction(() => mutateApi(notificationRoutes.markAllRead, {}));
  const filters = [
    { value: false, label: tCommon('all') },
    { value: true, label: unreadCount > 0 ? `${t('unread')} ${unreadCount}` : t('unread') },
  ];
  const empty: EmptyStateProps = isUnreadOnly
    ? { icon: 'checkmark-done-outline', title: t('noUnread'), hint: t('noUnreadHint') }
    : { icon: 'notifications-outline', title: t('empty'), hint: t('emptyHint') };
  return (
    <ListScreen
      title={t('title')}
      query={query}
      empty={empty}
      renderItem={(notification) => <NotificationCard notification={notification} />}
    >
      <PermissionBanner />
      <Row className="gap-4">
        <Box className="flex-1">
          <Chips options={filters} value={isUnreadOnly} onChange={setIsUnreadOnly} />
        </Box>
        {unreadCount > 0 && (
          <Button
            label={t('markAllRead')}
            variant="text"
            disabled={markAllRead.isPending}
            onPress={markAllRead.mutate}
            className="px-1"
          />
        )}
      </Row>
    </ListScreen>
  );
}
