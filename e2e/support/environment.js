import fs from "node:fs";
import path from "node:path";

export const projectRoot = path.resolve(__dirname, "../..");
export const outputDirectory = path.join(projectRoot, ".output");

const envFilePath = path.join(projectRoot, ".env");
if (fs.existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}

/** The server on which the tests create and drop their databases. */
export const postgresUrl =
  process.env.DATABASE_URL || "postgres://postgres@localhost:5432/postgres";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function findChromium() {
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : process.env.PATH.split(path.delimiter).flatMap((directory) =>
        CHROMIUM_NAMES.map((name) => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find((candidatePath) => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error("Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its file.");
  }
  return executablePath;
}
