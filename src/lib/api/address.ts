/** The API's address as a build's setting gives it, or null when it is missing or unusable. */
export function apiAddress(setting: string | undefined, allowHttp: boolean): string | null {
  const address = setting?.trim().replace(/\/+$/, '').toLowerCase() ?? '';
  const scheme = /^(https?):\/\/[^\s/?#@]+$/.exec(address)?.[1];
  return scheme === 'https' || (scheme === 'http' && allowHttp) ? address : null;
}
