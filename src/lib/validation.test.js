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
