/** True for http and https only, so that an address from the server can start nothing else. */
export function isWebAddress(address: string): boolean {
  return /^https?:\/\/[^\s/]\S*$/i.test(address);
}
