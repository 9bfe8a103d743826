import type { ReactNode } from 'react';
import { Box } from './Box';
import { Text } from './Text';

export function Avatar({ name }: { name: string }): ReactNode {
  return (
    <Box aria-hidden className="h-12 w-12 items-center justify-center rounded-full bg-accent-wash">
      <Text variant="title" allowFontScaling={false} className="text-accent">
        {Array.from(name)[0]}
      </Text>
    </Box>
  );
}
