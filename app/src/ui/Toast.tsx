import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from './action';
import { Icon } from './Icon';
import { STATUS_KINDS, type StatusKind } from './statusKinds';
import { Text } from './Text';
import { DARK_THEME, MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme';
import { Touchable } from './Touchable';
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

/** A toast is dark in both themes, so that it stands out from the cards under it. */
const { colors, tones, shadow } = DARK_THEME;

function Toast({ message, kind = 'success', action, onDismiss }: ToastContent & { onDismiss: () => void }) {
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
          <Touchable
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="label" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center' },
  toast: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.field,
    boxShadow: shadow,
  },
  message: { flexShrink: 1, paddingVertical: 14, color: colors.text },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginLeft: SPACING.sm,
  },
  actionLabel: { color: colors.accent },
});
