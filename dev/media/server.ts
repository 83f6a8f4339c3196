import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync, openAsBlob } from 'node:fs';
import { mkdir, rename, rm, stat } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { admins, contributors, type Permission } from '@emberseal/domain/access/permissions';
import { contentHash } from '@emberseal/domain/media/contentHash';

import { BlobFile } from '@emberseal/mobile/src/media/files/BlobFile';
import { firebaseRights, type RightsOf } from './access';
import { sha256 } from './sha256';

const KEY = /^\/([\w-]+)\/([\w-]+)\/([0-9a-f]{64})$/;

const CORS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Methods', 'GET, PUT, DELETE'],
  ['Access-Control-Allow-Headers', 'Authorization, Content-Type'],
]);

type Handler = (file: string, request: IncomingMessage, reply: ServerResponse) => Promise<unknown>;

// A file that is still on its author's phone is an everyday answer, so it is no error.
const get: Handler = async (file, _request, reply) => {
  reply.setHeader('Cache-Control', 'no-store');
  if (!existsSync(file)) return reply.writeHead(204).end();
  const { size } = await stat(file);
  reply.writeHead(200, { 'Content-Type': 'application/octet-stream', 'Content-Length': size });
  return pipeline(createReadStream(file), reply);
};

const put: Handler = async (file, request, reply) => {
  const part = `${file}.${randomUUID()}`;
  await mkdir(path.dirname(file), { recursive: true });
  try {
    await pipeline(request, createWriteStream(part));
    const received = new BlobFile(await openAsBlob(part));
    const hash = await contentHash(received, request.headers['content-type'] ?? '', sha256);
    if (hash !== path.basename(file)) return reply.writeHead(422).end();
    await rename(part, file);
    return reply.writeHead(201).end();
  } finally {
    await rm(part, { force: true });
  }
};

const remove: Handler = async (file, _request, reply) => {
  await rm(file, { force: true });
  return reply.writeHead(204).end();
};

const METHODS: Record<string, { allow: Permission; handle: Handler }> = {
  GET: { allow: () => true, handle: get },
  PUT: { allow: contributors, handle: put },
  DELETE: { allow: admins, handle: remove },
};

type Options = Readonly<{ directory: string; rightsOf?: RightsOf }>;

/** Keeps files under a directory for those who reach their site. It is not yet listening. */
export function createMediaServer({ directory, rightsOf = firebaseRights }: Options) {
  async function answer(request: IncomingMessage, reply: ServerResponse) {
    reply.setHeaders(CORS);
    if (request.method === 'OPTIONS') return reply.writeHead(204).end();
    const method = METHODS[request.method ?? ''];
    const [, orgId, scope, hash] = KEY.exec(request.url ?? '') ?? [];
    if (!method || !orgId || !scope || !hash) return reply.writeHead(404).end();

    const token = request.headers.authorization?.replace(/^Bearer /, '') ?? '';
    const rights = await rightsOf(token, orgId, scope);
    if (!rights || !method.allow(rights)) return reply.writeHead(403).end();
    return method.handle(path.join(directory, orgId, scope, hash), request, reply);
  }

  // A long video on a slow line outlasts Node's usual five minutes for a request.
  return createServer({ requestTimeout: 0 }, (request, reply) => {
    answer(request, reply).catch((error) => {
      if (!reply.destroyed && !request.errored) console.error(error);
      reply.destroy();
    });
  });
}
