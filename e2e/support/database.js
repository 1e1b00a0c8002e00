import { execFile } from "node:child_process";
import { randomBytes } from "node:crypto";
import { promisify } from "node:util";
import pg from "pg";

import { postgresUrl } from "./environment";

export async function runQuery(databaseUrl, sql, values) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect().catch((error) => {
    throw new Error("Cannot connect to PostgreSQL. Start it, or set DATABASE_URL.", {
      cause: error,
    });
  });
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a unique name. */
export async function createDatabase() {
  const name = `lakmus_e2e_${randomBytes(8).toString("hex")}`;
  const url = Object.assign(new URL(postgresUrl), { pathname: `/${name}` }).href;
  await runQuery(postgresUrl, `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`);

  return {
    name,
    url,
    query: (sql, values) => runQuery(url, sql, values),
    dump: async () => (await promisify(execFile)("pg_dump", [url], { maxBuffer: Infinity })).stdout,
    drop: () => runQuery(postgresUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
