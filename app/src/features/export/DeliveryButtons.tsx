import { StyleSheet, View } from 'react-native';
import { useServices } from '../../AppContext';
import type { DeliveryTarget } from '../../services/FileDelivery';
import { Button } from '../../ui/Button';
import { SPACING } from '../../ui/theme';
import { TARGET_BUTTONS } from './deliveryTargets';

interface DeliveryButtonsProps {
  onPress: (target: DeliveryTarget) => void;
  isDisabled?: boolean;
  /** If defined, the primary button shows this label and a spinner, and no button can be pressed. */
  busyLabel?: string;
}

/** A button for each way in which this platform can deliver a file. */
export function DeliveryButtons({ onPress, isDisabled = false, busyLabel }: DeliveryButtonsProps) {
  const [primaryTarget, ...otherTargets] = useServices().fileDelivery.targets;
  const isBusy = busyLabel !== undefined;
  return (
    <View style={styles.buttons}>
      <Button
        icon={TARGET_BUTTONS[primaryTarget].icon}
        label={busyLabel ?? TARGET_BUTTONS[primaryTarget].label}
        isBusy={isBusy}
        disabled={isDisabled}
        onPress={() => onPress(primaryTarget)}
      />
      {otherTargets.map((target) => (
        <Button
          key={target}
          icon={TARGET_BUTTONS[target].icon}
          label={TARGET_BUTTONS[target].label}
          variant="secondary"
          disabled={isDisabled || isBusy}
          onPress={() => onPress(target)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
});
