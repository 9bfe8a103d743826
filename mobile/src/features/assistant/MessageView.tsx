import type { ChatMessage } from '@hakobicho/domain/contract/assistant/chat';
import { memo, type ReactNode } from 'react';
import { Box, Row } from '../../components/Box';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ActionCard } from './ActionCard';
import { BlockView } from './blocks/BlockView';

export function RequestBubble({ text }: { text: string }): ReactNode {
  return (
    <Box className="max-w-[85%] self-end rounded-2xl rounded-br-md bg-accent-solid px-4 py-2.5">
      <Text selectable className="text-white">
        {text}
      </Text>
    </Box>
  );
}

export function getMessageText({ content }: ChatMessage): string {
  return content.flatMap((block) => (block.type === 'text' ? block.text : [])).join('\n');
}

interface Props {
  message: ChatMessage;
  /** Without it the message's choices are hidden, because they no longer apply. */
  onChoose?: (text: string) => void;
}

export const MessageView = memo(function MessageView({ message, onChoose }: Props): ReactNode {
  if (message.role === 'user') return <RequestBubble text={getMessageText(message)} />;
  const options = message.content.flatMap((block) => (block.type === 'choices' ? block.options : []));
  return (
    <Box className="gap-2">
      {message.content.map((block, index) => (
        <BlockView key={index} block={block} messageId={message.id} />
      ))}
      {onChoose && options.length > 0 && (
        <Row className="flex-wrap gap-2">
          {options.map(({ label, text }) => (
            <Touchable
              key={text}
              onPress={() => onChoose(text)}
              className="max-w-full rounded-3xl border border-line-strong px-3.5 py-1"
            >
              <Text variant="label" className="text-accent">
                {label}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
      {message.action && <ActionCard storedAction={message.action} />}
    </Box>
  );
});
