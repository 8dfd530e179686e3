/** Reads the current weather from a source that speaks Open-Meteo's protocol. */
import * as v from 'valibot';

import { type Condition, CONDITIONS, type Weather } from '../../src/lib/api/weather';
import type { Point } from '../../src/lib/map/point';
import { finiteSchema } from '../../src/lib/schemas';
import { ApiError } from '../http/errors';

export type Reading = Omit<Weather, 'fetchedAt'>;

export interface WeatherClient {
  /** Throws `weatherUnavailable` when there is no reading. */
  read(cell: Point): Promise<Reading>;
}

const WMO_CODES: Record<Condition, number[]> = {
  clear: [0, 1],
  cloud: [2, 3],
  fog: [45, 48],
  drizzle: [51, 53, 55, 56, 57],
  rain: [61, 63, 65, 66, 67, 80, 81, 82],
  snow: [71, 73, 75, 77, 85, 86],
  thunder: [95, 96, 97, 98, 99],
};

const answerSchema = v.object({
  current: v.object({
    temperature_2m: v.nullable(v.pipe(v.number(), v.minValue(-100), v.maxValue(100))),
    weather_code: v.nullable(finiteSchema),
  }),
});

const TIMEOUT_MS = 5_000;
const PAUSE_SECONDS = { usual: 60, most: 3_600 };

function toReading(answer: unknown): Reading {
  const { temperature_2m: tempC, weather_code: code } = v.parse(answerSchema, answer).current;
  const condition = CONDITIONS.find((each) => code !== null && WMO_CODES[each].includes(code));
  if (tempC === null && !condition) throw new Error('The weather source has no values');
  return { tempC, condition: condition ?? null };
}

/** With no `baseUrl` there is never a reading. */
export function weatherClient(
  baseUrl: string | undefined,
  clock: () => Date,
  timeoutMs = TIMEOUT_MS
): WeatherClient {
  const underWay = new Map<string, Promise<Reading>>();
  let pausedUntil = 0;

  async function ask(address: string): Promise<Reading> {
    try {
      const response = await fetch(address, { signal: AbortSignal.timeout(timeoutMs) });
      if (response.ok) return toReading(await response.json());
      if (response.status === 429) {
        const seconds = Number(response.headers.get('Retry-After')) || PAUSE_SECONDS.usual;
        pausedUntil = clock().getTime() + Math.min(seconds, PAUSE_SECONDS.most) * 1000;
      }
      await response.body?.cancel();
      throw new Error(`The weather source answered ${response.status}`);
    } catch (cause) {
      throw new ApiError('weatherUnavailable', { cause });
    }
  }

  return {
    async read({ lat, lng }) {
      if (!baseUrl || clock().getTime() < pausedUntil) throw new ApiError('weatherUnavailable');
      const place = `latitude=${lat.toFixed(1)}&longitude=${lng.toFixed(1)}`;
      const address = `${baseUrl.replace(/\/$/, '')}/v1/forecast?${place}&current=temperature_2m,weather_code`;
      // Callers who want the same cell at once share one request.
      const reading = underWay.get(place) ?? ask(address).finally(() => underWay.delete(place));
      underWay.set(place, reading);
      return reading;
    },
  };
}
