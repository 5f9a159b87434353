import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string }) {
  const { tones } = useTheme();
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon icon={CircleAlert} color={tones.red.label} size={16} />
      <Text variant="caption" color="red" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  message: { flexShrink: 1 },
});
