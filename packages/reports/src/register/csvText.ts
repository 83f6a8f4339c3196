import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import type { Steps } from '@emberseal/domain/lists/steps';

const BYTES_A_STEP = 256 * 1024;

function* decoding(bytes: Uint8Array, encoding: string, fatal = false): Steps<string> {
  const decoder = new TextDecoder(encoding, { fatal });
  let [text, rest] = ['', ''];
  for (let start = 0; start < bytes.length; start += BYTES_A_STEP) {
    const stream = start + BYTES_A_STEP < bytes.length;
    const piece = rest + decoder.decode(bytes.subarray(start, start + BYTES_A_STEP), { stream });
    // Its line feed may be in the next piece.
    rest = stream && piece.endsWith('\r') ? '\r' : '';
    text += piece.slice(0, piece.length - rest.length).replace(/\r(?!\n)/g, '\n');
    yield;
  }
  return text;
}

/** A file's text, with a line feed ending each line. What is not Unicode is as Excel saves it. */
export function* csvText(bytes: Uint8Array): Steps<string> {
  const marked = getBOMEncoding(bytes);
  if (marked) return yield* decoding(bytes, marked);
  try {
    return yield* decoding(bytes, 'utf-8', true);
  } catch {
    return yield* decoding(bytes, 'windows-1252');
  }
}
