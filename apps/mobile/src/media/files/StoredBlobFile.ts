import { BlobFile } from './BlobFile';

/**
 * A file from IndexedDB. Chromium may end the page when a Blob is built over such a one, as by
 * `slice` (crbug.com/392376370), so parts come from a copy. That streams past the page's memory.
 */
export class StoredBlobFile extends BlobFile {
  private copy?: Promise<Blob>;

  override asPart(): Promise<Blob> {
    return (this.copy ??= new Response(this.blob.stream()).blob());
  }
}
