import {
  createContext,
  useCallback,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { SPACE } from 'theme/tokens';

/** Scrolls a field into view, now and whenever the keyboard resizes the scroll view. */
export const RevealFieldContext = createContext<(field: View | null) => void>(
  () => undefined,
);

interface Props {
  children: ReactNode;
}

const ScrollBody = ({ children }: Props): ReactElement => {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const activeFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealField = useCallback((field: View | null) => {
    activeFieldRef.current = field;
    if (!field || !contentRef.current) return;
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + SPACE.md - viewport.height;
      const maxOffset = Math.max(0, top - SPACE.md);
      const offset = Math.min(Math.max(viewport.offset, minOffset), maxOffset);
      if (offset !== viewport.offset)
        scrollRef.current?.scrollTo({ y: offset });
    });
  }, []);

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    viewportRef.current.height = nativeEvent.layout.height;
    revealField(activeFieldRef.current);
  };

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps='handled'
      scrollEventThrottle={32}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
});

export default ScrollBody;
