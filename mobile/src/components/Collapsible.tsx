import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Box } from './Box';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  isInitiallyOpen?: boolean;
  /** Opens the card, so that an invalid field inside it is visible. */
  hasError?: boolean;
}

export function Collapsible({
  title,
  isInitiallyOpen = false,
  hasError,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (hasError && !isOpen) setIsOpen(true);
  return (
    <Card className="gap-0 py-0">
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="flex-row items-center gap-3 py-3.5"
      >
        <Text variant="strong" className="flex-1">
          {title}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {isOpen && <Box className="gap-3 pb-4">{children}</Box>}
    </Card>
  );
}
