import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createThemedStyles, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from './theme';

interface ScreenProps {
  title?: string;
  onBack?: () => void;
  backIcon?: LucideIcon;
  backLabel?: string;
  /** A control at the right end of the header. */
  action?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** If `false`, the children fill the screen without padding and bring their own list. */
  isScrollable?: boolean;
  maxWidth?: number;
  children: ReactNode;
}

/** Room under a focused field for its error, a link and the button that follow it. */
const KEYBOARD_CLEARANCE = 150;

export function Screen({
  title,
  onBack,
  backIcon = ChevronLeft,
  backLabel = 'Back',
  action,
  footer,
  isScrollable = true,
  maxWidth = MAX_CONTENT_WIDTH,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const columnStyle = [styles.column, { maxWidth }];

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[columnStyle, styles.header]}>
        {onBack && <IconButton icon={backIcon} label={backLabel} onPress={onBack} />}
        <View style={styles.fill}>
          {title ? <Text variant={onBack ? 'title' : 'largeTitle'}>{title}</Text> : null}
        </View>
        {action}
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footer ? footerHeight + SPACING.lg : KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[
            columnStyle,
            styles.content,
            { paddingBottom: SPACING.xl + (footer ? 0 : insets.bottom) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[columnStyle, styles.fill]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footerBar, { paddingBottom: insets.bottom }]}
        >
          <View style={[columnStyle, styles.footer]}>{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  header: {
    minHeight: MIN_TOUCH_SIZE + SPACING.md + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
