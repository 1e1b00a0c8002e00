const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const MISSING_IN_HERMES = "Hermes does not implement it, although Node and Chromium do.";

/** Forbids each of `sources` to be imported from `target`. */
function forbidImports(target, sources) {
  return sources.map((from) => ({ target, from }));
}

module.exports = defineConfig([
  globalIgnores([
    "**/.expo/",
    "**/dist/",
    "android/",
    "ios/",
    "coverage/",
    ".output/",
    "server/",
    "src/lib/api/schema.d.ts",
  ]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "./jsconfig.json" } } },
    rules: {
      "no-empty": "error",
      "prefer-const": "error",
      "max-lines": ["error", 400],
    },
  },
  {
    files: ["src/**/*.js"],
    ignores: ["**/*.test.js"],
    rules: {
      "no-console": "error",
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...forbidImports("./src", ["./dev", "./tests", "./e2e"]),
            ...forbidImports("./src/lib", ["./src/hooks", "./src/components", "./src/app"]),
            ...forbidImports("./src/hooks", ["./src/components", "./src/app"]),
            ...forbidImports("./src/components", ["./src/app"]),
          ],
        },
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: MISSING_IN_HERMES },
        { object: "Object", property: "groupBy", message: MISSING_IN_HERMES },
        { object: "Map", property: "groupBy", message: MISSING_IN_HERMES },
        { object: "Intl", property: "RelativeTimeFormat", message: MISSING_IN_HERMES },
        { object: "Intl", property: "ListFormat", message: MISSING_IN_HERMES },
        { object: "Intl", property: "Segmenter", message: MISSING_IN_HERMES },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]",
          message: `Spread the iterator into an array first: this is an iterator helper. ${MISSING_IN_HERMES}`,
        },
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: "The app has no web branch. Pass a stand-in service from dev/preview.",
        },
      ],
    },
  },
  {
    files: ["**/*.config.js", "scripts/**", "e2e/**", "tests/**", "**/*.test.js"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["tests/**", "**/*.test.js"],
    languageOptions: { globals: globals.jest },
  },
  {
    // Playwright names a fixture's callback `use`, which is not React's hook, and needs a `{}` parameter.
    files: ["e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
  },
]);
