import type { BatchList } from '@label-designer/generator/batch/batchList';
import { Redirect } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStores } from '../../../AppContext';
import { createThemedStyles, RADIUS, SPACING, WIDE_PANEL_WIDTH } from '../../../ui/theme';
import { useIsWideLayout } from '../../../ui/useIsWideLayout';
import type { EditorDocument } from '../../editor/EditorDocument';
import { useDisposable } from '../useDisposable';
import { BedsPanel } from './BedsPanel';
import { BedsStore } from './BedsStore';
import { BedStage } from './BedStage';

const PHONE_PANEL_HEIGHT = 252;
const MAX_PANEL_SCALE = 1.3;

/** The list's labels on the printer's beds, from where they are exported. */
export const BedsScreen = observer(function BedsScreen() {
  const { document } = useStores().editor;
  if (!document?.batchList) return <Redirect href="/" />;
  return <BedsLayout document={document} list={document.batchList} />;
});

const BedsLayout = observer(function BedsLayout({
  document,
  list,
}: {
  document: EditorDocument;
  list: BatchList;
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  // A fixed height keeps the viewport's size, and so its drawing buffer, the same in every state.
  const panelHeight =
    PHONE_PANEL_HEIGHT * Math.min(MAX_PANEL_SCALE, Math.max(1, useWindowDimensions().fontScale));
  const { fonts, printer } = useStores();
  const design = document.params;
  const store = useDisposable(
    useCallback(
      () => new BedsStore({ design, list, fonts, getPrinter: () => printer.printer }),
      [design, list, fonts, printer],
    ),
  );

  return (
    <View style={[styles.screen, isWide && styles.wideScreen]}>
      {store && (
        <>
          <BedStage store={store} title={document.name} panelOverlap={isWide ? 0 : RADIUS.lg} />
          <View
            style={[
              isWide
                ? [styles.widePanel, { paddingTop: insets.top, paddingRight: insets.right }]
                : [styles.phonePanel, { height: panelHeight }],
              { paddingBottom: insets.bottom + SPACING.md },
            ]}
          >
            <BedsPanel store={store} />
          </View>
        </>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  wideScreen: { flexDirection: 'row' },
  phonePanel: {
    boxSizing: 'content-box',
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colors.background,
    boxShadow: shadow,
  },
  widePanel: { width: WIDE_PANEL_WIDTH, borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
