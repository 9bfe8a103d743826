import type { PropsWithChildren, ReactNode } from 'react';
import { Box, type BoxProps, Row } from './Box';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const CARD_CLASSES = 'gap-3 rounded-2xl border border-line bg-card p-4 shadow-card';

export function Card({ className, ...props }: BoxProps): ReactNode {
  return <Box className={[CARD_CLASSES, className]} {...props} />;
}

/** A card that is a button when `onPress` is given. */
export function PressableCard({
  onPress,
  className,
  children,
}: Pick<BoxProps, 'className' | 'children'> & { onPress?: () => void }): ReactNode {
  if (!onPress) return <Card className={className}>{children}</Card>;
  return (
    <Touchable onPress={onPress} className={[CARD_CLASSES, className]}>
      {children}
    </Touchable>
  );
}

/** A heading, with an optional control beside it, above any content. */
export function Section({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>): ReactNode {
  return (
    <Box className="mt-2 gap-3">
      <Row className="justify-between">
        <Text variant="heading" role="heading" className="shrink">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Box>
  );
}
