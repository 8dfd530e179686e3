/** Where the development server and its data are found. */
import { networkInterfaces } from 'node:os';

export const DEV_API_PORT = 3000;
export const DEV_MAIL_PORT = 3001;
export const DEV_DATABASE = 'majung_dev';

/** The addresses at which a phone on the same network reaches this computer. */
export function lanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}
