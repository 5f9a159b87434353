import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';

/** In a narrower window, at the normal text size, the button's label would crowd out the design's name. */
const MIN_WIDTH_FOR_LABEL = 375;

export function RetryButton({ designName, onPress }: { designName: string; onPress: () => void }) {
  const { width, fontScale } = useWindowDimensions();
  const accessibleName = `Retry syncing ${designName}`;
  if (width / fontScale < MIN_WIDTH_FOR_LABEL) {
    return <IconButton icon={RotateCw} label={accessibleName} variant="filled" onPress={onPress} />;
  }
  return (
    <Button
      label="Retry"
      aria-label={accessibleName}
      icon={RotateCw}
      variant="outline"
      size="small"
      tone="red"
      onPress={onPress}
    />
  );
}
