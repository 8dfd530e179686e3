/** Listens on the push channel as the app does. */
import { once } from 'node:events';

import { WebSocket } from 'ws';

/** Resolves at the server's first message, or when it closes the socket. */
export async function listen(url: string, hello: unknown) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/push`);
  const messages: { type: string }[] = [];
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  socket.send(typeof hello === 'string' ? hello : JSON.stringify(hello));
  await Promise.race([once(socket, 'message'), closed]);
  return { socket, messages, closed };
}
