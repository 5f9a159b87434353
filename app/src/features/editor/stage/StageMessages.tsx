import CloudOff from 'lucide-react-native/icons/cloud-off';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../../AppContext';
import { Chip } from '../../../ui/Chip';
import { Spinner } from '../../../ui/Spinner';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { useToast } from '../../../ui/Toast';
import { useDocumentValue, useEditor } from '../EditorContext';
import { BuildFailureNotice } from './BuildFailureNotice';
import { HiddenErrorBanner } from './HiddenErrorBanner';

const OFFLINE_MESSAGE = 'You can keep editing and exporting. Saves sync once you’re back online.';

/** Everything that can appear over the model, between the header and the chips. */
export function StageMessages() {
  return (
    <View style={styles.area}>
      <EmptyStageMessage />
      <Indicators />
      <BuildFailure />
      <HiddenErrorBanner />
    </View>
  );
}

const EmptyStageMessage = observer(function EmptyStageMessage() {
  const state = useDocumentValue(({ preview }) => {
    if (preview.model || preview.hasFailed) return null;
    return preview.errors.length > 0 ? 'invalid' : 'loading';
  });
  if (!state) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.center]}>
      {state === 'loading' && <Spinner label="Building the model" />}
      <Text color="secondary" align="center">
        {state === 'loading' ? 'Building your design…' : 'Your model appears once the error is fixed.'}
      </Text>
    </View>
  );
});

const Indicators = observer(function Indicators() {
  const { network } = useStores();
  const { view } = useEditor();
  const showToast = useToast();
  const isRebuilding = useDocumentValue(({ preview }) => preview.isSlow && preview.model !== null);
  return (
    <View style={styles.indicators}>
      {!network.isOnline && (
        <Chip
          isFloating
          label="Offline"
          icon={CloudOff}
          tone="neutral"
          onPress={() => showToast(OFFLINE_MESSAGE, { kind: 'info' })}
        />
      )}
      {view.showsOneNozzle && (
        <Chip
          isFloating
          isSelected
          role="switch"
          label="One nozzle"
          icon={X}
          onPress={() => view.setShowsOneNozzle(false)}
        />
      )}
      {isRebuilding && (
        <View style={styles.spinner}>
          <Spinner label="Updating the model" />
        </View>
      )}
    </View>
  );
});

const BuildFailure = observer(function BuildFailure() {
  const { preview } = useEditor().document;
  return preview.hasFailed && <BuildFailureNotice preview={preview} />;
});

const styles = StyleSheet.create({
  area: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xs,
    pointerEvents: 'box-none',
  },
  center: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    pointerEvents: 'none',
  },
  indicators: {
    position: 'absolute',
    top: 0,
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  spinner: { padding: SPACING.md },
});
