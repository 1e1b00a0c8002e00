import { create as createAxios } from "axios";

const REQUEST_TIMEOUT_MS = 15_000;

/** `adapter` defaults to XHR, the only transport that streams a `{uri}` part from a file. */
export function createHttpClient({ baseUrl, adapter = "xhr" }) {
  return createAxios({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    allowAbsoluteUrls: false,
  });
}
