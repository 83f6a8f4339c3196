import { BlobFile } from './BlobFile';

/**
 * A file from IndexedDB. Chromium may end the page ("Bad blob references") when a Blob is built over
 * such a one, as by `slice`. So parts come from a copy, streamed so that it is never on the heap.
 */
export class StoredBlobFile extends BlobFile {
  private copy?: Promise<Blob>;

  override asPart(): Promise<Blob> {
    return (this.copy ??= new Response(this.blob.stream()).blob());
  }
}
