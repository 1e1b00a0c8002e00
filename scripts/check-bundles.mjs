// Exports the iOS and Android bundles, and checks their size, their styles and their sources.
import fs from "node:fs";
import path from "node:path";

import { exitWithError, expoEnv, projectRoot, runCommand } from "./commands.mjs";

const PLATFORMS = ["ios", "android"];
const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|scripts|tests)\/|^\/src\/.*\.test\.js$/;

const exportDirectory = path.join(projectRoot, ".output/bundles");
const readJson = (filePath) => JSON.parse(fs.readFileSync(filePath, "utf8"));

function checkBundle(platform, bundlePath) {
  const { size } = fs.statSync(bundlePath);
  const { sources, sourcesContent } = readJson(`${bundlePath}.map`);
  const format = path.extname(bundlePath) === ".hbc" ? "Hermes bytecode" : "JavaScript";
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of ${format}, ${sources.length} modules`);

  // Without this, a change in how Metro writes paths would let any bundle pass.
  if (!sources.includes("/src/entry.js")) {
    exitWithError(`The source map of the ${platform} bundle does not list /src/entry.js.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    exitWithError(
      `The ${platform} bundle holds development code: ${developmentSources.join(", ")}`,
    );
  }
  // NativeWind empties this module whenever another Metro process starts in the same work tree.
  const stylesIndex = sources.findIndex((source) => source.endsWith(`/.cache/${platform}.js`));
  if (!sourcesContent[stylesIndex]) {
    exitWithError(`The ${platform} bundle has no styles. Export it with no other Metro starting.`);
  }
  if (size >= MAX_BUNDLE_BYTES) {
    exitWithError(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
  }
}

// For Linux, the Hermes compiler is published only as an x64 binary.
const canCompileBytecode = process.platform !== "linux" || process.arch === "x64";

runCommand(
  "npx",
  [
    "expo",
    "export",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    "--source-maps",
    "--output-dir",
    exportDirectory,
    ...(canCompileBytecode ? [] : ["--no-bytecode"]),
  ],
  { env: { ...expoEnv, EXPO_PUBLIC_API_URL: "https://lakmus.example" } },
);

const { fileMetadata } = readJson(path.join(exportDirectory, "metadata.json"));
for (const platform of PLATFORMS) {
  checkBundle(platform, path.join(exportDirectory, fileMetadata[platform].bundle));
}
