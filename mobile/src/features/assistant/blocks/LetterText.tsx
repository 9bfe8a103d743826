import type { ReactNode } from 'react';
import { Box } from '../../../components/Box';
import { Text } from '../../../components/Text';

export function LetterText({ subject, body }: { subject: string; body: string }): ReactNode {
  return (
    <Box className="gap-2">
      <Text variant="strong" selectable className="border-b border-line pb-2">
        {subject}
      </Text>
      <Text selectable className="text-sm">
        {body}
      </Text>
    </Box>
  );
}
