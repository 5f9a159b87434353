import { useRef } from 'react';
import type { HostInstance, ScrollView, ScrollViewProps, View, ViewProps } from 'react-native';
import { computeScrollOffset } from './computeScrollOffset';

/**
 * Keeps the focused input near the top of a scroll view that the keyboard resizes, so that its errors
 * show under it. `KeyboardAwareScrollView` cannot follow such a view: it measures the input only once.
 * `contentProps` belong on the scroll view's only child. It scrolls to no less than `minOffset`.
 */
export function useFocusedInputScrolling(isKeyboardVisible: boolean, minOffset = 0) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const frameHeight = useRef(0);
  const focusedInput = useRef<HostInstance | null>(null);

  function revealFocusedInput(animated: boolean) {
    if (!isKeyboardVisible || !contentRef.current) return;
    focusedInput.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const offset = computeScrollOffset({ y, height }, frameHeight.current, minOffset);
      scrollViewRef.current?.scrollTo({ y: offset, animated });
    });
  }

  const scrollViewProps: ScrollViewProps = {
    keyboardShouldPersistTaps: 'handled',
    onLayout({ nativeEvent }) {
      frameHeight.current = nativeEvent.layout.height;
      revealFocusedInput(false);
    },
    onContentSizeChange: () => revealFocusedInput(true),
  };
  const contentProps: ViewProps = {
    collapsable: false,
    onFocus({ target }) {
      focusedInput.current = target;
      revealFocusedInput(true);
    },
    onBlur({ target }) {
      if (focusedInput.current === target) focusedInput.current = null;
    },
  };
  return { scrollViewRef, scrollViewProps, contentRef, contentProps };
}
