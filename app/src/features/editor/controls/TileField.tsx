import type { DesignParams } from '@label-designer/generator/design/params';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../../ui/theme';
import { useIsWideLayout } from '../../../ui/useIsWideLayout';
import { useDocumentValue, useEditor, useParam } from '../EditorContext';
import { Field } from './Field';
import { Hint } from './Hint';
import { Tile, TILE_GAP } from './Tile';

const TILE_WIDTH = 70;
/** The number of tiles that show before the selected one at first. */
const LEADING_TILE_COUNT = 2;

interface TileFieldProps<Name extends 'shape' | 'mounting'> {
  field: Name;
  options: readonly DesignParams[Name][];
  labels: Record<DesignParams[Name], string>;
  renderPicture: (option: DesignParams[Name], color: string) => ReactNode;
  getDisabledReason?: (params: DesignParams, option: DesignParams[Name]) => string | null;
}

/** A row of picture options, with the reason for each one that cannot be chosen. */
export const TileField = observer(function TileField<Name extends 'shape' | 'mounting'>(
  props: TileFieldProps<Name>,
) {
  const { field, options, labels, renderPicture, getDisabledReason } = props;
  const { document } = useEditor();
  const value = useParam(field);
  const disabledReasons = useDocumentValue(({ params }) =>
    options.map((option) => getDisabledReason?.(params, option) ?? null),
  );
  const isLocked = document.template.lockedFields.includes(field);
  const tileWidth = TILE_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  const initialOffset = Math.max(0, options.indexOf(value) - LEADING_TILE_COUNT) * (tileWidth + TILE_GAP);
  const hints = [...new Set(disabledReasons)].filter((reason) => reason !== null);

  return (
    <Field field={field}>
      <TileRow label={`Choice of ${field}`} initialOffset={initialOffset}>
        {options.map((option, index) => (
          <Tile
            key={option}
            label={labels[option]}
            width={tileWidth}
            isSelected={option === value}
            disabled={option !== value && (isLocked || disabledReasons[index] !== null)}
            renderPicture={(color) => renderPicture(option, color)}
            onSelect={() => document.update({ [field]: option })}
          />
        ))}
      </TileRow>
      {isLocked ? (
        <Hint icon={Lock}>{`The ${field} is fixed in this design.`}</Hint>
      ) : (
        hints.map((hint) => (
          <Hint key={hint} icon={Info}>
            {hint}
          </Hint>
        ))
      )}
    </Field>
  );
});

interface TileRowProps {
  label: string;
  initialOffset: number;
  children: ReactNode;
}

/** Scrolls sideways on a phone, and wraps on a wide screen, where a mouse cannot swipe. */
function TileRow({ label, initialOffset, children }: TileRowProps) {
  const scrollView = useRef<ScrollView>(null);
  const isWide = useIsWideLayout();
  const tiles = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.tiles, isWide ? styles.wrapped : styles.padded]}
    >
      {children}
    </View>
  );
  if (isWide) return tiles;
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollView.current?.scrollTo({ x: initialOffset, animated: false })}
      style={styles.scrollView}
    >
      {tiles}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.md },
  tiles: { flexDirection: 'row', gap: TILE_GAP },
  padded: { paddingHorizontal: SPACING.md },
  wrapped: { flexWrap: 'wrap' },
});
