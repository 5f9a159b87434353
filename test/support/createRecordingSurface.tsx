import { useEffect } from 'react';
import { View } from 'react-native';
import type { RenderSurfaceProps } from '../../app/src/services/RenderSurface';

/** A stand-in for the GL surface that keeps the scene and the camera of the last frame. */
export function createRecordingSurface() {
  const recording = {
    frameCount: 0,
    scene: null,
    camera: null,
    /** The `ViewportContent` of the last frame. */
    getContent: () => recording.scene?.userData.content,
    getModel: () => recording.getContent()?.model,
  };

  function RecordingSurface({ onRendererCreate }: RenderSurfaceProps) {
    useEffect(() => {
      onRendererCreate({
        size: { width: 390, height: 420 },
        render(scene, camera) {
          Object.assign(recording, { scene, camera, frameCount: recording.frameCount + 1 });
        },
      });
    }, [onRendererCreate]);
    return <View />;
  }

  return Object.assign(RecordingSurface, { recording });
}
