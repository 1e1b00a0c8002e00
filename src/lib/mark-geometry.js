// The functions are worklets because gestures call them on the UI thread. A worklet captures the
// functions that it calls when it is defined, so each one is declared before its callers.

export const MAX_MARK_COUNT = 10;

// In points on screen, so that zooming in allows smaller marks.
const MIN_MARK_EDGE = 8;
const MIN_TAP_TARGET_EDGE = 44;

// Marks are stored on this grid, which is finer than a pixel of the largest image.
const COORDINATE_STEPS = 10_000;

/**
 * @typedef {import("@/lib/api/schema").components["schemas"]["Mark"]} Mark
 * @typedef {{ x: number, y: number, width: number, height: number }} Rectangle
 * Points of the viewport. A `frame` is the rectangle that the whole image occupies.
 */

export function clamp(value, min, max) {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

/** Returns the frame of `image` when it is letterboxed in `viewport`, at least `margin` from its edges. */
export function fitImage(image, viewport, margin) {
  "worklet";
  const scale = Math.min(
    (viewport.width - 2 * margin) / image.width,
    (viewport.height - 2 * margin) / image.height,
  );
  const width = image.width * scale;
  const height = image.height * scale;
  return { x: (viewport.width - width) / 2, y: (viewport.height - height) / 2, width, height };
}

/** @returns {Rectangle} */
export function getMarkRectangle(mark, frame) {
  "worklet";
  return {
    x: frame.x + mark.x * frame.width,
    y: frame.y + mark.y * frame.height,
    width: mark.w * frame.width,
    height: mark.h * frame.height,
  };
}

// Returns the part of a drag that lies on the image along one axis, as fractions of the frame.
// A drag along a line of text has no height, so the range is widened to MIN_MARK_EDGE.
function getDragRange(start, end, frameOffset, frameLength) {
  "worklet";
  const from = clamp(Math.min(start, end) - frameOffset, 0, frameLength);
  const to = clamp(Math.max(start, end) - frameOffset, 0, frameLength);
  const length = Math.min(Math.max(to - from, MIN_MARK_EDGE), frameLength);
  const offset = clamp((from + to - length) / 2, 0, frameLength - length);
  const firstStep = Math.round((offset / frameLength) * COORDINATE_STEPS);
  const lastStep = Math.round(((offset + length) / frameLength) * COORDINATE_STEPS);
  return {
    offset: firstStep / COORDINATE_STEPS,
    length: (lastStep - firstStep) / COORDINATE_STEPS,
    draggedLength: to - from,
    isOutside: to <= 0 || from >= frameLength,
  };
}

/**
 * Converts a drag in any direction to a mark, clipped to the image.
 *
 * @returns {Mark | null} null when the drag is too short or misses the image.
 */
export function createMark(start, end, frame) {
  "worklet";
  const horizontal = getDragRange(start.x, end.x, frame.x, frame.width);
  const vertical = getDragRange(start.y, end.y, frame.y, frame.height);
  const isTooShort = Math.max(horizontal.draggedLength, vertical.draggedLength) < MIN_MARK_EDGE;
  if (isTooShort || horizontal.isOutside || vertical.isOutside) {
    return null;
  }
  return { x: horizontal.offset, y: vertical.offset, w: horizontal.length, h: vertical.length };
}

function containsPoint({ x, y, width, height }, point, minEdge) {
  return (
    Math.abs(point.x - (x + width / 2)) <= Math.max(width, minEdge) / 2 &&
    Math.abs(point.y - (y + height / 2)) <= Math.max(height, minEdge) / 2
  );
}

/**
 * Returns the index of the mark that a tap at `point` selects, or -1. The smallest mark under the
 * point wins, so a mark inside another can be reached. Without one, thin marks count as tap targets.
 */
export function findMarkIndex(marks, point, frame) {
  const candidates = marks
    .map((mark, index) => ({ index, area: mark.w * mark.h, ...getMarkRectangle(mark, frame) }))
    .sort((first, second) => first.area - second.area);
  const match =
    candidates.find((candidate) => containsPoint(candidate, point, 0)) ??
    candidates.find((candidate) => containsPoint(candidate, point, MIN_TAP_TARGET_EDGE));
  return match?.index ?? -1;
}

/** Returns SVG path data with one closed rectangle for each mark. */
export function getMarksPath(marks, frame) {
  "worklet";
  const subpaths = marks.map((mark) => {
    const { x, y, width, height } = getMarkRectangle(mark, frame);
    return `M${x} ${y}h${width}v${height}h${-width}Z`;
  });
  return subpaths.join("") || "M0 0";
}
