const CODES_BY_AXIOS_CODE = {
  ECONNABORTED: "timeout",
  ETIMEDOUT: "timeout",
  ERR_CANCELED: "canceled",
};

/**
 * Converts an AxiosError to plain data. The AxiosError must not be stored or reported, because its
 * config holds the request body and the bearer token.
 *
 * @returns {import("./schema").components["schemas"]["Problem"] | {status: ?number, code: string}}
 */
export function toApiError(axiosError) {
  const { response } = axiosError;
  if (!response) {
    return { status: null, code: CODES_BY_AXIOS_CODE[axiosError.code] ?? "network_error" };
  }
  if (typeof response.data?.code !== "string") {
    return { status: response.status, code: "unexpected_response" };
  }
  return { ...response.data, status: response.status };
}

export function isConnectionError(error) {
  return error?.code === "network_error" || error?.code === "timeout";
}

export function getErrorMessage(t, error) {
  return t([`common.errors.${error?.code}`, "common.errors.unexpected_response"]);
}
