import * as fc from "fast-check";

import { createMark, findMarkIndex, fitImage, getMarkRectangle } from "@/lib/mark-geometry";
import {
  getZoomedFrame,
  INITIAL_ZOOM,
  MAX_ZOOM_SCALE,
  panZoom,
  scaleZoom,
} from "@/lib/zoom-geometry";

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 };
const FRAME = { x: 50, y: 20, width: 300, height: 600 };

const createRange = (min, max) => fc.integer({ min, max });
const createFractionRange = (min, max) =>
  createRange(min * 100, max * 100).map((value) => value / 100);
const imageArbitrary = fc.record({ width: createRange(400, 2000), height: createRange(400, 2000) });
const viewportArbitrary = fc.record({
  width: createRange(320, 1000),
  height: createRange(320, 1000),
});
const frameArbitrary = fc
  .tuple(imageArbitrary, viewportArbitrary)
  .map(([image, viewport]) => fitImage(image, viewport, 20));
const pointArbitrary = fc.record({ x: createRange(-200, 1200), y: createRange(-200, 1200) });

function assertProperty(...parameters) {
  fc.assert(fc.property(...parameters), PROPERTY_OPTIONS);
}

function getPointAt(frame, xFraction, yFraction) {
  return { x: frame.x + xFraction * frame.width, y: frame.y + yFraction * frame.height };
}

describe("fitImage", () => {
  it("keeps the aspect ratio and stays inside the margins", () => {
    assertProperty(imageArbitrary, viewportArbitrary, (image, viewport) => {
      const frame = fitImage(image, viewport, 20);
      expect(frame.width / frame.height).toBeCloseTo(image.width / image.height);
      expect(Math.min(frame.x, frame.y)).toBeCloseTo(20);
    });
  });
});

describe("createMark", () => {
  it("gives the same mark for a drag in any direction", () => {
    assertProperty(pointArbitrary, pointArbitrary, frameArbitrary, (start, end, frame) => {
      const expected = createMark(start, end, frame);
      expect(createMark(end, start, frame)).toEqual(expected);
      expect(createMark({ x: start.x, y: end.y }, { x: end.x, y: start.y }, frame)).toEqual(
        expected,
      );
    });
  });

  it("gives a mark inside the image for any drag that starts on it", () => {
    assertProperty(pointArbitrary, frameArbitrary, (end, frame) => {
      const start = getPointAt(frame, 0.5, 0.5);
      fc.pre(Math.abs(start.x - end.x) >= 8);
      const { x, y, w, h } = createMark(start, end, frame);
      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
      expect(Math.min(w, h)).toBeGreaterThan(0);
      expect(Math.max(x + w, y + h)).toBeLessThanOrEqual(1 + Number.EPSILON);
    });
  });

  it("stays on the same pixels whatever the letterboxing and zoom", () => {
    assertProperty(
      frameArbitrary,
      frameArbitrary,
      createFractionRange(1, MAX_ZOOM_SCALE),
      pointArbitrary,
      createFractionRange(0, 0.5),
      (fittedFrame, otherFrame, scale, focalPoint, offset) => {
        const frame = getZoomedFrame(
          fittedFrame,
          scaleZoom(INITIAL_ZOOM, scale, focalPoint, fittedFrame),
        );
        const mark = createMark(
          getPointAt(frame, offset, offset),
          getPointAt(frame, 0.8, 0.9),
          frame,
        );

        const actual = getMarkRectangle(mark, otherFrame);

        expect(actual.x).toBeCloseTo(getPointAt(otherFrame, offset, offset).x, 0);
        expect(actual.y + actual.height).toBeCloseTo(getPointAt(otherFrame, 0.8, 0.9).y, 0);
      },
    );
  });

  it("gives a height to a drag along one line", () => {
    const mark = createMark({ x: 80, y: 320 }, { x: 200, y: 320 }, FRAME);
    expect(getMarkRectangle(mark, FRAME).height).toBeCloseTo(8, 0);
  });

  it("ignores a drag of a few points", () => {
    expect(createMark({ x: 100, y: 100 }, { x: 104, y: 103 }, FRAME)).toBeNull();
  });

  it("ignores a drag in the letterbox", () => {
    expect(createMark({ x: 5, y: 100 }, { x: 40, y: 300 }, FRAME)).toBeNull();
  });
});

describe("findMarkIndex", () => {
  const outerMark = { x: 0.1, y: 0.1, w: 0.8, h: 0.5 };
  const innerMark = { x: 0.4, y: 0.3, w: 0.1, h: 0.01 };

  it("selects the smaller of two marks under the point", () => {
    expect(findMarkIndex([innerMark, outerMark], getPointAt(FRAME, 0.45, 0.305), FRAME)).toBe(0);
  });

  it("selects a thin mark from a tap just beside it", () => {
    expect(findMarkIndex([innerMark], getPointAt(FRAME, 0.45, 0.33), FRAME)).toBe(0);
  });

  it("selects nothing away from every mark", () => {
    expect(findMarkIndex([innerMark, outerMark], getPointAt(FRAME, 0.5, 0.9), FRAME)).toBe(-1);
  });
});

describe("zoom", () => {
  it("keeps the pixel under the focal point", () => {
    const fractionArbitrary = createFractionRange(0, 1);
    const scaleArbitrary = createFractionRange(1, 12);
    assertProperty(
      frameArbitrary,
      fractionArbitrary,
      fractionArbitrary,
      scaleArbitrary,
      (frame, x, y, scale) => {
        const expected = getPointAt(frame, x, y);
        const zoom = scaleZoom(INITIAL_ZOOM, scale, expected, frame);
        const actual = getPointAt(getZoomedFrame(frame, zoom), x, y);
        expect(actual).toEqual({ x: expect.closeTo(expected.x), y: expect.closeTo(expected.y) });
      },
    );
  });

  it("cannot pan the image out of its fitted frame", () => {
    assertProperty(
      frameArbitrary,
      createFractionRange(1, 8),
      pointArbitrary,
      (frame, scale, delta) => {
        const actual = getZoomedFrame(frame, panZoom({ ...INITIAL_ZOOM, scale }, delta, frame));
        expect(actual.x).toBeLessThan(frame.x + 0.001);
        expect(actual.y + actual.height).toBeGreaterThan(frame.y + frame.height - 0.001);
      },
    );
  });

  it("returns to the fitted frame when pinched out", () => {
    const zoom = scaleZoom({ scale: 3, x: 120, y: -300 }, 0.1, { x: 10, y: 10 }, FRAME);
    expect(getZoomedFrame(FRAME, zoom)).toEqual(FRAME);
  });
});
