/** Returns `value` without surrounding spaces or a final slash. Throws unless the build may use it. */
export function parseApiUrl(value, { isRelease }) {
  const apiUrl = (value ?? '').trim().replace(/\/+$/, '');
  if (isRelease && !/^https:\/\/\S+$/i.test(apiUrl)) {
    throw new Error(`API_URL must be an https:// URL in a release build, but is '${apiUrl}'`);
  }
  if (!/^https?:\/\/\S+$/i.test(apiUrl)) {
    throw new Error(`API_URL must be an http:// or https:// URL, but is '${apiUrl}'`);
  }
  return apiUrl;
}
