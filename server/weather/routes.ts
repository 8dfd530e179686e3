/** The weather in a cell of 0.1°, from the cache or else from the source. */
import { weatherQuerySchema } from '../../src/lib/api/weather';
import { countUse, networkOf, perHour } from '../http/limits';
import { route } from '../http/route';
import { findWeather, keepWeather } from './queries';

// Only a call that reaches the source counts, since a carrier puts many phones behind one address.
const SOURCE_LIMIT = { ...perHour(300), name: 'weather source' };

export const weatherRoutes = [
  route(
    'GET /weather',
    { access: 'public', query: weatherQuerySchema },
    async ({ db, query: cell, now, parts, request }) => {
      const cellHash = parts.hash(`${cell.lat},${cell.lng}`);
      const cached = await findWeather(db, cellHash, now);
      if (cached) return cached;
      await countUse(parts, SOURCE_LIMIT, networkOf(request.ip));
      return keepWeather(db, cellHash, await parts.weather.read(cell), now);
    }
  ),
];
