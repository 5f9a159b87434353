import type { PlacedLabel } from '@label-designer/generator/export/placedLabel';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStores } from '../../../AppContext';
import { goBack } from '../../../ui/goBack';
import { IconButton } from '../../../ui/IconButton';
import { Spinner } from '../../../ui/Spinner';
import { Text } from '../../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { Viewport } from '../../viewport/Viewport';
import { formatCount } from '../../../ui/formatCount';
import type { BedsStore } from './BedsStore';

interface BedStageProps {
  store: BedsStore;
  title: string;
  /** How far the viewport continues behind the panel's rounded corners. */
  panelOverlap: number;
}

const BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;

function describeBed(labels: PlacedLabel[] | null): string {
  if (!labels) return 'An empty print bed';
  const range =
    labels.length === 1 ? labels[0].name : `from ${labels[0].name} to ${labels[labels.length - 1].name}`;
  return `A print bed with ${formatCount(labels.length, 'label')}, ${range}`;
}

/** The 3D view of one bed, with the header above it and the pager below. */
export const BedStage = observer(function BedStage({ store, title, panelOverlap }: BedStageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { bedWidthMm, bedDepthMm } = useStores().printer.printer;
  const { state, bedLabels } = store;
  const plan = state.status === 'ready' ? state.batch.plan : null;
  const hasPager = plan !== null && plan.beds.length > 1;
  const labels = useMemo(
    () =>
      (bedLabels ?? []).map(({ model, offsetXMm, offsetYMm }) => ({ model, xMm: offsetXMm, yMm: offsetYMm })),
    [bedLabels],
  );

  return (
    <View style={[styles.stage, { paddingTop: insets.top, paddingLeft: insets.left }]}>
      <View style={[styles.viewport, { bottom: -panelOverlap }]}>
        <Viewport
          content={{
            kind: 'bed',
            widthMm: bedWidthMm,
            depthMm: bedDepthMm,
            labels,
            reservedAreas: plan?.layout.reservedAreas,
          }}
          description={describeBed(bedLabels)}
          insets={{ top: insets.top + BAR_HEIGHT, bottom: panelOverlap + (hasPager ? BAR_HEIGHT : 0) }}
        />
      </View>
      <View style={styles.bar}>
        <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
        <View style={styles.titles}>
          <Text role="heading" variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {`On a ${bedWidthMm} × ${bedDepthMm} mm bed`}
          </Text>
        </View>
        {plan && !bedLabels && <Spinner label="Building this bed" />}
      </View>
      {hasPager && (
        <BedPager store={store} bedCount={plan.beds.length} labelCount={plan.beds[store.bedIndex].length} />
      )}
    </View>
  );
});

interface BedPagerProps {
  store: BedsStore;
  bedCount: number;
  labelCount: number;
}

const BedPager = observer(function BedPager({ store, bedCount, labelCount }: BedPagerProps) {
  const styles = useStyles();
  const { bedIndex } = store;
  const caption = `Bed ${bedIndex + 1} of ${bedCount} · ${formatCount(labelCount, 'label')}`;
  useAnnouncement(caption);
  return (
    <View style={styles.pager}>
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label="Previous bed"
        disabled={bedIndex === 0}
        onPress={() => void store.showBed(bedIndex - 1)}
      />
      <Text variant="captionStrong" maxFontSizeMultiplier={1.2} style={styles.pagerCaption}>
        {caption}
      </Text>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label="Next bed"
        disabled={bedIndex === bedCount - 1}
        onPress={() => void store.showBed(bedIndex + 1)}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  stage: { flex: 1, justifyContent: 'space-between' },
  viewport: { position: 'absolute', top: 0, left: 0, right: 0 },
  bar: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  titles: { flex: 1, paddingLeft: 2 },
  pager: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  pagerCaption: { fontVariant: ['tabular-nums'] },
}));
