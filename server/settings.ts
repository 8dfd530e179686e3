/** The server's settings, read from the environment. docs/server.md explains each. */
import express from 'express';
import * as v from 'valibot';

import { appLinkSettings } from './app-links/settings';

/** An address that begins with `scheme`. Readers differ on a backslash before the path. */
function addressSchema(scheme: RegExp, rule: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(
      (text) => scheme.test(text) && URL.canParse(text) && !/^\w+:[/\s]*[^/?#]*\\/.test(text),
      rule
    ),
    v.transform((text) => text.replace(/[\t\n\r]/g, ''))
  );
}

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

export const settingsSchema = v.object({
  DATABASE_URL: v.pipe(
    v.string(),
    v.regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// address')
  ),
  SMTP_URL: addressSchema(/^smtps?:/i, 'must be an smtp:// or smtps:// address'),
  MAIL_FROM: v.pipe(
    v.string(),
    v.regex(/^([^<>\n]*<[^\s@]+@[^\s@]+>|[^\s@<]+@[^\s@>]+)$/, 'must be a mail address')
  ),
  AUTH_SECRET: v.pipe(
    v.string(),
    v.minCodePoints(32, 'must be at least 32 characters (openssl rand -hex 32)')
  ),
  PUBLIC_URL: v.pipe(
    v.string(),
    v.check(isPublicOrigin, 'must be an https:// address with no path'),
    v.transform((address) => new URL(address).origin)
  ),
  PORT: v.message(
    v.pipe(v.string(), v.toNumber(), v.integer(), v.minValue(0), v.maxValue(65535)),
    PORT_RULE
  ),
  HOST: v.optional(v.string(), '127.0.0.1'),
  TRUST_PROXY: v.optional(
    v.pipe(v.string(), v.check(isProxyList, 'must list addresses or subnets, such as 10.0.0.0/8')),
    'loopback'
  ),
  WEATHER_URL: v.optional(addressSchema(/^https?:\/\//i, 'must be an http(s):// address')),
  ...appLinkSettings,
});
export type Settings = v.InferOutput<typeof settingsSchema>;

/** Throws one error that names every setting that is missing or wrong, and none of their values. */
export function readSettings<Read>(
  schema: v.GenericSchema<unknown, Read>,
  environment: Record<string, string | undefined>
): Read {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined])
  );
  const result = v.safeParse(schema, given, { abortPipeEarly: true });
  if (result.success) return result.output;
  const problems = result.issues.map(({ path, message }) => {
    const name = String(path?.[0].key);
    return `${name} ${given[name] ? message : 'is missing'}`;
  });
  throw new Error(problems.join('\n'));
}
