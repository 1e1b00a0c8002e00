import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { runQuery } from "./database";
import { postgresUrl, projectRoot } from "./environment";

/** Builds the servers and the preview once, and passes their locations to the workers. */
export default async function setUpRun() {
  await runQuery(postgresUrl, "SELECT 1");

  const buildDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "lakmus-e2e-"));
  process.on("exit", () => fs.rmSync(buildDirectory, { recursive: true, force: true }));

  process.env.LAKMUS_BINARY = buildBinary("server/cmd/lakmus", path.join(buildDirectory, "lakmus"));
  process.env.DEV_SERVER_BINARY = buildBinary(
    "dev/server",
    path.join(buildDirectory, "dev-server"),
  );

  process.env.PREVIEW_DIRECTORY = path.resolve(
    process.env.PREVIEW_DIRECTORY || path.join(buildDirectory, "preview"),
  );
  if (fs.existsSync(path.join(process.env.PREVIEW_DIRECTORY, "index.html"))) {
    console.log(`Reusing the preview in ${process.env.PREVIEW_DIRECTORY}`);
  } else {
    exportPreview(process.env.PREVIEW_DIRECTORY);
  }
}

function buildBinary(packageDirectory, binaryPath) {
  execFileSync("go", ["build", "-ldflags=-w", "-o", binaryPath], {
    cwd: path.join(projectRoot, packageDirectory),
    stdio: "inherit",
  });
  return binaryPath;
}

function exportPreview(previewDirectory) {
  console.log("Exporting the preview");
  execFileSync("npx", ["expo", "export", "--platform", "web", "--output-dir", previewDirectory], {
    cwd: path.join(projectRoot, "dev/preview"),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
}
