import { ActivityIndicator } from 'react-native';
import { useTheme } from './theme';

/** `label` is the accessible name. */
export function Spinner({ label }: { label: string }) {
  const { colors } = useTheme();
  return <ActivityIndicator accessible role="progressbar" aria-label={label} color={colors.secondaryText} />;
}
