import type { LocalFile } from '../LocalFile';

/** A browser's file. Its object URL is made only if something asks to show it. */
export class BlobFile implements LocalFile {
  readonly size: number;

  constructor(
    readonly blob: Blob,
    private url?: string,
  ) {
    this.size = blob.size;
  }

  get uri(): string {
    return (this.url ??= URL.createObjectURL(this.blob));
  }

  async read(start?: number, end?: number): Promise<Uint8Array> {
    return new Uint8Array(await this.blob.slice(start, end).arrayBuffer());
  }

  release(): void {
    if (this.url) URL.revokeObjectURL(this.url);
    this.url = undefined;
  }
}

export async function blobOf(content: Uint8Array | LocalFile, type = ''): Promise<Blob> {
  if (content instanceof BlobFile) return new Blob([content.blob], { type });
  const bytes = 'read' in content ? await content.read() : content;
  return new Blob([bytes as Uint8Array<ArrayBuffer>], { type });
}
