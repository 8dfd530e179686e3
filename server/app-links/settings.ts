/** Which builds of the app may open this server's links. */
import { z } from 'zod';

const FINGERPRINT = /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/;

export const appLinkSettings = {
  APP_ID: z
    .string()
    .regex(/^[a-z][\w-]*(\.[\w-]+)+$/i, 'must be an identifier such as app.majung')
    .optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters and digits')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.toUpperCase().split(/[\s,]+/))
    .refine(
      (list) => list.every((each) => FINGERPRINT.test(each)),
      'must list SHA-256 fingerprints, such as 14:6D:E9:…'
    )
    .optional(),
};
