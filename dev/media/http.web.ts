import { BlobFile, blobOf } from '@emberseal/mobile/src/media/files/BlobFile';
import type { Http } from './http';

export const http: Http = {
  // Only XMLHttpRequest reports the progress of an upload.
  async upload({ url, headers, signal, onProgress }, file) {
    const body = await blobOf(file);
    signal?.throwIfAborted();
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('PUT', url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded }) => onProgress?.(loaded);
      request.onload = () => resolve(request.status);
      request.onerror = request.onabort = () => reject(new Error('The upload was cut off.'));
      signal?.addEventListener('abort', () => request.abort());
      request.send(body);
    });
  },

  async download({ url, headers, signal, onProgress }) {
    const reply = await fetch(url, { headers, signal });
    if (!reply.ok) throw new Error(`The media store answered ${reply.status}.`);
    let received = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, stream) {
        received += chunk.length;
        onProgress?.(received);
        stream.enqueue(chunk);
      },
    });
    return new BlobFile(await new Response(reply.body?.pipeThrough(counter)).blob());
  },
};
