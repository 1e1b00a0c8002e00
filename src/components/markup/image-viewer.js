import { Gesture } from "react-native-gesture-handler";
import { withTiming } from "react-native-reanimated";

import { ImageViewport } from "@/components/markup/image-viewport";
import { ZoomedImage } from "@/components/markup/zoomed-image";
import { useImageZoom } from "@/hooks/use-image-zoom";
import { INITIAL_ZOOM, scaleZoom } from "@/lib/zoom-geometry";

const DOUBLE_TAP_SCALE = 3;

function ViewerImage({ fittedFrame, ...imageProps }) {
  const { frame, panGesture, pinchGesture, zoom } = useImageZoom(fittedFrame);

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const zoomedIn = scaleZoom(INITIAL_ZOOM, DOUBLE_TAP_SCALE, { x, y }, fittedFrame);
      zoom.set(withTiming(zoom.get().scale > 1 ? INITIAL_ZOOM : zoomedIn));
    });

  return (
    <ZoomedImage
      {...imageProps}
      fittedFrame={fittedFrame}
      frame={frame}
      zoom={zoom}
      gesture={Gesture.Race(doubleTapGesture, Gesture.Simultaneous(pinchGesture, panGesture))}
    />
  );
}

/** A screenshot with its marks that fills its parent, with pinch, pan and double tap to zoom. */
export function ImageViewer({ uri, cacheKey, width, height, marks, accessibilityLabel }) {
  return (
    <ImageViewport imageWidth={width} imageHeight={height} aria-label={accessibilityLabel}>
      {(fittedFrame) => (
        <ViewerImage uri={uri} cacheKey={cacheKey} marks={marks} fittedFrame={fittedFrame} />
      )}
    </ImageViewport>
  );
}
