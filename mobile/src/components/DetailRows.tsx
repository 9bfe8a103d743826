import type { ReactNode } from 'react';
import { Box, Row } from './Box';
import { Text } from './Text';

export interface DetailRow {
  label: string;
  /** A row without a value is omitted. */
  value: string | null | undefined;
  isTotal?: boolean;
}

export function DetailRows({ rows }: { rows: DetailRow[] }): ReactNode {
  return (
    <Box className="gap-2">
      {rows
        .filter(({ value }) => value)
        .map(({ label, value, isTotal }, index) => (
          <Row
            key={index}
            className={['items-baseline', isTotal && index > 0 && 'border-t border-line pt-2']}
          >
            <Text variant={isTotal ? 'strong' : 'caption'} className="max-w-1/2">
              {label}
            </Text>
            <Text variant={isTotal ? 'title' : 'body'} selectable className="flex-1 text-right">
              {value}
            </Text>
          </Row>
        ))}
    </Box>
  );
}
