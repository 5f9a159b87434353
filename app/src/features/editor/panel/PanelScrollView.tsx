import { createContext, type ReactNode, useCallback, useContext, useEffect, useRef } from 'react';
import { type HostInstance, ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../ui/theme';
import { computeScrollOffset } from './computeScrollOffset';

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

/**
 * Keeps the focused field near the top, so that its errors show under it. The keyboard resizes this
 * view at both ends, which `KeyboardAwareScrollView` cannot follow: it measures the field only once.
 */
export function PanelScrollView({ isKeyboardVisible, children }: PanelScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const frameHeight = useRef(0);
  const focusedInput = useRef<HostInstance | null>(null);

  const scrollIntoView = useCallback<ScrollIntoView>((element) => {
    if (!content.current) return;
    element.measureLayout(content.current, (_x, y) => scrollView.current?.scrollTo({ y }));
  }, []);

  function revealFocusedInput(animated: boolean) {
    if (!isKeyboardVisible || !content.current) return;
    focusedInput.current?.measureLayout(content.current, (_x, y, _width, height) =>
      scrollView.current?.scrollTo({ y: computeScrollOffset({ y, height }, frameHeight.current), animated }),
    );
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        frameHeight.current = nativeEvent.layout.height;
        revealFocusedInput(false);
      }}
      onContentSizeChange={() => revealFocusedInput(true)}
    >
      <View
        ref={content}
        collapsable={false}
        onFocus={({ target }) => {
          focusedInput.current = target;
          revealFocusedInput(true);
        }}
        onBlur={({ target }) => {
          if (focusedInput.current === target) focusedInput.current = null;
        }}
        style={styles.content}
      >
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.lg },
});
