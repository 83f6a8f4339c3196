import assert from 'node:assert';
import { once } from 'node:events';
import { createServer, type Server, type Socket } from 'node:net';

export type Stop = () => Promise<void>;

export async function listen(server: Server, host: string, port: number): Promise<Stop> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is busy: stop the program that is using it, perhaps an earlier run, and try again.`,
    );
  });
  return async () => {
    const closed = once(server.close(), 'close');
    sockets.forEach((socket) => socket.destroy());
    await closed;
  };
}

export async function listenOnFreePort(server: Server) {
  const stop = await listen(server, '127.0.0.1', 0);
  const address = server.address();
  assert(address && typeof address === 'object');
  return { port: address.port, url: `http://127.0.0.1:${address.port}`, stop };
}

export async function assertPortsFree(host: string, ports: readonly number[]) {
  for (const port of ports) {
    const stop = await listen(createServer(), host, port);
    await stop();
  }
}
