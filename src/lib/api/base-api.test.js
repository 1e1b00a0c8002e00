import { createFakeApi, networkError, problem, reply } from "@tests/support/fake-api";

import { axiosBaseQuery } from "./base-api";
import { createHttpClient } from "./http-client";

function sendRequest(url, handler) {
  const { adapter } = createFakeApi().on(`GET ${url}`, handler);
  const httpClient = createHttpClient({ baseUrl: "https://lakmus.example", adapter });
  const getState = () => ({ staffSession: { token: "secret" } });
  return axiosBaseQuery({ url }, { extra: { httpClient }, getState });
}

describe("axiosBaseQuery", () => {
  it.each([
    ["/staff/queue", { authorization: "Bearer secret" }],
    ["/verdicts", {}],
  ])("sends the token to staff routes only: %s", async (url, expected) => {
    const { data } = await sendRequest(url, ({ headers }) => ({
      authorization: headers.Authorization,
    }));

    expect(data).toEqual(expected);
  });

  it("times out after 15 s", async () => {
    const { data } = await sendRequest("/verdicts", ({ config }) => ({ timeout: config.timeout }));

    expect(data).toEqual({ timeout: 15_000 });
  });

  it.each([
    [
      "a problem",
      problem(404, "not_found"),
      { status: 404, code: "not_found", detail: "not_found" },
    ],
    ["a lost connection", networkError(), { status: null, code: "network_error" }],
    ["a timeout", networkError("timeout"), { status: null, code: "timeout" }],
    ["a proxy's error page", reply(502, "<html>"), { status: 502, code: "unexpected_response" }],
    ["a Wi-Fi sign-in page", reply(200, "<html>"), { status: 200, code: "unexpected_response" }],
  ])("returns a plain error for %s", async (_name, response, expected) => {
    expect(await sendRequest("/verdicts", response)).toEqual({ error: expected });
  });
});
