import type { LocalFile } from '../LocalFile';

/** A browser's file. Its object URL is made only if something asks to show it. */
export class BlobFile implements LocalFile {
  readonly size: number;

  constructor(
    protected readonly blob: Blob,
    private url?: string,
  ) {
    this.size = blob.size;
  }

  get uri(): string {
    return (this.url ??= URL.createObjectURL(this.blob));
  }

  /** The content, to slice or to put in another Blob. */
  async asPart(): Promise<Blob> {
    return this.blob;
  }

  async read(start = 0, end = this.size): Promise<Uint8Array> {
    const whole = start === 0 && end >= this.size;
    const part = whole ? this.blob : (await this.asPart()).slice(start, end);
    return new Uint8Array(await part.arrayBuffer());
  }

  release(): void {
    if (this.url) URL.revokeObjectURL(this.url);
    this.url = undefined;
  }
}

export async function blobOf(content: Uint8Array | LocalFile, type = ''): Promise<Blob> {
  if (content instanceof BlobFile) return new Blob([await content.asPart()], { type });
  const bytes = 'read' in content ? await content.read() : content;
  return new Blob([bytes as Uint8Array<ArrayBuffer>], { type });
}
