import type { ChatBlock } from '@hakobicho/domain/contract/assistant/blocks';
import type { ReactNode } from 'react';
import { Box } from '../../../components/Box';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { UpgradeCard } from '../../billing/UpgradeCard';
import { useFeatureGate } from '../../billing/useFeatureGate';
import { ChartBlock } from './ChartBlock';
import { FileBlock } from './FileBlock';
import { LetterText } from './LetterText';
import { NumbersBlock } from './NumbersBlock';
import { TableBlock } from './TableBlock';

export const REPLY_BUBBLE_CLASSES = 'max-w-[92%] self-start rounded-2xl rounded-tl-md bg-quiet px-4 py-3';

function TextBlock({ text, conditions }: ChatBlock<'text'>): ReactNode {
  return (
    <Box className={[REPLY_BUBBLE_CLASSES, 'gap-1']}>
      <Text selectable>{text}</Text>
      {conditions !== undefined && <Text className="text-xs text-muted">{conditions}</Text>}
    </Box>
  );
}

/** Disappears from the history once the plan includes the feature. */
function UpgradeBlock(): ReactNode {
  return useFeatureGate('assistant_writes').isAvailable ? null : <UpgradeCard feature="assistant_writes" />;
}

export function BlockView({ block, messageId }: { block: ChatBlock; messageId: string }): ReactNode {
  switch (block.type) {
    case 'text':
      return <TextBlock {...block} />;
    case 'numbers':
      return <NumbersBlock {...block} />;
    case 'chart':
      return <ChartBlock {...block} />;
    case 'table':
      return <TableBlock {...block} />;
    case 'file':
      return <FileBlock {...block} messageId={messageId} />;
    case 'letter':
      return (
        <Card>
          <LetterText {...block} />
        </Card>
      );
    case 'upgrade':
      return <UpgradeBlock />;
    case 'choices':
      // `MessageView` renders these, for the latest message only.
      return null;
  }
}
