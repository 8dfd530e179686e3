/** The two files by which iOS and Android learn that this server's links may open the app. */
import { TOKEN_LENGTH } from '../../src/lib/family/token';
import { ApiError } from '../http/errors';
import { Content, route } from '../http/route';

/** A `?` stands for one character, so a link's calendar stays with the calendar app. */
const APP_PATHS = ['/join', '/follow', `/f/${'?'.repeat(TOKEN_LENGTH)}`];

const PUBLIC = { access: 'public' } as const;

const file = (content: unknown): Content =>
  new Content('application/json', JSON.stringify(content), {
    headers: { 'Cache-Control': 'public, max-age=3600' },
  });

export const appLinkRoutes = [
  route('GET /.well-known/apple-app-site-association', PUBLIC, ({ parts }) => {
    const { APP_ID, APPLE_TEAM_ID } = parts.settings;
    if (!APP_ID || !APPLE_TEAM_ID) throw new ApiError('notFound');
    const components = APP_PATHS.map((path) => ({ '/': path }));
    return file({
      applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] },
    });
  }),

  route('GET /.well-known/assetlinks.json', PUBLIC, ({ parts }) => {
    const { APP_ID, ANDROID_CERT_SHA256 } = parts.settings;
    if (!APP_ID || !ANDROID_CERT_SHA256) throw new ApiError('notFound');
    return file([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ]);
  }),
];
