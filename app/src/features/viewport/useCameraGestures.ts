import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { ViewportController } from './ViewportController';

const ZOOM_PER_WHEEL_PIXEL = 0.0015;

/** One finger or the mouse rotates, two fingers zoom and move the view, the wheel zooms, a double tap resets. */
export function useCameraGestures(controller: ViewportController) {
  return useMemo(() => {
    const rotate = Gesture.Pan()
      .withTestId('viewport-rotate')
      .runOnJS(true)
      .maxPointers(1)
      .minDistance(4)
      .onStart(() => controller.moveCamera((orbit) => orbit.stopRotation()))
      .onChange(({ changeX, changeY, numberOfPointers }) => {
        if (numberOfPointers === 1) controller.moveCamera((orbit) => orbit.rotateBy(changeX, changeY));
      })
      .onEnd(({ velocityX, velocityY }, isCompleted) => {
        if (isCompleted) controller.moveCamera((orbit) => orbit.fling(velocityX, velocityY));
      });
    const pan = Gesture.Pan()
      .runOnJS(true)
      .minPointers(2)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => controller.moveCamera((orbit) => orbit.panBy(changeX, changeY)));
    const pinch = Gesture.Pinch()
      .withTestId('viewport-pinch')
      .runOnJS(true)
      .onChange(({ scaleChange }) => controller.moveCamera((orbit) => orbit.zoomBy(scaleChange)));
    const doubleTap = Gesture.Tap()
      .withTestId('viewport-double-tap')
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(24)
      .onStart(() => controller.moveCamera((orbit) => orbit.reset()));

    return {
      gesture: Gesture.Simultaneous(rotate, pan, pinch, doubleTap),
      // React Native's types omit `onWheel`, which react-native-web passes to the browser.
      wheelProps: {
        onWheel: ({ deltaY }: { deltaY: number }) =>
          controller.moveCamera((orbit) => orbit.zoomBy(Math.exp(-deltaY * ZOOM_PER_WHEEL_PIXEL))),
      },
    };
  }, [controller]);
}
