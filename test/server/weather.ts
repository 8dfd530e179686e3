import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

/** A weather source on loopback, at which it is 3 °C and clear everywhere. */
export async function startWeatherSource(wantedPort = 0) {
  const reading = JSON.stringify({ current: { temperature_2m: 3, weather_code: 0 } });
  const source = createServer((_request, response) => response.end(reading));
  await once(source.listen(wantedPort, '127.0.0.1'), 'listening');
  const { port } = source.address() as AddressInfo;
  return { port, url: `http://127.0.0.1:${port}`, stop: () => once(source.close(), 'close') };
}
