import type { ChatMessage } from '@hakobicho/domain/contract/assistant/chat';
import { type ReactNode, useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { Box, Row } from '../../components/Box';
import { Notice } from '../../components/Notice';
import { CONTENT_CLASSES } from '../../components/Screen';
import { Spinner } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { t } from '../../i18n/messages/assistant';
import { tCommon } from '../../i18n/messages/common';
import { useTheme } from '../../theme/useTheme';
import { REPLY_BUBBLE_CLASSES } from './blocks/BlockView';
import { MessageView, RequestBubble } from './MessageView';
import type { Chat } from './useChat';

/** The space below the newest message, plus some above it. */
const MESSAGE_MARGINS = 32;

function RetryNotice({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(error)}
      action={{ label: tCommon('retry'), onPress: onRetry }}
    />
  );
}

function UnansweredRequest({
  text,
  error,
  onRetry,
}: NonNullable<Chat['unanswered']> & { onRetry: () => void }): ReactNode {
  return (
    <Box className="gap-3">
      <RequestBubble text={text} />
      {error ? (
        <RetryNotice error={error} onRetry={onRetry} />
      ) : (
        <Row className={[REPLY_BUBBLE_CLASSES, 'gap-2']}>
          <Spinner />
          <Text variant="caption">{t('answering')}</Text>
        </Row>
      )}
    </Box>
  );
}

export function MessageList({ chat }: { chat: Chat }): ReactNode {
  const { history, messages, unanswered, isSending, sendRequest } = chat;
  const { toStyle } = useTheme();
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const listHeightRef = useRef(0);
  const scrolledMessageIdRef = useRef<string>(null);

  useEffect(() => {
    if (isSending) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isSending]);

  /** The list is scrolled to its end, which would hide the figure and the period at the top of a tall answer. */
  function scrollToStartOnce(messageId: string, messageHeight: number): void {
    if (scrolledMessageIdRef.current === messageId || listHeightRef.current === 0) return;
    scrolledMessageIdRef.current = messageId;
    const offset = Math.max(0, messageHeight + MESSAGE_MARGINS - listHeightRef.current);
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  function loadOlderMessages(): void {
    if (history.hasNextPage && !history.isFetching && !history.isError) void history.fetchNextPage();
  }

  // The list is inverted, so its header is at the bottom of the screen.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <Box
          onLayout={({ nativeEvent }) => index === 0 && scrollToStartOnce(item.id, nativeEvent.layout.height)}
        >
          <MessageView message={item} onChoose={index === 0 && !isSending ? sendRequest : undefined} />
        </Box>
      )}
      onLayout={({ nativeEvent }) => (listHeightRef.current = nativeEvent.layout.height)}
      onEndReached={loadOlderMessages}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={toStyle(CONTENT_CLASSES, 'grow justify-end')}
      ListHeaderComponent={
        unanswered && <UnansweredRequest {...unanswered} onRetry={() => sendRequest(unanswered.text)} />
      }
      ListFooterComponent={
        <Box>
          {history.isFetchingNextPage && <Spinner />}
          {history.error && <RetryNotice error={history.error} onRetry={history.refetch} />}
        </Box>
      }
    />
  );
}
