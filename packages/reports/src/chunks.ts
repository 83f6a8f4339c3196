import { MB } from '@emberseal/domain/limits';

/** Gathers small pieces of a file into larger ones. */
export class Chunks {
  private pieces: Uint8Array[] = [];
  size = 0;

  add(piece: Uint8Array): void {
    this.pieces.push(piece);
    this.size += piece.length;
  }

  take(): Uint8Array {
    const whole = new Uint8Array(this.size);
    let offset = 0;
    for (const piece of this.pieces) {
      whole.set(piece, offset);
      offset += piece.length;
    }
    this.pieces = [];
    this.size = 0;
    return whole;
  }
}

const WRITE_BYTES = MB;

/** Each chunk costs a write on a phone and a Blob in a browser, so few and large is quickest. */
export async function* inLargeChunks(pieces: AsyncIterable<Uint8Array>) {
  const chunks = new Chunks();
  for await (const piece of pieces) {
    chunks.add(piece);
    if (chunks.size >= WRITE_BYTES) yield chunks.take();
  }
  yield chunks.take();
}
