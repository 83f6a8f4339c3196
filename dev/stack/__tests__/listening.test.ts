import { createServer } from 'node:net';

import { assertPortsFree, listenOnFreePort } from '../listening';

test('a busy port is named with what to do, and passes once it is free', async () => {
  const { port, stop } = await listenOnFreePort(createServer());

  await expect(assertPortsFree('127.0.0.1', [port])).rejects.toThrow(
    `Port ${port} is busy: stop the program`,
  );
  await stop();
  await expect(assertPortsFree('127.0.0.1', [port])).resolves.toBeUndefined();
});
