import type { PropsWithChildren, ReactNode } from 'react';
import { Row } from '../Box';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface Props {
  title: string;
  /** The accessible name of the remove button. */
  removeLabel: string;
  onRemove: () => void;
}

/** The fields of one item in a field array. */
export function RemovableCard({
  title,
  removeLabel,
  onRemove,
  children,
}: PropsWithChildren<Props>): ReactNode {
  return (
    <Card role="group" aria-label={title}>
      <Row className="-my-2 -mr-2">
        <Text variant="strong" className="flex-1 text-accent">
          {title}
        </Text>
        <IconButton icon="close" color="muted" label={removeLabel} onPress={onRemove} />
      </Row>
      {children}
    </Card>
  );
}
