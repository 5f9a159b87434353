import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { useLayoutEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { WebGLRenderer } from 'three';
import type { RenderSurfaceProps, SceneRenderer } from '../services/RenderSurface';

/** expo-gl has no multisampling on Android, so the view is drawn larger there and scaled down. */
const SUPERSAMPLING = Platform.OS === 'android' ? 1.5 : 1;

function createWebGlRenderer(gl: ExpoWebGLRenderingContext): WebGLRenderer {
  // three expects a canvas element, of which it uses only these members.
  const canvas = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    style: {},
    getContext: () => gl,
    addEventListener() {},
    removeEventListener() {},
  };
  return new WebGLRenderer({ canvas: canvas as unknown as HTMLCanvasElement, alpha: true });
}

export function GlSurface({ onRendererCreate }: RenderSurfaceProps) {
  const [size, setSize] = useState<SceneRenderer['size'] | null>(null);
  return (
    <View
      style={styles.surface}
      onLayout={({ nativeEvent: { layout } }) => {
        // A browser reports a size of zero for a screen under another one.
        if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && (
        <FixedSizeGlView
          key={`${size.width}x${size.height}`}
          size={size}
          onRendererCreate={onRendererCreate}
        />
      )}
    </View>
  );
}

/** The size of expo-gl's drawing buffer is fixed at creation, so a new size needs a new view. */
function FixedSizeGlView({ size, onRendererCreate }: RenderSurfaceProps & Pick<SceneRenderer, 'size'>) {
  const rendererRef = useRef<WebGLRenderer>(null);
  const [failure, setFailure] = useState<Error | null>(null);
  useLayoutEffect(
    () => () => {
      rendererRef.current?.dispose();
      rendererRef.current = null;
    },
    [],
  );

  function handleContextCreate(gl: ExpoWebGLRenderingContext) {
    try {
      const renderer = createWebGlRenderer(gl);
      rendererRef.current = renderer;
      onRendererCreate({
        size,
        render(scene, camera) {
          // The caller may draw once more before a replaced view has reported its successor.
          if (rendererRef.current !== renderer) return;
          renderer.render(scene, camera);
          gl.endFrameEXP();
        },
      });
    } catch (cause) {
      setFailure(new Error('WebGLRenderer could not use the GL context', { cause }));
    }
  }

  if (failure) throw failure;
  return (
    <GLView
      onContextCreate={handleContextCreate}
      style={{
        position: 'absolute',
        width: size.width * SUPERSAMPLING,
        height: size.height * SUPERSAMPLING,
        transformOrigin: 'left top',
        transform: [{ scale: 1 / SUPERSAMPLING }],
      }}
    />
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
});
