import { createContext, type ReactNode, useCallback, useContext, useEffect, useRef } from 'react';
import { type HostInstance, ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../ui/theme';
import { useFocusedInputScrolling } from '../../../ui/useFocusedInputScrolling';

/** A scroll offset below this height would cut through the first section's title. */
const SECTION_HEADER_HEIGHT = 44;

type ScrollIntoView = (element: HostInstance) => void;

const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

/** Returns a ref whose view is scrolled to the top of the panel each time `condition` becomes true. */
export function useScrollIntoViewWhen(condition: boolean) {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const ref = useRef<View>(null);
  const previousCondition = useRef(condition);
  useEffect(() => {
    if (condition && !previousCondition.current && ref.current) scrollIntoView?.(ref.current);
    previousCondition.current = condition;
  }, [condition, scrollIntoView]);
  return ref;
}

interface PanelScrollViewProps {
  isKeyboardVisible: boolean;
  children: ReactNode;
}

export function PanelScrollView({ isKeyboardVisible, children }: PanelScrollViewProps) {
  const { scrollViewRef, scrollViewProps, contentRef, contentProps } = useFocusedInputScrolling(
    isKeyboardVisible,
    SECTION_HEADER_HEIGHT,
  );

  const scrollIntoView = useCallback<ScrollIntoView>(
    (element) => {
      if (!contentRef.current) return;
      element.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
    },
    [contentRef, scrollViewRef],
  );

  return (
    <ScrollView ref={scrollViewRef} {...scrollViewProps}>
      <View ref={contentRef} {...contentProps} style={styles.content}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.lg },
});
