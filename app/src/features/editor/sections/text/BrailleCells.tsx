import { translateBraille } from '@label-designer/generator/braille/translateBraille';
import { MAX_CHARACTER_COUNT } from '@label-designer/generator/design/limits';
import { normalizeText } from '@label-designer/generator/text/normalizeText';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { formatCount } from '../../../../ui/formatCount';
import { Text } from '../../../../ui/Text';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../../../ui/theme';

const BLANK_CELL_CODE_POINT = 0x2800;
const DOT_PITCH = 7;
const DOT_INDICES = [0, 1, 2, 3, 4, 5];
/** Bounds the cost of a long paste, which is an error anyway. */
const MAX_TEXT_LENGTH = 2 * MAX_CHARACTER_COUNT;

/** The cells that `text` translates to. A Braille display gets them as its label. */
export function BrailleCells({ text }: { text: string }) {
  const styles = useStyles();
  const { lines } = translateBraille(normalizeText(text.slice(0, MAX_TEXT_LENGTH)));
  const cellCount = lines.join('').length;
  if (cellCount === 0) return null;
  const summary = formatCount(cellCount, 'cell');
  return (
    <View accessible role="img" aria-label={`Braille, ${summary}: ${lines.join(' ')}`} style={styles.box}>
      {lines.map((line, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          {[...line].map((cell, cellIndex) => (
            <BrailleCell key={cellIndex} cell={cell} />
          ))}
        </View>
      ))}
      <Text variant="caption" color="secondary">
        {`${summary} · Unified English Braille, Grade 1`}
      </Text>
    </View>
  );
}

/** Bit n of a Unicode Braille pattern is dot n + 1. Dots count down the left column, then the right. */
const BrailleCell = memo(function BrailleCell({ cell }: { cell: string }) {
  const { tones } = useTheme();
  const dotBits = Math.max(0, cell.charCodeAt(0) - BLANK_CELL_CODE_POINT);
  return (
    <Svg width={2 * DOT_PITCH} height={3 * DOT_PITCH}>
      {DOT_INDICES.map((dotIndex) => {
        const isRaised = (dotBits & (1 << dotIndex)) !== 0;
        return (
          <Circle
            key={dotIndex}
            cx={(Math.floor(dotIndex / 3) + 0.5) * DOT_PITCH}
            cy={((dotIndex % 3) + 0.5) * DOT_PITCH}
            r={isRaised ? 2.7 : 1.1}
            fill={tones.blue.label}
            opacity={isRaised ? 1 : 0.3}
          />
        );
      })}
    </Svg>
  );
});

const useStyles = createThemedStyles(({ tones }) => ({
  box: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.sm, backgroundColor: tones.blue.tint },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
}));
