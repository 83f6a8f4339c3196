import { createServer, type AddressInfo } from 'node:net';

import { assertPortsFree, listen } from '../listening';

test('a busy port is named with what to do, and passes once it is free', async () => {
  const server = createServer();
  const stop = await listen(server, '127.0.0.1', 0);
  const { port } = server.address() as AddressInfo;

  await expect(assertPortsFree('127.0.0.1', [port])).rejects.toThrow(
    `Port ${port} is busy: stop the program`,
  );
  await stop();
  await expect(assertPortsFree('127.0.0.1', [port])).resolves.toBeUndefined();
});
