import type { BatchList, LetterSizing } from '@label-designer/generator/batch/batchList';
import { findUnmappedLines, hasTextColumn } from '@label-designer/generator/batch/labelRows';
import { isFieldApplicable } from '@label-designer/generator/design/applicability';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useStores } from '../../../AppContext';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Text } from '../../../ui/Text';
import { createThemedStyles, RADIUS, SPACING } from '../../../ui/theme';
import type { EditorDocument } from '../../editor/EditorDocument';
import { createGeneratorClient } from '../../editor/GeneratorClient';
import { PreviewStore } from '../../editor/PreviewStore';
import { ModelThumbnail } from '../../thumbnail/ModelThumbnail';
import { formatLength } from '../../viewport/formatSize';
import { formatCount } from '../../../ui/formatCount';
import { useDisposable } from '../useDisposable';
import { describeColumns } from './columnLabels';
import { ColumnsSheet } from './ColumnsSheet';
import type { ListStore } from './ListStore';

interface SummaryCardProps {
  document: EditorDocument;
  list: BatchList;
  store: ListStore;
}

const SIZING_OPTIONS: { value: LetterSizing; label: string }[] = [
  { value: 'same', label: 'Same size letters' },
  { value: 'fitted', label: 'Fit each label' },
];

function describeLetters({ fontSizeRange, isChecking }: ListStore): string | null {
  if (!fontSizeRange) return isChecking ? 'checking…' : null;
  const [min, max] = [formatLength(fontSizeRange.minMm), formatLength(fontSizeRange.maxMm)];
  return `${min === max ? min : `${min}–${max}`} mm letters`;
}

/** The first label as it will print, and the settings that apply to every row. */
export const SummaryCard = observer(function SummaryCard({ document, list, store }: SummaryCardProps) {
  const styles = useStyles();
  const { fonts } = useStores();
  const [isColumnsSheetOpen, setIsColumnsSheetOpen] = useState(false);
  const preview = useDisposable(
    useCallback(
      () => new PreviewStore(() => store.sampleParams, createGeneratorClient(fonts).buildDesign),
      [store, fonts],
    ),
  );
  const { params } = document;
  const hasLetters = isFieldApplicable(params, 'fontSizeMm');
  const designLines = findUnmappedLines(list, params.text).filter((line) => line.trim() !== '');

  return (
    <Card>
      <View style={styles.section}>
        <View style={styles.summary}>
          <View style={styles.thumbnail}>
            {preview?.model && <ModelThumbnail model={preview.model} style={styles.thumbnail} />}
          </View>
          <View style={styles.titles}>
            <Text variant="title">{formatCount(store.labelCount, 'label')}</Text>
            <Text variant="caption" color="secondary">
              {[document.name, hasLetters && describeLetters(store)].filter(Boolean).join(' · ')}
            </Text>
          </View>
        </View>
        {hasLetters && (
          <SegmentedControl
            label="Letter size"
            options={SIZING_OPTIONS}
            value={list.letterSizing}
            onChange={(letterSizing) => document.setBatchList({ ...list, letterSizing })}
          />
        )}
        {hasTextColumn(list) && designLines.length > 0 && (
          <SwitchRow
            label={`Keep “${designLines.join(' / ')}” on every label`}
            value={list.keepsDesignLines}
            onChange={(keepsDesignLines) => document.setBatchList({ ...list, keepsDesignLines })}
          />
        )}
      </View>
      <View style={styles.columns}>
        <ListRow
          icon={Columns3}
          title="Columns"
          description={describeColumns(list, params.embossMode)}
          onPress={() => setIsColumnsSheetOpen(true)}
        />
      </View>
      <ColumnsSheet
        isOpen={isColumnsSheetOpen}
        onClose={() => setIsColumnsSheetOpen(false)}
        list={list}
        embossMode={params.embossMode}
        onChange={(changedList) => document.setBatchList(changedList)}
      />
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: SPACING.md, padding: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: 100, height: 80, borderRadius: RADIUS.sm, backgroundColor: colors.field },
  titles: { flex: 1, gap: 2 },
  columns: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
