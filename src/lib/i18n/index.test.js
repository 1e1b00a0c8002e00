import { readFileSync } from "node:fs";

import { resources } from "./resources";

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listEntries(tree, prefix = "") {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === "string" ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );
}

function listKeys(language) {
  return listEntries(resources[language].translation).map(([key]) => key);
}

function listBaseKeys(language) {
  return [...new Set(listKeys(language).map((key) => key.replace(PLURAL_SUFFIX, "")))].sort();
}

describe("translations", () => {
  it("have identical keys in both languages", () => {
    expect(listBaseKeys("pl")).toEqual(listBaseKeys("en"));
  });

  it("have every Polish form of each English plural", () => {
    const expectedKeys = listKeys("en")
      .filter((key) => key.endsWith("_one"))
      .flatMap((key) =>
        ["_one", "_few", "_many"].map((suffix) => key.replace(PLURAL_SUFFIX, suffix)),
      );

    expect(listKeys("pl")).toEqual(expect.arrayContaining(expectedKeys));
  });

  it("cannot break a Polish line after a one-letter word", () => {
    expect(resources.pl.translation.verdicts.values.misleading).toBe("Wprowadza w\u00A0błąd");
  });

  it("cover every error code of the API", () => {
    const [, union] = /ErrorCode: ([^;]+);/.exec(readFileSync("src/lib/api/schema.d.ts", "utf8"));
    const expectedCodes = union.match(/\w+/g);

    expect(Object.keys(resources.en.translation.common.errors)).toEqual(
      expect.arrayContaining(expectedCodes),
    );
  });
});

describe("Polish plurals without a native Intl.PluralRules, as on Hermes", () => {
  const NativePluralRules = Intl.PluralRules;
  let translate;

  beforeAll(() => {
    delete Intl.PluralRules;
    jest.resetModules();
    translate = require("./index").i18n.getFixedT("pl");
  });

  afterAll(() => {
    Intl.PluralRules = NativePluralRules;
  });

  it.each([
    [1, "1 werdykt"],
    [2, "2 werdykty"],
    [5, "5 werdyktów"],
    [12, "12 werdyktów"],
    [22, "22 werdykty"],
  ])("inflects %i", (count, expected) => {
    expect(translate("verdicts.search.resultCount", { count })).toBe(expected);
  });
});
