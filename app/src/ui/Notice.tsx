import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { Action } from './action';
import { Button } from './Button';
import { Icon } from './Icon';
import { STATUS_KINDS, type StatusKind } from './statusKinds';
import { Text } from './Text';
import { RADIUS, SPACING, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  kind: StatusKind;
  title: string;
  message?: string;
  icon?: LucideIcon;
  action?: Action;
}

/** A tinted card for an issue or a status. An error is announced when it appears. */
export function Notice({ kind, title, message, icon, action }: NoticeProps) {
  const { tones } = useTheme();
  const { tone, icon: defaultIcon } = STATUS_KINDS[kind];
  const isError = kind === 'error';
  useAnnouncement(isError ? title : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      <Icon icon={icon ?? defaultIcon} color={tones[tone].label} />
      <View style={styles.body}>
        <View accessible role={isError ? 'alert' : 'status'} style={styles.texts}>
          <Text variant="label" color={tone}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color="secondary">
              {message}
            </Text>
          ) : null}
        </View>
        {action && <Button {...action} variant="outline" size="small" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.md - 2 },
  body: { flex: 1, gap: SPACING.xs },
  texts: { gap: 2 },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginBottom: -SPACING.xs },
});
