import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import {
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createThemedStyles, MAX_CONTENT_WIDTH, RADIUS, SPACING } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { useBackButton } from './useBackButton';
import { useFocusedInputScrolling } from './useFocusedInputScrolling';
import { useKeyboardHeight } from './useKeyboardHeight';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Drawn before the title. */
  leading?: ReactNode;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  isDismissible?: boolean;
  hasCloseButton?: boolean;
  children?: ReactNode;
}

export const SHEET_ANIMATION_DURATION_MS = 260;
const ANIMATION = { duration: SHEET_ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };
const SCRIM_OPACITY = 0.5;
/** The distance that a finger moves before the sheet decides whether it is being dragged. */
const DRAG_THRESHOLD: [number, number] = [-12, 12];

/**
 * A browser scrolls a box with hidden overflow to reach a focused control, which would displace a
 * sliding sheet. So the sheet is `detached`, which turns its own clipping off, and is clipped here.
 */
const CLIP_STYLE = { overflow: Platform.OS === 'web' ? 'clip' : 'hidden' } as ViewStyle;

/** Starts a browser's Tab order at the sheet. A field with `autoFocus` mounts later and takes over. */
function takeKeyboardFocus(view: View | null): void {
  if (Platform.OS === 'web') view?.focus();
}

/** The visible part of a `Sheet`: it slides in when mounted, and out when `isOpen` becomes `false`. */
export function SheetPanel({
  isOpen,
  onClose,
  title,
  subtitle,
  leading,
  footer,
  isDismissible = true,
  hasCloseButton = true,
  children,
}: SheetProps) {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const { scrollViewRef, scrollViewProps, contentRef, contentProps } = useFocusedInputScrolling(
    keyboardHeight > 0,
  );
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: (animatedIndex.get() + 1) * SCRIM_OPACITY }));

  function requestClose() {
    if (isOpen && isDismissible) onClose();
  }

  // React Native's types omit `onKeyDown`, which react-native-web passes to the browser.
  const browserProps = {
    onKeyDown: ({ key }: { key: string }) => key === 'Escape' && requestClose(),
  };

  useBackButton(isOpen, requestClose);
  useAnnouncement(title);
  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose();
  }, [isOpen]);

  return (
    <View
      aria-hidden={!isOpen}
      onAccessibilityEscape={requestClose}
      {...browserProps}
      style={[StyleSheet.absoluteFill, CLIP_STYLE, { pointerEvents: isOpen ? 'auto' : 'none' }]}
    >
      <View ref={takeKeyboardFocus} tabIndex={-1} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={keyboardHeight > 0 ? () => Keyboard.dismiss() : requestClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        backgroundComponent={null}
        handleComponent={null}
        enablePanDownToClose={isDismissible}
        detached
        enableOverDrag={false}
        activeOffsetY={DRAG_THRESHOLD}
        failOffsetX={DRAG_THRESHOLD}
        onClose={requestClose}
        style={{ marginHorizontal: Math.max(0, (windowSize.width - MAX_CONTENT_WIDTH) / 2) }}
      >
        <BottomSheetView>
          <View
            role="dialog"
            aria-label={title}
            aria-modal
            style={[
              styles.panel,
              {
                maxHeight: windowSize.height - insets.top - SPACING.md,
                paddingBottom: Math.max(keyboardHeight, insets.bottom),
              },
            ]}
          >
            <View style={styles.handle} />
            <View style={styles.header}>
              {leading}
              <View style={styles.titles}>
                <Text variant="title">{title}</Text>
                {subtitle ? (
                  <Text variant="caption" color="secondary" numberOfLines={2}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              {hasCloseButton && (
                <IconButton
                  icon={X}
                  label="Close"
                  variant="filled"
                  disabled={!isDismissible}
                  onPress={onClose}
                />
              )}
            </View>
            <ScrollView
              ref={scrollViewRef}
              {...scrollViewProps}
              alwaysBounceVertical={false}
              style={styles.scrollArea}
            >
              <View
                ref={contentRef}
                {...contentProps}
                style={[styles.content, { paddingBottom: footer ? SPACING.sm : SPACING.lg }]}
              >
                {children}
              </View>
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
          <View style={[styles.gapFiller, { height: windowSize.height }]} />
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

const PANEL_PADDING = 20;

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  panel: { borderTopLeftRadius: 28, borderTopRightRadius: 28, backgroundColor: colors.surface },
  // A panel shrinks at once but slides down afterwards, which would open a gap under it.
  gapFiller: { position: 'absolute', top: '100%', left: 0, right: 0, backgroundColor: colors.surface },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: PANEL_PADDING,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1 },
  scrollArea: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: SPACING.lg,
    paddingHorizontal: PANEL_PADDING,
    paddingTop: SPACING.xs,
  },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: PANEL_PADDING,
    paddingBottom: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
