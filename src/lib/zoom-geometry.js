import { clamp } from "@/lib/mark-geometry";

export const MAX_ZOOM_SCALE = 8;

/** Scales the fitted frame about its center, then translates it by `x` and `y` points. */
export const INITIAL_ZOOM = { scale: 1, x: 0, y: 0 };

export function getZoomedFrame(fittedFrame, zoom) {
  "worklet";
  const width = fittedFrame.width * zoom.scale;
  const height = fittedFrame.height * zoom.scale;
  return {
    x: fittedFrame.x + (fittedFrame.width - width) / 2 + zoom.x,
    y: fittedFrame.y + (fittedFrame.height - height) / 2 + zoom.y,
    width,
    height,
  };
}

/** Translates by `delta`, stopping where an edge of the image reaches its position in the fitted frame. */
export function panZoom(zoom, delta, fittedFrame) {
  "worklet";
  const maxX = (fittedFrame.width * (zoom.scale - 1)) / 2;
  const maxY = (fittedFrame.height * (zoom.scale - 1)) / 2;
  return {
    scale: zoom.scale,
    x: clamp(zoom.x + delta.x, -maxX, maxX),
    y: clamp(zoom.y + delta.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, keeping the pixel under `focalPoint` where it is. */
export function scaleZoom(zoom, factor, focalPoint, fittedFrame) {
  "worklet";
  const scale = clamp(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const growth = scale / zoom.scale - 1;
  const centerX = fittedFrame.x + fittedFrame.width / 2 + zoom.x;
  const centerY = fittedFrame.y + fittedFrame.height / 2 + zoom.y;
  const delta = { x: (centerX - focalPoint.x) * growth, y: (centerY - focalPoint.y) * growth };
  return panZoom({ scale, x: zoom.x, y: zoom.y }, delta, fittedFrame);
}
