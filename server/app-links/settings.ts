/** Which builds of the app may open this server's links. */
import * as v from 'valibot';

const FINGERPRINT = /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/;

export const appLinkSettings = {
  APP_ID: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^[a-z][\w-]*(\.[\w-]+)+$/i, 'must be an identifier such as app.majung')
    )
  ),
  APPLE_TEAM_ID: v.optional(
    v.pipe(v.string(), v.regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters and digits'))
  ),
  ANDROID_CERT_SHA256: v.optional(
    v.pipe(
      v.string(),
      v.transform((list) => list.toUpperCase().split(/[\s,]+/)),
      v.check(
        (list) => list.every((each) => FINGERPRINT.test(each)),
        'must list SHA-256 fingerprints, such as 14:6D:E9:…'
      )
    )
  ),
};
