import { Gesture } from "react-native-gesture-handler";
import { useDerivedValue, useSharedValue } from "react-native-reanimated";

import { getZoomedFrame, INITIAL_ZOOM, panZoom, scaleZoom } from "@/lib/zoom-geometry";

/**
 * Pinch and pan for an image in `fittedFrame`, on the UI thread. `frame` is a shared value with the
 * image's current rectangle. Callers may configure the gestures further before composing them.
 */
export function useImageZoom(fittedFrame) {
  const zoom = useSharedValue(INITIAL_ZOOM);
  const frame = useDerivedValue(() => getZoomedFrame(fittedFrame, zoom.get()));

  const pinchGesture = Gesture.Pinch()
    .withTestId("pinch")
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, fittedFrame));
    });

  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, fittedFrame));
    });

  return { frame, panGesture, pinchGesture, zoom };
}
