import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { useLayoutEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { WebGLRenderer, type Camera, type Scene } from 'three';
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
        // A browser reports a size of zero while another screen covers this one.
        setSize(
          layout.width > 0 && layout.height > 0 ? { width: layout.width, height: layout.height } : null,
        );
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
  const contextRef = useRef<{ gl: ExpoWebGLRenderingContext; renderer: WebGLRenderer }>(null);
  const [failure, setFailure] = useState<Error | null>(null);

  function disposeRenderer() {
    contextRef.current?.renderer.dispose();
    contextRef.current = null;
  }

  useLayoutEffect(() => disposeRenderer, []);

  function renderFrame(scene: Scene, camera: Camera) {
    // The context is gone if this view was replaced and its successor has not reported yet.
    if (!contextRef.current) return;
    try {
      contextRef.current.renderer.render(scene, camera);
      contextRef.current.gl.endFrameEXP();
    } catch (cause) {
      // Frames are drawn outside React, where an uncaught error ends a release build.
      setFailure(new Error('WebGLRenderer could not draw the scene', { cause }));
    }
  }

  function reportRenderer() {
    if (contextRef.current) onRendererCreate({ size, render: renderFrame });
  }

  /** Android calls this again with a new context when the view returns from under another screen. */
  function handleContextCreate(gl: ExpoWebGLRenderingContext) {
    disposeRenderer();
    try {
      contextRef.current = { gl, renderer: createWebGlRenderer(gl) };
    } catch (cause) {
      setFailure(new Error('WebGLRenderer could not use the GL context', { cause }));
    }
    reportRenderer();
  }

  if (failure) throw failure;
  return (
    <GLView
      onContextCreate={handleContextCreate}
      // In a browser, expo-gl clears its canvas during layout.
      onLayout={reportRenderer}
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
