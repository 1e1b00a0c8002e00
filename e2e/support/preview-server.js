import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import path from "node:path";

const CONTENT_TYPES = {
  ".css": "text/css",
  ".html": "text/html; charset=utf-8",
  ".js": "text/javascript; charset=utf-8",
  ".png": "image/png",
  ".svg": "image/svg+xml",
  ".ttf": "font/ttf",
};

/** Serves an exported preview on a free port. A path that is not a file is a route of the app. */
export async function startPreviewServer(directory) {
  const server = http.createServer((request, response) => {
    const { pathname } = new URL(request.url, "http://localhost");
    const requestedPath = path.join(directory, pathname);
    const isFile = fs.statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    const filePath = isFile ? requestedPath : path.join(directory, "index.html");
    response.setHeader(
      "Content-Type",
      CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream",
    );
    response.end(fs.readFileSync(filePath));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://localhost:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
