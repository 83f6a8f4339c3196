import type { MediaStore } from '@emberseal/mobile/src/media/MediaStore';
import type { Http } from './http';

export interface StoreAddress {
  url: string;
  /** The signed-in user's Firebase ID token. */
  token(): Promise<string | undefined>;
}

function expectStatus(status: number, expected: number): void {
  if (status !== expected) throw new Error(`The media store answered ${status}.`);
}

/** The client of server.ts. No success is a plain 200, which a Wi-Fi login page would also give. */
export function httpStore(http: Http, { url, token }: StoreAddress): MediaStore {
  const callTo = async (key: string, headers?: Record<string, string>) => ({
    url: `${url}/${key}`,
    headers: { ...headers, Authorization: `Bearer ${await token()}` },
  });

  return {
    async put(key, file, { type, ...options }) {
      const call = await callTo(key, { 'Content-Type': type });
      expectStatus(await http.upload({ ...call, ...options }, file), 201);
    },
    async get(key, options) {
      const file = await http.download({ ...(await callTo(key)), ...options });
      if (file.size > 0) return file;
      file.release();
      return null;
    },
    async remove(key) {
      const call = await callTo(key);
      expectStatus(
        (await fetch(call.url, { method: 'DELETE', headers: call.headers })).status,
        204,
      );
    },
  };
}
