import { observer } from 'mobx-react-lite';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, RADIUS, SPACING, WIDE_PANEL_WIDTH } from '../../ui/theme';
import { useIsWideLayout } from '../../ui/useIsWideLayout';
import { useKeyboardHeight } from '../../ui/useKeyboardHeight';
import { computeStageLayout } from './computeStageLayout';
import { useEditor } from './EditorContext';
import { ActionBar } from './panel/ActionBar';
import { PanelHandle } from './panel/PanelHandle';
import { PanelScrollView } from './panel/PanelScrollView';
import { Settings } from './panel/Settings';
import { EditorHeader, HEADER_HEIGHT } from './stage/EditorHeader';
import { EditorViewport } from './stage/EditorViewport';
import { CHIPS_HEIGHT, StageChips } from './stage/StageChips';
import { StageMessages } from './stage/StageMessages';

/** The viewport continues behind the panel's rounded corners. */
const PANEL_OVERLAP = RADIUS.lg;
/** The part of a wide window's height that stays clear above the model, and again below it. */
const WIDE_MARGIN_SHARE = 0.14;
const RESIZE_ANIMATION = { duration: 250 };

export function EditorLayout() {
  const styles = useStyles();
  const keyboardHeight = useKeyboardHeight();
  const isWide = useIsWideLayout();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, isWide && styles.wideScreen]}>
      {isWide ? (
        <WideStage keyboardHeight={keyboardHeight} />
      ) : (
        <PhoneStage keyboardHeight={keyboardHeight} />
      )}
      <View
        style={
          isWide
            ? [styles.widePanel, { paddingTop: insets.top + SPACING.md, paddingRight: insets.right }]
            : styles.phonePanel
        }
      >
        {!isWide && <PanelHandle />}
        <PanelScrollView isKeyboardVisible={keyboardHeight > 0}>
          <Settings />
        </PanelScrollView>
        <ActionBar isKeyboardVisible={keyboardHeight > 0} />
        <KeyboardSpacer />
      </View>
    </View>
  );
}

function KeyboardSpacer() {
  // The library's `height` is a translation: negative while the keyboard is up.
  const { height } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: -height.get() }));
  return <Animated.View style={style} />;
}

const PhoneStage = observer(function PhoneStage({ keyboardHeight }: { keyboardHeight: number }) {
  const styles = useStyles();
  const { view } = useEditor();
  const insets = useSafeAreaInsets();
  const headerBottom = insets.top + HEADER_HEIGHT;
  const { fullHeight, visibleHeight } = computeStageLayout({
    windowHeight: useWindowDimensions().height,
    keyboardHeight,
    headerBottom,
    isPanelExpanded: view.isPanelExpanded,
  });
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(visibleHeight, RESIZE_ANIMATION) }));
  const viewportHeight = fullHeight + PANEL_OVERLAP;
  const showsChips = visibleHeight === fullHeight;
  return (
    <Animated.View style={[{ paddingTop: insets.top }, heightStyle]}>
      <View style={[styles.phoneViewport, { height: viewportHeight }]}>
        <EditorViewport
          insetTop={headerBottom}
          insetBottom={viewportHeight - visibleHeight + (showsChips ? CHIPS_HEIGHT : 0)}
        />
      </View>
      <EditorHeader />
      <StageMessages />
      {showsChips && <StageChips />}
    </Animated.View>
  );
});

function WideStage({ keyboardHeight }: { keyboardHeight: number }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(keyboardHeight, insets.bottom) + SPACING.sm;
  const margin = (useWindowDimensions().height - keyboardHeight) * WIDE_MARGIN_SHARE;
  return (
    <View style={[styles.wideStage, { paddingTop: insets.top, paddingLeft: insets.left, paddingBottom }]}>
      <View style={StyleSheet.absoluteFill}>
        <EditorViewport
          insetTop={insets.top + HEADER_HEIGHT + margin}
          insetBottom={paddingBottom + CHIPS_HEIGHT + margin}
        />
      </View>
      <EditorHeader />
      <StageMessages />
      <StageChips />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  wideScreen: { flexDirection: 'row' },
  phoneViewport: { position: 'absolute', top: 0, left: 0, right: 0 },
  phonePanel: {
    flex: 1,
    borderTopLeftRadius: PANEL_OVERLAP,
    borderTopRightRadius: PANEL_OVERLAP,
    backgroundColor: colors.background,
    boxShadow: shadow,
  },
  wideStage: { flex: 1 },
  widePanel: { width: WIDE_PANEL_WIDTH, borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
