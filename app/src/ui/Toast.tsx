import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from './action';
import { Button } from './Button';
import { Icon } from './Icon';
import { STATUS_KINDS, type StatusKind } from './statusKinds';
import { Text } from './Text';
import { createThemedStyles, RADIUS, SPACING, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface ToastOptions {
  kind?: StatusKind;
  action?: Action;
}

interface ToastContent extends ToastOptions {
  message: string;
}

type ShowToast = (message: string, options?: ToastOptions) => void;

const CONFIRMATION_DURATION_MS = 3000;
/** For a toast that has to be read or acted on. */
const LONG_DURATION_MS = 7000;
/** Clears the tab bar and the Editor's buttons. */
const BOTTOM_OFFSET = 88;

const ShowToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useToast must be called inside a ToastHost');
  return showToast;
}

/** Shows one toast at a time above `children`. */
export function ToastHost({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const showToast = useCallback<ShowToast>((message, options) => setToast({ message, ...options }), []);

  useEffect(() => {
    if (!toast) return undefined;
    const isConfirmation = (toast.kind ?? 'success') === 'success' && !toast.action;
    const timer = setTimeout(
      () => setToast(null),
      isConfirmation ? CONFIRMATION_DURATION_MS : LONG_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ShowToastContext>
  );
}

function Toast({ message, kind = 'success', action, onDismiss }: ToastContent & { onDismiss: () => void }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const { icon, tone } = STATUS_KINDS[kind];
  useAnnouncement(message);
  return (
    <Animated.View
      entering={FadeIn}
      exiting={FadeOut}
      pointerEvents={action ? 'box-none' : 'none'}
      style={[styles.area, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <View style={styles.toast}>
        <Icon icon={icon} color={tones[tone].label} />
        <Text role="status" variant="label" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="plain"
            size="small"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  area: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center' },
  toast: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  message: { flexShrink: 1, paddingVertical: 14 },
}));
