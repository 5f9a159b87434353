import type { Model } from '@label-designer/generator/model/model';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { MathUtils, Vector3 } from 'three';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { projectPoint } from './camera/cameraPose';
import { listBoxEdges, listDimensionLines, type Segment } from './dimensionLines';
import { formatBoxSize, formatLength } from './formatSize';
import type { ViewportController } from './ViewportController';

const LABEL_AREA = { width: 64, height: 28 };
/** A label would hide a shorter line, so it stands above it. */
const MIN_LABELLED_LINE_LENGTH = 48;
const LABEL_EDGE_DISTANCE = 24;
const CAPTION_LINE_HEIGHT = 20;

/** Returns the height that the size caption takes from the top of the viewport, in points. */
export function getCaptionHeight(model: Model): number {
  return CAPTION_LINE_HEIGHT * (model.brimBox ? 2 : 1);
}

function toSvgPath(segments: Segment[]): string {
  return segments.map(([start, end]) => `M${start.x} ${start.y}L${end.x} ${end.y}`).join('');
}

function getLabelCenter([start, end]: Segment, viewWidth: number) {
  const isShort = Math.hypot(end.x - start.x, end.y - start.y) < MIN_LABELLED_LINE_LENGTH;
  return {
    x: MathUtils.clamp((start.x + end.x) / 2, LABEL_EDGE_DISTANCE, viewWidth - LABEL_EDGE_DISTANCE),
    y: isShort ? Math.min(start.y, end.y) - LABEL_AREA.height * 0.7 : (start.y + end.y) / 2,
  };
}

interface DimensionLinesProps {
  model: Model;
  controller: ViewportController;
}

/** Renders again after each frame, so that the lines follow the camera. */
const DimensionLines = observer(function DimensionLines({ model, controller }: DimensionLinesProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const frame = controller.getLastFrame();
  if (!frame) return null;

  const { camera, size } = frame;
  const project = ([start, end]: Segment): Segment => [
    projectPoint(start, camera, size),
    projectPoint(end, camera, size),
  ];
  const lines = listDimensionLines(model, camera.getWorldDirection(new Vector3()).negate());
  const segments = lines.map(({ segment }) => project(segment));
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={size.width} height={size.height}>
        <Path
          d={toSvgPath(listBoxEdges(model).map(project))}
          stroke={colors.text}
          strokeOpacity={0.3}
          strokeDasharray="3 3"
        />
        <Path d={toSvgPath(segments)} stroke={colors.text} strokeWidth={1.25} />
        {segments.flat().map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={2.5} fill={colors.text} />
        ))}
      </Svg>
      {segments.map((segment, index) => {
        const { x, y } = getLabelCenter(segment, size.width);
        return (
          <View key={index} style={[styles.labelArea, { transform: [{ translateX: x }, { translateY: y }] }]}>
            <View style={styles.label}>
              <Text variant="captionStrong" maxFontSizeMultiplier={1.2} style={styles.labelText}>
                {formatLength(lines[index].lengthMm)}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
});

/** The label's bounding box and its measurements, drawn over the viewport from `top` down. */
export function DimensionOverlay({ model, controller, top }: DimensionLinesProps & { top: number }) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <DimensionLines model={model} controller={controller} />
      <View accessible role="status" style={{ marginTop: top }}>
        <Text variant="headline" align="center" maxFontSizeMultiplier={1.3}>
          {formatBoxSize(model.labelBox)}
        </Text>
        {model.brimBox && (
          <Text variant="caption" align="center" maxFontSizeMultiplier={1.3}>
            {`${formatBoxSize(model.brimBox)} with brim`}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { pointerEvents: 'none' },
  labelArea: {
    ...LABEL_AREA,
    position: 'absolute',
    left: -LABEL_AREA.width / 2,
    top: -LABEL_AREA.height / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.full,
    backgroundColor: colors.text,
  },
  labelText: { color: colors.background },
}));
