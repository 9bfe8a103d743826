import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/useTheme';
import { Box } from './Box';
import { ContentScrollView, type ScrollViewRef } from './ContentScrollView';
import { Header, type HeaderProps } from './Header';
import { useRefreshControl } from './useRefreshControl';

export const CONTENT_CLASSES = 'w-full max-w-160 gap-3 self-center p-4';

interface Props extends HeaderProps {
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the children scroll by themselves, as a list does. */
  isScrollable?: boolean;
  isRefreshable?: boolean;
  scrollRef?: ScrollViewRef;
}

export function Screen({
  footer,
  isScrollable = true,
  isRefreshable,
  scrollRef,
  children,
  ...header
}: PropsWithChildren<Props>): ReactNode {
  const { toStyle } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const refreshControl = useRefreshControl();
  return (
    // Android draws edge to edge and does not resize for the keyboard, so both platforms need padding.
    // The offset removes the bottom inset, which the keyboard covers.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={toStyle('flex-1 bg-page')}
    >
      <Header {...header} />
      {isScrollable ? (
        <ContentScrollView
          ref={scrollRef}
          tabIndex={0}
          refreshControl={isRefreshable ? refreshControl : undefined}
          contentContainerStyle={toStyle(CONTENT_CLASSES, 'pb-8')}
        >
          {children}
        </ContentScrollView>
      ) : (
        <Box className="flex-1">{children}</Box>
      )}
      <Box
        className={Boolean(footer) && 'border-t border-line bg-card'}
        style={{ paddingBottom: bottomInset }}
      >
        {Boolean(footer) && <Box className={[CONTENT_CLASSES, 'gap-2 py-3']}>{footer}</Box>}
      </Box>
    </KeyboardAvoidingView>
  );
}
