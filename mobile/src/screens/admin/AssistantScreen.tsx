import { type ReactNode, useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { QueryFallback } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Composer } from '../../features/assistant/Composer';
import { MessageList } from '../../features/assistant/MessageList';
import { ChatWelcome, Suggestions } from '../../features/assistant/Suggestions';
import { useChat } from '../../features/assistant/useChat';
import { t } from '../../i18n/messages/assistant';
import { tCommon } from '../../i18n/messages/common';
import { useIsOnline } from '../../services/connectivity';
import { requestConfirmation } from '../../store/confirmation';
import { useMembership } from '../../store/session';

function ChatScreen(): ReactNode {
  const chat = useChat();
  const { history, messages, unanswered, isSending, sendRequest } = chat;
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasConversation = messages.length > 0 || unanswered !== undefined;
  const isSuggestionDisabled = !isOnline || isSending;

  function confirmClearing(): void {
    requestConfirmation({
      title: t('clearTitle'),
      message: t('clearMessage'),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
      onConfirm: chat.clearHistory,
    });
  }

  function sendSuggestion(text: string): void {
    setIsSheetVisible(false);
    sendRequest(text);
  }

  function renderContent(): ReactNode {
    if (hasConversation) return <MessageList chat={chat} />;
    // Offline, the composer already says that a connection is needed.
    if (!history.data && isOnline) return <QueryFallback query={history} />;
    return <ChatWelcome onSelect={sendRequest} disabled={isSuggestionDisabled} />;
  }

  return (
    <Screen
      title={tCommon('tabAssistant')}
      isScrollable={!hasConversation}
      headerLeft={
        hasConversation && (
          <IconButton icon="bulb-outline" label={t('suggestions')} onPress={() => setIsSheetVisible(true)} />
        )
      }
      headerRight={
        hasConversation && (
          <IconButton icon="trash-outline" label={t('clearHistory')} onPress={confirmClearing} />
        )
      }
      footer={<Composer isSending={isSending} onSend={sendRequest} />}
    >
      {renderContent()}
      {isSheetVisible && (
        <Sheet title={t('suggestions')} onClose={() => setIsSheetVisible(false)}>
          <Suggestions onSelect={sendSuggestion} disabled={isSuggestionDisabled} />
        </Sheet>
      )}
    </Screen>
  );
}

/** Keyed by business, so that a draft or a reply never carries over to another one. */
export function AssistantScreen(): ReactNode {
  return <ChatScreen key={useMembership()?.businessId} />;
}
