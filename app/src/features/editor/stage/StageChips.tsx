import Ruler from 'lucide-react-native/icons/ruler';
import { observer } from 'mobx-react-lite';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { useEditor } from '../EditorContext';
import { StatusChip } from './StatusChip';

export const CHIPS_HEIGHT = MIN_TOUCH_SIZE + SPACING.sm;
/** The window width, in units of the text size, that both chips need for their full labels. */
const MIN_FULL_LABEL_WIDTH = 350;

export const StageChips = observer(function StageChips() {
  const { view } = useEditor();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <Chip
        isFloating
        role="switch"
        label={width / fontScale >= MIN_FULL_LABEL_WIDTH ? 'Show Dimensions' : 'Dimensions'}
        icon={Ruler}
        isSelected={view.showsDimensions}
        onPress={() => view.setShowsDimensions(!view.showsDimensions)}
      />
      <View style={styles.status}>
        <StatusChip />
      </View>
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
  status: { flexShrink: 0 },
});
