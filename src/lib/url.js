const WEB_URL_PATTERN = /^https?:\/\/(?:[^/\\?#]*@)?(?:www\.)?([^/\\?#]+)([^#]*)/i;

export function isWebUrl(url) {
  return WEB_URL_PATTERN.test(url);
}

/** Returns the host without "www." or credentials, or `url` itself when it is not http(s). */
export function getDisplayHost(url) {
  const [, host] = WEB_URL_PATTERN.exec(url) ?? [];
  return host ? host.toLowerCase() : url;
}

/** Returns the display host with the path and query, or `url` itself when it is not http(s). */
export function getDisplayUrl(url) {
  const [, host, path] = WEB_URL_PATTERN.exec(url) ?? [];
  return host ? host.toLowerCase() + path.replace(/\/$/, "") : url;
}
