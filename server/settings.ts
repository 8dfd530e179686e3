/** The server's settings, read from the environment. docs/server.md explains each. */
import express from 'express';
import { z } from 'zod';

import { appLinkSettings } from './app-links/settings';

const WEB_PROTOCOL = /^https?$/;

function isPublicOrigin(address: string): boolean {
  const url = URL.parse(address);
  if (!url || url.href !== `${url.origin}/`) return false;
  const local = /^(localhost|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+)$/.test(
    url.hostname
  );
  return url.protocol === 'https:' || (url.protocol === 'http:' && local);
}

function isProxyList(list: string): boolean {
  try {
    express().set('trust proxy', list);
    // Express would read a hop count as an IPv4 address.
    return !/^\d+$/.test(list);
  } catch {
    return false;
  }
}

const PORT_RULE = 'must be a number from 0 to 65535';

export const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// address'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z
    .string()
    .regex(/^([^<>\n]*<[^\s@]+@[^\s@]+>|[^\s@<]+@[^\s@>]+)$/, 'must be a mail address'),
  AUTH_SECRET: z.string().min(32, 'must be at least 32 characters (openssl rand -hex 32)'),
  PUBLIC_URL: z
    .string()
    .refine(isPublicOrigin, 'must be an https:// address with no path')
    .transform((address) => new URL(address).origin),
  PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65535, PORT_RULE),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z
    .string()
    .refine(isProxyList, 'must list addresses or subnets, such as 10.0.0.0/8')
    .default('loopback'),
  WEATHER_URL: z.url({ protocol: WEB_PROTOCOL, error: 'must be an http(s):// address' }).optional(),
  ...appLinkSettings,
});
export type Settings = z.infer<typeof settingsSchema>;

/** Throws one error that names every setting that is missing or wrong, and none of their values. */
export function readSettings<Read>(
  schema: z.ZodType<Read>,
  environment: Record<string, string | undefined>
): Read {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined])
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${given[name] ? message : 'is missing'}`;
  });
  throw new Error(problems.join('\n'));
}
