/** Every call of the API. docs/api.md describes them. */
import { accountRoutes } from './account/routes';
import { appLinkRoutes } from './app-links/routes';
import { authRoutes } from './auth/routes';
import { blockRoutes } from './blocks/routes';
import { cheerRoutes } from './cheers/routes';
import { dealRoutes } from './deals/routes';
import { familyRoutes } from './family/routes';
import { type Route, route } from './http/route';
import { imageRoutes } from './images/routes';
import { letterRoutes } from './letters/routes';
import { moderationRoutes } from './moderation/routes';
import { noticeRoutes } from './notices/routes';
import { partnerRoutes } from './partner/routes';
import { pointsRoutes } from './points/routes';
import { postRoutes } from './posts/routes';
import { pushRoutes } from './push/routes';
import { scoreRoutes } from './scores/routes';
import { shopRoutes } from './shop/routes';
import { spaceRoutes } from './spaces/routes';
import { weatherRoutes } from './weather/routes';

const health = route('GET /health', { access: 'public' }, async ({ db }) => {
  await db.run('SELECT');
  return { status: 'ok' as const };
});

export const routes: Route[] = [
  health,
  ...postRoutes,
  ...imageRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...partnerRoutes,
  ...cheerRoutes,
  ...letterRoutes,
  ...spaceRoutes,
  ...familyRoutes,
  ...pushRoutes,
  ...noticeRoutes,
  ...blockRoutes,
  ...moderationRoutes,
  ...pointsRoutes,
  ...shopRoutes,
  ...dealRoutes,
  ...weatherRoutes,
  ...scoreRoutes,
  ...appLinkRoutes,
];
