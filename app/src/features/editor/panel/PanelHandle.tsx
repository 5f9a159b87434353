import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createThemedStyles, RADIUS } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useEditor } from '../EditorContext';

const SWIPE_DISTANCE = 8;

/** A tap or a swipe moves the panel between its two heights. */
export const PanelHandle = observer(function PanelHandle() {
  const styles = useStyles();
  const { view } = useEditor();
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
        .onStart(({ velocityY }) => view.setPanelExpanded(velocityY < 0)),
    [view],
  );
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false}>
        <Touchable
          aria-label="More room for settings"
          aria-expanded={view.isPanelExpanded}
          hitSlop={{ top: 12, bottom: 12 }}
          onPress={() => view.setPanelExpanded(!view.isPanelExpanded)}
          style={styles.touchArea}
        >
          <View style={styles.handle} />
        </Touchable>
      </View>
    </GestureDetector>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  touchArea: { height: 20, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 36, height: 4, borderRadius: RADIUS.full, backgroundColor: colors.outline },
}));
