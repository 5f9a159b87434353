import type { Printer } from '@label-designer/generator/print/printer';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

const DIAGRAM_SIZE = 88;
const GRID_PITCH_MM = 50;

/** A plan of the bed with a line every 50 mm, and its unprintable corner if it has one. */
export function BedDiagram({ printer }: { printer: Printer }) {
  const { tones } = useTheme();
  const { label: lineColor, tint } = tones.blue;
  const scale = (DIAGRAM_SIZE - 2) / Math.max(printer.bedWidthMm, printer.bedDepthMm);
  const width = scale * printer.bedWidthMm;
  const height = scale * printer.bedDepthMm;
  const corner = printer.excludedCorner;

  const gridLines = [
    ...listGridPositions(printer.bedWidthMm).map((xMm) => `M${scale * xMm} 0V${height}`),
    ...listGridPositions(printer.bedDepthMm).map((yMm) => `M0 ${scale * yMm}H${width}`),
  ];
  const viewBox = [(width - DIAGRAM_SIZE) / 2, (height - DIAGRAM_SIZE) / 2, DIAGRAM_SIZE, DIAGRAM_SIZE];
  return (
    <View aria-hidden>
      <Svg width={DIAGRAM_SIZE} height={DIAGRAM_SIZE} viewBox={viewBox.join(' ')}>
        <Rect width={width} height={height} rx={5} fill={tint} stroke={lineColor} strokeWidth={1.5} />
        <Path d={gridLines.join('')} stroke={lineColor} strokeOpacity={0.25} />
        {corner && (
          <Rect
            y={height - scale * corner.depthMm}
            width={scale * corner.widthMm}
            height={scale * corner.depthMm}
            rx={2}
            fill={lineColor}
          />
        )}
      </Svg>
    </View>
  );
}

/** Returns the positions of the grid's lines along a side, symmetric about its middle. */
function listGridPositions(lengthMm: number): number[] {
  const lineCount = Math.round(lengthMm / GRID_PITCH_MM) - 1;
  const firstPositionMm = (lengthMm - (lineCount - 1) * GRID_PITCH_MM) / 2;
  return Array.from({ length: lineCount }, (_, index) => firstPositionMm + index * GRID_PITCH_MM);
}
