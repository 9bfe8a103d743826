import {
  type Notification,
  notificationRoutes,
} from '@hakobicho/domain/contract/notifications/notifications';
import { getJstDay, getJstTime, getToday, type Instant } from '@hakobicho/domain/dates';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { mutateApi, useAction } from '../../api/mutations';
import { Box, Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatInstant } from '../../i18n/format';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/notifications';
import { useAccount } from '../../store/session';
import { getAppearance } from './appearance';
import { openTarget } from './openTarget';

function formatArrivalTime(createdAt: Instant): string {
  return getJstDay(createdAt) === getToday()
    ? `${tCommon('today')} ${getJstTime(createdAt)}`
    : formatInstant(createdAt);
}

/** Undefined for a user who has only one business. */
function useBusinessName(businessId: string): string | undefined {
  const memberships = useAccount()?.memberships ?? [];
  if (memberships.length < 2) return undefined;
  return memberships.find((membership) => membership.businessId === businessId)?.businessName;
}

export function NotificationCard({ notification }: { notification: Notification }): ReactNode {
  const { id, type, title, body, readAt, createdAt, businessId } = notification;
  const businessName = useBusinessName(businessId);
  const sendReadMark = (): Promise<null> => mutateApi(notificationRoutes.markRead, { params: { id } });
  const markRead = useAction(sendReadMark);
  const markReadSilently = useMutation({ mutationFn: sendReadMark });
  const appearance = getAppearance(type);
  const isUnread = readAt === null;

  function openDetails(): void {
    openTarget(notification);
    if (isUnread) markReadSilently.mutate();
  }

  return (
    <Card role="group" className="gap-0 p-0">
      <Touchable onPress={openDetails} className="flex-row items-start gap-3 p-4 pb-3">
        <IconTile name={appearance.name} tone={isUnread ? appearance.tone : 'muted'} size={40} />
        <Box className="flex-1 gap-1">
          <Text variant={isUnread ? 'strong' : 'body'}>{title}</Text>
          <Text className={['text-sm', !isUnread && 'text-muted']}>{body}</Text>
          <Text className="text-xs text-muted">
            {[formatArrivalTime(createdAt), businessName].filter(Boolean).join(' · ')}
          </Text>
        </Box>
        {isUnread && (
          <Box
            role="img"
            aria-label={t('unread')}
            className="mt-1.5 h-2.5 w-2.5 rounded-full bg-accent-solid"
          />
        )}
      </Touchable>
      <Row className="flex-wrap justify-end gap-0 border-t border-line px-1">
        {isUnread && (
          <Button
            label={t('markRead')}
            variant="text"
            disabled={markRead.isPending}
            onPress={markRead.mutate}
          />
        )}
        <Button label={t('seeDetails')} variant="text" onPress={openDetails} />
      </Row>
    </Card>
  );
}
