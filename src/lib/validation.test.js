import { normalizeUrl, validateReportField } from "@/lib/validation";

import validationCases from "../../server/testdata/validation-cases.json";

describe("the validation table that the server also passes", () => {
  it.each(validationCases)(
    "gives $expectedCode for $field $value",
    ({ field, value, suffix = "", suffixCount = 0, expectedCode }) => {
      expect(validateReportField(field, value + suffix.repeat(suffixCount))).toBe(expectedCode);
    },
  );

  it.each(validationCases.filter(({ field, expectedValue }) => field === "url" && expectedValue))(
    "normalizes $value",
    ({ value, expectedValue }) => {
      expect(normalizeUrl(value)).toBe(expectedValue);
    },
  );
});

describe("text copied with invisible marks around it", () => {
  it("is a valid address", () => {
    expect(validateReportField("email", "\u202areader@mail.example\u202c")).toBeNull();
  });

  it("gives the link without them", () => {
    expect(normalizeUrl("\u2066news.example/a\u200b ")).toBe("https://news.example/a");
  });
});
