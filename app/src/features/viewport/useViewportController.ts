import { compareShallow, compareStructural } from 'mobx';
import { useEffect, useState } from 'react';
import { AppState, PixelRatio } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { runTaskInSlices } from '../../services/runTaskInSlices';
import { useTheme, type Theme } from '../../ui/theme';
import { buildStage, type StageColors, type StageOptions } from './scene/buildStage';
import type { ViewportContent } from './viewportContent';
import { ViewportController } from './ViewportController';

/** In points. */
const GRID_LINE_WIDTH = 0.75;

function getStageColors({ colors, isDark }: Theme): StageColors {
  return {
    grid: colors.text,
    // A middle grey, on which white and black labels both show.
    bed: colors.outline,
    reservedArea: colors.secondaryText,
    mark: colors.printMark,
    shadowOpacity: isDark ? 0.45 : 0.2,
  };
}

/** Returns the earlier value for as long as `value` has the same members, so callers can pass object literals. */
function useStableValue<Value>(value: Value, isEqual: (first: Value, second: Value) => boolean): Value {
  const [stableValue, setStableValue] = useState(value);
  if (isEqual(stableValue, value)) return stableValue;
  setStableValue(value);
  return value;
}

/** Returns a controller that shows `content` and draws only while the app is in the foreground. */
export function useViewportController(
  content: ViewportContent | null,
  { marks, colorBands }: Pick<StageOptions, 'marks' | 'colorBands'>,
): ViewportController {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const [controller] = useState(() => new ViewportController(isMotionReduced));
  const stableContent = useStableValue(content, compareShallow);
  const stableMarks = useStableValue(marks, compareShallow);
  const stableBands = useStableValue(colorBands, compareStructural);

  useEffect(() => {
    controller.setActive(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      controller.setActive(state === 'active'),
    );
    return () => {
      subscription.remove();
      controller.dispose();
    };
  }, [controller]);

  useEffect(() => {
    if (!stableContent) return undefined;
    const abortController = new AbortController();
    const { signal } = abortController;
    const options = {
      colors: getStageColors(theme),
      gridLineWidthPixels: GRID_LINE_WIDTH * PixelRatio.get(),
      marks: stableMarks,
      colorBands: stableBands,
    };
    runTaskInSlices(buildStage(stableContent, options), { signal }).then(
      (stage) => controller.setStage(stage),
      (error: unknown) => {
        if (!signal.aborted) console.error('buildStage failed', error);
      },
    );
    return () => abortController.abort();
  }, [controller, theme, stableContent, stableMarks, stableBands]);

  return controller;
}
