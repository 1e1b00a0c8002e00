import { createApi } from "@reduxjs/toolkit/query/react";

import { toApiError } from "./errors";

function getAuthorizationHeaders(url, state) {
  const { token } = state.staffSession;
  return token && url.startsWith("/staff/") ? { Authorization: `Bearer ${token}` } : {};
}

export async function axiosBaseQuery(config, { extra, getState, signal }) {
  try {
    const response = await extra.httpClient.request({
      signal,
      ...config,
      headers: { ...getAuthorizationHeaders(config.url, getState()), ...config.headers },
    });
    // A Wi-Fi sign-in page answers every request with status 200 and HTML.
    if (typeof response.data === "string" && response.data !== "") {
      return { error: { status: response.status, code: "unexpected_response" } };
    }
    return { data: response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
}

/** Each feature injects its endpoints. An endpoint's `query` returns an axios request config. */
export const baseApi = createApi({
  baseQuery: axiosBaseQuery,
  tagTypes: ["Verdict"],
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
