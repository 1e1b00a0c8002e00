export const MAX_IMAGE_EDGE = 2000;
export const MAX_IMAGE_BYTES = 1_500_000;

// Above this height-to-width ratio, scaling to MAX_IMAGE_EDGE leaves under 667 px for a line of text.
const MAX_READABLE_ASPECT_RATIO = 3;
const PART_ASPECT_RATIO = 2.4;
// Adjacent parts overlap by this fraction of the width, so a cut line of text is whole in one of them.
const PART_OVERLAP_RATIO = 0.1;

function countParts({ width, height }) {
  if (height / width <= MAX_READABLE_ASPECT_RATIO) {
    return 1;
  }
  return Math.ceil(height / Math.max(MAX_IMAGE_EDGE, width * PART_ASPECT_RATIO));
}

/**
 * Returns the crop rectangles that cover an image from top to bottom: one for an ordinary image,
 * and up to `maxPartCount` for a scrolling screenshot.
 */
export function splitImage({ width, height }, maxPartCount) {
  const partCount = Math.min(countParts({ width, height }), maxPartCount);
  const overlap = Math.round(width * PART_OVERLAP_RATIO);
  const partHeight = Math.ceil((height + overlap * (partCount - 1)) / partCount);
  return Array.from({ length: partCount }, (_, index) => ({
    originX: 0,
    originY: Math.min(index * (partHeight - overlap), height - partHeight),
    width,
    height: partHeight,
  }));
}

/** Scales a size down until its long edge is at most `maxEdge`. It never scales up. */
export function limitSize({ width, height }, maxEdge) {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
