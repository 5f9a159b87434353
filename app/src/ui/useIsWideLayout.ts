import { useWindowDimensions } from 'react-native';

const MIN_WIDE_LAYOUT_WIDTH = 900;

/** Whether the window has room for two panes side by side. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH;
}
