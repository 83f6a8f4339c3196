import { MB } from '@emberseal/domain/limits';

import { giveWay } from '../../db/slices';
import type { LocalFile } from '../LocalFile';

const MOST_AT_ONCE = 16 * MB;

/** Chromium fills an `arrayBuffer()` in one task, however large it is. */
async function readInSlices(blob: Blob): Promise<Uint8Array> {
  const bytes = new Uint8Array(blob.size);
  let filled = 0;
  function write(piece: Uint8Array) {
    bytes.set(piece, filled);
    filled += piece.length;
    return giveWay();
  }
  await blob.stream().pipeTo(new WritableStream({ write }));
  return bytes;
}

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
    return part.size > MOST_AT_ONCE ? readInSlices(part) : new Uint8Array(await part.arrayBuffer());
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
