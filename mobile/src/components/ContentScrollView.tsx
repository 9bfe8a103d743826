import {
  type ComponentRef,
  createContext,
  type ReactNode,
  type RefObject,
  use,
  useCallback,
  useRef,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

const TOP_MARGIN = 16;

export type ViewInstance = ComponentRef<typeof View>;
export type ScrollViewRef = RefObject<ComponentRef<typeof ScrollView> | null>;
type ScrollToView = (view: ViewInstance) => void;

const ScrollContext = createContext<ScrollToView | undefined>(undefined);

/** Undefined outside a `ContentScrollView`. */
export const useScrollToView = (): ScrollToView | undefined => use(ScrollContext);

/** The scrolling body of a screen or a sheet. Descendants scroll it with `useScrollToView`. */
export function ContentScrollView({ ref, ...props }: ScrollViewProps & { ref?: ScrollViewRef }): ReactNode {
  const defaultRef: ScrollViewRef = useRef(null);
  const scrollRef = ref ?? defaultRef;
  const scrollToView = useCallback(
    (view: ViewInstance) => {
      const contentView = scrollRef.current?.getInnerViewRef();
      if (!contentView) return;
      view.measureLayout(contentView, (_, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - TOP_MARGIN) }),
      );
    },
    [scrollRef],
  );
  return (
    <ScrollContext value={scrollToView}>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" {...props} />
    </ScrollContext>
  );
}
