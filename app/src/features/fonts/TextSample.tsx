import { SAMPLE_CAP_HEIGHT } from '@label-designer/generator/text/textSample';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS } from '../../ui/theme';
import { useTextSample } from './useTextSample';

/** The room above the capitals and below the baseline, so that most samples have one size and baseline. */
const VERTICAL_MARGIN = 0.35 * SAMPLE_CAP_HEIGHT;

interface TextSampleProps {
  text: string;
  fontId: string;
  height: number;
  color: string;
  align?: 'left' | 'center';
}

/**
 * Draws one line of `text` from the outlines that the label gets, shrunk to fit the parent's width.
 * Without outlines, it shows the text in the interface's font.
 */
export function TextSample({ text, fontId, height, color, align = 'left' }: TextSampleProps) {
  const styles = useStyles();
  const sample = useTextSample(text, fontId);

  if (!sample) {
    const placeholderSize = { width: align === 'left' ? 3 * height : height / 2, height: height / 2 };
    return (
      <View aria-hidden style={[styles.frame, { height }, align === 'center' && styles.centered]}>
        {sample === undefined ? (
          <View style={[styles.placeholder, placeholderSize]} />
        ) : (
          <Text color="secondary" numberOfLines={1}>
            {text}
          </Text>
        )}
      </View>
    );
  }

  const top = Math.min(sample.top, -SAMPLE_CAP_HEIGHT - VERTICAL_MARGIN);
  const bottom = Math.max(sample.bottom, VERTICAL_MARGIN);
  return (
    <View aria-hidden testID="text-sample" style={[styles.frame, { height }]}>
      <Svg
        width="100%"
        height={height}
        viewBox={`${sample.left} ${top} ${sample.right - sample.left} ${bottom - top}`}
        preserveAspectRatio={align === 'left' ? 'xMinYMid meet' : 'xMidYMid meet'}
      >
        <Path d={sample.path} fill={color} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignSelf: 'stretch', justifyContent: 'center' },
  centered: { alignItems: 'center' },
  placeholder: { maxWidth: '100%', borderRadius: RADIUS.full, backgroundColor: colors.divider },
}));
