import type { InquiryMessage } from '@hakobicho/domain/contract/team/inquiries';
import type { ReactNode } from 'react';
import { Box } from '../../components/Box';
import { Text } from '../../components/Text';
import { formatInstant } from '../../i18n/format';
import { useAccount } from '../../store/session';

export function MessageBubble({
  message,
  senderName,
}: {
  message: InquiryMessage;
  senderName: string;
}): ReactNode {
  const isOwn = useAccount()?.id === message.userId;
  return (
    <Box className={['max-w-[85%] gap-1', isOwn ? 'items-end self-end' : 'items-start self-start']}>
      <Box
        className={[
          'max-w-full rounded-2xl px-4 py-2.5',
          isOwn ? 'rounded-br bg-accent-solid' : 'rounded-bl bg-quiet',
        ]}
      >
        <Text selectable className={isOwn && 'text-white'}>
          {message.body}
        </Text>
      </Box>
      <Text className="text-xs text-muted">{`${senderName}・${formatInstant(message.sentAt)}`}</Text>
    </Box>
  );
}
