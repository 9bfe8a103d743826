import type { ReactNode } from 'react';
import { Box, Row } from './Box';
import { PressableCard } from './Card';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A badge or an amount, opposite the title. */
  trailing?: ReactNode;
  /** A caption and a bold value, below a divider. */
  footer?: { label: string; value: string };
  onPress?: () => void;
}

/** One row of a list. */
export function RecordCard({ title, subtitle, leading, trailing, footer, onPress }: Props): ReactNode {
  return (
    <PressableCard onPress={onPress}>
      <Row>
        {leading}
        <Box className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
        </Box>
        {trailing}
      </Row>
      {footer && (
        <Row className="flex-wrap justify-between gap-y-0 border-t border-line pt-3">
          <Text variant="caption" className="shrink">
            {footer.label}
          </Text>
          <Text variant="heading" className="shrink">
            {footer.value}
          </Text>
        </Row>
      )}
    </PressableCard>
  );
}
