import { AxiosError } from "axios";

import { addCleanup } from "./cleanups";
import { CATEGORIES } from "./fixtures";

class FakeResponse {
  constructor(fields) {
    Object.assign(this, fields);
  }
}

export function reply(status, data = "") {
  return new FakeResponse({ status, data });
}

export function problem(status, code, fields = {}) {
  return reply(status, { status, code, detail: code, ...fields });
}

/** A request that gets no response. `kind` is "network_error" or "timeout". */
export function networkError(kind = "network_error") {
  const errorCode = kind === "timeout" ? AxiosError.ECONNABORTED : AxiosError.ERR_NETWORK;
  return new FakeResponse({ errorCode });
}

/** Returns the path parameters when `request` matches a route such as "GET /verdicts/:id". */
function matchRoute(route, request) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`);
  const match = pattern.exec(`${request.method} ${request.path}`);
  return match && { ...match.groups };
}

function parseRequest(config) {
  const [path, queryString] = config.url.split("?");
  const definedParams = Object.entries(config.params ?? {}).filter(([, value]) => value != null);
  return {
    method: config.method.toUpperCase(),
    path,
    query: Object.fromEntries([...new URLSearchParams(queryString), ...definedParams]),
    body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
    headers: config.headers.toJSON(),
    config,
  };
}

function settleResponse(result, config) {
  const { status, data, errorCode } = result instanceof FakeResponse ? result : reply(200, result);
  if (errorCode) throw new AxiosError("No response", errorCode, config);
  const response = { status, data: data && JSON.stringify(data), headers: {}, config };
  if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
  return response;
}

/** An axios adapter with handlers by route. A request that no handler matches fails the test. */
export function createFakeApi() {
  const handlers = [];
  const requests = [];
  const unhandledRoutes = [];
  addCleanup(() => expect(unhandledRoutes).toEqual([]));

  const api = {
    /** `handler` is a response or a function of the request. The latest match wins. */
    on(route, handler) {
      handlers.unshift({ route, handler });
      return api;
    },

    getRequests(route) {
      return requests
        .map((request) => ({ ...request, params: matchRoute(route, request) }))
        .filter(({ params }) => params);
    },

    async adapter(config) {
      const request = parseRequest(config);
      requests.push(request);
      const { route, handler } = handlers.find((entry) => matchRoute(entry.route, request)) ?? {};
      if (!route) {
        unhandledRoutes.push(`${request.method} ${request.path}`);
        return settleResponse(problem(404, "not_found"), config);
      }
      const params = matchRoute(route, request);
      const result = typeof handler === "function" ? handler({ ...request, params }) : handler;
      return settleResponse(await result, config);
    },
  };

  const emptyList = { items: [], nextCursor: null };
  return api
    .on("GET /categories", { items: CATEGORIES, nextCursor: null })
    .on("GET /verdicts", emptyList)
    .on("POST /verdicts/matches", emptyList)
    .on("GET /reports/status", emptyList);
}
