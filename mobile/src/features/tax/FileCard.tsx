import type { FileReply } from '@hakobicho/domain/contract/route';
import type { PropsWithChildren, ReactNode } from 'react';
import { Box, Row } from '../../components/Box';
import { Card } from '../../components/Card';
import { FileActions } from '../../components/FileActions';
import { IconTile } from '../../components/Icon';
import { Text } from '../../components/Text';

interface Props {
  title: string;
  subtitle?: string;
  isPdf: boolean;
  fetchFile: () => Promise<FileReply>;
}

export function FileCard({
  title,
  subtitle,
  isPdf,
  fetchFile,
  children,
}: PropsWithChildren<Props>): ReactNode {
  return (
    <Card role="group" aria-label={title}>
      <Row>
        <IconTile name={isPdf ? 'document-text-outline' : 'code-download-outline'} size={40} />
        <Box className="flex-1">
          <Text variant="strong">{title}</Text>
          {subtitle !== undefined && <Text className="text-xs text-muted">{subtitle}</Text>}
        </Box>
      </Row>
      {children}
      <FileActions fetchFile={fetchFile} isPrintable={isPdf} />
    </Card>
  );
}
