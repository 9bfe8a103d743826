import type { ChatBlock } from '@hakobicho/domain/contract/assistant/blocks';
import { chatRoutes } from '@hakobicho/domain/contract/assistant/chat';
import type { ReactNode } from 'react';
import { callApi } from '../../../api/client';
import { Box, Row } from '../../../components/Box';
import { Card } from '../../../components/Card';
import { FileActions } from '../../../components/FileActions';
import { IconTile } from '../../../components/Icon';
import { Text } from '../../../components/Text';

export function FileBlock({ name, format, messageId }: ChatBlock<'file'> & { messageId: string }): ReactNode {
  const isPdf = format === 'pdf';
  return (
    <Card>
      <Row>
        <IconTile
          name={isPdf ? 'document-text-outline' : 'grid-outline'}
          tone={isPdf ? 'accent' : 'success'}
        />
        <Box className="flex-1">
          <Text className="text-sm font-bold">{name}</Text>
          <Text variant="caption">{format.toUpperCase()}</Text>
        </Box>
      </Row>
      <FileActions
        isPrintable={isPdf}
        fetchFile={() => callApi(chatRoutes.file, { params: { id: messageId } })}
      />
    </Card>
  );
}
