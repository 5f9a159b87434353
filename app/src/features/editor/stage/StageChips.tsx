import Ruler from 'lucide-react-native/icons/ruler';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { useEditor } from '../EditorContext';
import { StatusChip } from './StatusChip';

export const CHIPS_HEIGHT = MIN_TOUCH_SIZE + SPACING.sm;

export const StageChips = observer(function StageChips() {
  const { view } = useEditor();
  return (
    <View style={styles.row}>
      <Chip
        isFloating
        role="switch"
        label="Show Dimensions"
        icon={Ruler}
        isSelected={view.showsDimensions}
        onPress={() => view.setShowsDimensions(!view.showsDimensions)}
      />
      <StatusChip />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    height: CHIPS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
});
