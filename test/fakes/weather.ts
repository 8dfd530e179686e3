import type { WeatherClient } from '../../server/weather/client';
import type { Point } from '../../src/lib/map/point';

/** Invents a winter that is colder to the north, and keeps the cells that it was asked for. */
export function fakeWeather(): WeatherClient & { asked: Point[] } {
  const asked: Point[] = [];
  return {
    asked,
    async read(cell) {
      asked.push(cell);
      const tempC = Math.round(20 * Math.tanh((37.8 - Math.abs(cell.lat)) / 2));
      return { tempC, condition: tempC < 0 ? 'snow' : 'clear' };
    },
  };
}
