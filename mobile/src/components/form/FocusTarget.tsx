import { type ReactNode, useImperativeHandle, useRef } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Box, type BoxProps } from '../Box';
import { useScrollToView, type ViewInstance } from '../ContentScrollView';

/**
 * react-hook-form calls `focus` on the first invalid field's ref. For a control that is not a text input,
 * pass `field.ref` as `fieldRef`, and that call scrolls this box into view.
 */
export function FocusTarget({ fieldRef, ...props }: BoxProps & { fieldRef?: RefCallBack }): ReactNode {
  const viewRef = useRef<ViewInstance>(null);
  const scrollToView = useScrollToView();
  useImperativeHandle(fieldRef, () => ({
    focus() {
      Keyboard.dismiss();
      if (viewRef.current) scrollToView?.(viewRef.current);
    },
  }));
  return <Box ref={viewRef} {...props} />;
}
