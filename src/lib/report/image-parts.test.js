import * as fc from "fast-check";

import { limitSize, splitImage } from "@/lib/report/image-parts";

describe("splitImage", () => {
  it.each([
    ["a phone screenshot", { width: 1290, height: 2796 }, 5, 1],
    ["a panorama", { width: 9000, height: 1500 }, 5, 1],
    ["a narrow image that needs no scaling", { width: 300, height: 1900 }, 5, 1],
    ["a scrolling screenshot", { width: 1080, height: 7000 }, 5, 3],
    ["a scrolling screenshot with two free slots", { width: 1080, height: 20000 }, 2, 2],
  ])("counts the parts of %s", (_name, size, maxPartCount, expectedCount) => {
    expect(splitImage(size, maxPartCount)).toHaveLength(expectedCount);
  });

  it("covers every row of the image and none outside it", () => {
    const sizeArbitrary = fc.record({
      width: fc.integer({ min: 1, max: 4000 }),
      height: fc.integer({ min: 1, max: 40_000 }),
    });
    const property = fc.property(
      sizeArbitrary,
      fc.integer({ min: 1, max: 5 }),
      (size, maxCount) => {
        let coveredHeight = 0;
        for (const { originY, height } of splitImage(size, maxCount)) {
          expect(originY).toBeGreaterThanOrEqual(0);
          expect(originY).toBeLessThanOrEqual(coveredHeight);
          coveredHeight = originY + height;
        }
        expect(coveredHeight).toBe(size.height);
      },
    );
    fc.assert(property, { seed: 20270111, numRuns: 500 });
  });
});

describe("limitSize", () => {
  it("scales the long edge down to the limit", () => {
    expect(limitSize({ width: 4000, height: 3000 }, 2000)).toEqual({ width: 2000, height: 1500 });
  });

  it("leaves a small image as it is", () => {
    expect(limitSize({ width: 640, height: 480 }, 2000)).toEqual({ width: 640, height: 480 });
  });
});
