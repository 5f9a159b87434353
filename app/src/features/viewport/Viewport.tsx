import type { PrintMark } from '@label-designer/generator/print/printCheck';
import { Suspense, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useServices } from '../../AppContext';
import type { SceneRenderer } from '../../services/RenderSurface';
import { SPACING } from '../../ui/theme';
import { getHomeAngles, getViewDirection } from './camera/cameraPose';
import { listDimensionLines } from './dimensionLines';
import { DimensionOverlay, getCaptionHeight } from './DimensionOverlay';
import { StageBackground } from './StageBackground';
import { StillPreview } from './StillPreview';
import { SurfaceErrorBoundary } from './SurfaceErrorBoundary';
import { useCameraGestures } from './useCameraGestures';
import { useViewportController } from './useViewportController';
import type { ColorBand, ViewportContent } from './viewportContent';

interface ViewportProps {
  /** `null` shows the empty stage. */
  content: ViewportContent | null;
  /** What a screen reader says for the picture. */
  description: string;
  showDimensions?: boolean;
  marks?: PrintMark[];
  /** Colours everything by its print height instead of by part, as one nozzle prints it. */
  colorBands?: ColorBand[];
  /** The heights that the caller's controls cover, in points. The model is framed between them. */
  insets?: { top: number; bottom: number };
  style?: StyleProp<ViewStyle>;
}

const NO_INSETS = { top: 0, bottom: 0 };
const VERTICAL_MARGIN = SPACING.md;
const HORIZONTAL_MARGIN = 28;

export function Viewport({
  content,
  description,
  showDimensions = false,
  marks,
  colorBands,
  insets: { top, bottom } = NO_INSETS,
  style,
}: ViewportProps) {
  const { RenderSurface } = useServices();
  const controller = useViewportController(content, { marks, colorBands });
  const { gesture, wheelProps } = useCameraGestures(controller);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const handleRendererCreate = useCallback(
    (renderer: SceneRenderer) => controller.setRenderer(renderer),
    [controller],
  );

  const model = content?.kind === 'model' ? content.model : null;
  const measuredModel = showDimensions ? model : null;
  const coveredTop = top + (measuredModel ? getCaptionHeight(measuredModel) : 0);

  useEffect(() => {
    const lines = measuredModel
      ? listDimensionLines(measuredModel, getViewDirection(getHomeAngles(measuredModel)))
      : [];
    controller.setFraming(
      { top: coveredTop + VERTICAL_MARGIN, bottom: bottom + VERTICAL_MARGIN, horizontal: HORIZONTAL_MARGIN },
      lines.flatMap(({ segment }) => segment),
    );
  }, [controller, measuredModel, coveredTop, bottom]);

  return (
    <View style={[styles.viewport, style]}>
      <StageBackground />
      {isUnavailable ? (
        <View style={[StyleSheet.absoluteFill, { top: coveredTop, bottom: bottom + SPACING.sm }]}>
          <StillPreview model={model} description={description} />
        </View>
      ) : (
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={description}
            collapsable={false}
            {...wheelProps}
            style={[StyleSheet.absoluteFill, !content && styles.hidden]}
          >
            <SurfaceErrorBoundary onError={() => setIsUnavailable(true)}>
              <Suspense>
                <RenderSurface onRendererCreate={handleRendererCreate} />
              </Suspense>
            </SurfaceErrorBoundary>
          </View>
        </GestureDetector>
      )}
      {measuredModel && <DimensionOverlay model={measuredModel} controller={controller} top={top} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  // The surface stays mounted without content, so that its context is ready for the first model.
  hidden: { opacity: 0 },
});
