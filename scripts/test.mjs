import pg from "pg";

import { exitWithError, goModules, loadEnvFile, runCommand } from "./commands.mjs";

async function checkPostgres(connectionString) {
  try {
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
    await client.connect();
    await client.end();
  } catch (error) {
    exitWithError(
      `Cannot connect to PostgreSQL: ${error.message || error.code}\n` +
        "Start it, or set DATABASE_URL to a server on which the tests may create databases.",
    );
  }
}

loadEnvFile();
process.env.DATABASE_URL ||= "postgres://postgres@localhost:5432/postgres";
await checkPostgres(process.env.DATABASE_URL);

for (const directory of goModules) {
  runCommand("go", ["test", "-race", "-count=1", "-timeout=20m", "./..."], { directory });
}
runCommand("npm", ["run", "test:app"]);
runCommand("npm", ["run", "test:e2e"]);
