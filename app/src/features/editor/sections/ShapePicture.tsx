import type { Shape } from '@label-designer/generator/design/options';
import Svg, { Path } from 'react-native-svg';

/** Outlines in a 40 × 24 box. */
const SHAPE_PATHS: Record<Shape, string> = {
  rect: 'M4 4H36V20H4Z',
  rounded: 'M9 4H31A5 5 0 0 1 36 9V15A5 5 0 0 1 31 20H9A5 5 0 0 1 4 15V9A5 5 0 0 1 9 4Z',
  oval: 'M4 12A16 9 0 0 1 36 12A16 9 0 0 1 4 12Z',
  tag: 'M11 4H36V20H11L4 15V9Z',
  strip: 'M9 6H31A6 6 0 0 1 31 18H9A6 6 0 0 1 9 6Z',
  stake: 'M3 7H26L38 12L26 17H3Z',
  hexagon: 'M14.5 2.5H25.5L31 12L25.5 21.5H14.5L9 12Z',
  heart: 'M20 22L11 13A5.8 5.8 0 0 1 20 5.6A5.8 5.8 0 0 1 29 13Z',
  bone: 'M12.5 7H27.5A4.6 4.6 0 1 1 34.5 12A4.6 4.6 0 1 1 27.5 17H12.5A4.6 4.6 0 1 1 5.5 12A4.6 4.6 0 1 1 12.5 7Z',
  textOutline:
    'M5 18L10 4.5A4 4 0 0 1 17.5 4.5L20 10A8 8 0 0 1 35 14V18A3.5 3.5 0 0 1 31.5 21.5H8A3 3 0 0 1 5 18Z' +
    'M10.5 17L13.8 8L17 17M12 14.5H15.5M30.5 11V17M30.5 14A3 3 0 0 0 24.5 14A3 3 0 0 0 30.5 14',
  brick: 'M5 9H35V21H5ZM8.5 9V4.5H13.5V9M17.5 9V4.5H22.5V9M26.5 9V4.5H31.5V9',
};

export function ShapePicture({ shape, color }: { shape: Shape; color: string }) {
  return (
    <Svg width={40} height={24} viewBox="0 0 40 24">
      <Path
        d={SHAPE_PATHS[shape]}
        fill="none"
        stroke={color}
        strokeWidth={1.7}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </Svg>
  );
}
