/** Every call of the API. docs/api.md describes them. */
import { authRoutes } from './auth/routes';
import { type Route, route } from './http/route';
import { pointsRoutes } from './points/routes';

const health = route('GET /health', { access: 'public' }, async ({ db }) => {
  await db.run('SELECT');
  return { status: 'ok' };
});

export const routes: Route[] = [health, ...authRoutes, ...pointsRoutes];
