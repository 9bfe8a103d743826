import { type ChatMessage, chatRoutes } from '@hakobicho/domain/contract/assistant/chat';
import { type UseInfiniteQueryResult, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo } from 'react-native';
import { callApi } from '../../api/client';
import { useAction } from '../../api/mutations';
import { useApiList } from '../../api/queries';
import { getLanguage } from '../../i18n/defineMessages';
import { getMessageText } from './MessageView';

interface OutgoingRequest {
  id: string;
  text: string;
}

export interface Chat {
  history: UseInfiniteQueryResult<ChatMessage[]>;
  /** Newest first. */
  messages: ChatMessage[];
  /** The request that is in flight, or that failed with `error`. */
  unanswered: { text: string; error: Error | null } | undefined;
  isSending: boolean;
  sendRequest: (text: string) => void;
  clearHistory: () => void;
}

export function useChat(): Chat {
  const history = useApiList(chatRoutes.list, {});
  const sending = useMutation({
    mutationFn: (request: OutgoingRequest) =>
      callApi(chatRoutes.send, { body: { ...request, language: getLanguage() } }),
    onSuccess(reply) {
      AccessibilityInfo.announceForAccessibility(getMessageText(reply));
      void history.refetch();
    },
  });
  const clearing = useAction(async () => {
    await callApi(chatRoutes.clear, {});
    sending.reset();
    await history.refetch();
  });
  const { variables: request, data: reply, error } = sending;
  const stored = history.data ?? [];
  const unstoredRequest = stored.some(({ id }) => id === request?.id) ? undefined : request;

  // The reply is shown before the history has been refetched.
  const unstored: ChatMessage[] =
    unstoredRequest && reply
      ? [
          reply,
          {
            ...reply,
            id: unstoredRequest.id,
            role: 'user',
            content: [{ type: 'text', text: unstoredRequest.text }],
            action: null,
          },
        ]
      : [];

  return {
    history,
    messages: [...unstored, ...stored],
    unanswered: unstoredRequest && !reply ? { text: unstoredRequest.text, error } : undefined,
    isSending: sending.isPending,
    clearHistory: () => clearing.mutate(),
    sendRequest(text) {
      // A retry keeps its id, so a request that did arrive is not answered twice.
      const isRetry = error !== null && unstoredRequest?.text === text;
      sending.mutate(isRetry ? unstoredRequest : { id: randomUUID(), text });
    },
  };
}
