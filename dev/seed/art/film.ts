import sharp from 'sharp';

import { times } from '../dice';
import type { Kind } from '../work/kinds';
import type { Exhibit, Files } from './Files';
import { expose, keepPhoto, PHOTO_SIZE } from './photos';

const SIZE = { width: 480, height: 360 };
const FRAMES = 30;
const FRAME_MS = 100;

const hex = (digits: string) => Buffer.from(digits, 'hex');
const whole = (value: number, bytes: number) => hex(value.toString(16).padStart(2 * bytes, '0'));

/** One element of a WebM file: its id, its length in four bytes, and its content. */
function element(id: string, ...parts: Buffer[]): Buffer {
  const content = Buffer.concat(parts);
  return Buffer.concat([hex(id), whole(0x1000_0000 + content.length, 4), content]);
}

/** A lossy WebP is one VP8 key frame behind a header, so a silent film needs no video encoder. */
function webmOf(pictures: readonly Buffer[]): Buffer {
  const duration = Buffer.alloc(4);
  duration.writeFloatBE(pictures.length * FRAME_MS);
  const info = element('1549a966', element('2ad7b1', whole(1e6, 3)), element('4489', duration));
  const track = element(
    'ae',
    // Its number, its id and its type, which is video.
    ...['d7', '73c5', '83'].map((id) => element(id, whole(1, 1))),
    element('86', Buffer.from('V_VP8')),
    element('e0', element('b0', whole(SIZE.width, 2)), element('ba', whole(SIZE.height, 2))),
  );
  const blocks = pictures.map((webp, index) => {
    const frame = webp.subarray(webp.indexOf('VP8 ') + 8);
    return element('a3', hex('81'), whole(index * FRAME_MS, 2), hex('80'), frame);
  });
  const cluster = element('1f43b675', element('e7', whole(0, 1)), ...blocks);
  return Buffer.concat([
    element('1a45dfa3', element('4282', Buffer.from('webm'))),
    element('18538067', info, element('1654ae6b', track), cluster),
  ]);
}

/** Three seconds of walking up to a finished seal. */
export async function takeFilm(files: Files, kind: Kind, take: number): Promise<Exhibit> {
  const scene = await expose(kind, take, 'after');
  const pictures = times(FRAMES, (index) => {
    const [left, top] = [8 * index, 6 * index];
    const [width, height] = [PHOTO_SIZE.width - 2 * left, PHOTO_SIZE.height - 2 * top];
    return sharp(scene)
      .extract({ left, top, width, height })
      .resize(SIZE)
      .webp({ effort: 0 })
      .toBuffer();
  });
  return {
    ...(await keepPhoto(files, 'VID_0412.webm', await sharp(scene).resize(SIZE).toBuffer())),
    kind: 'video',
    original: await files.keep(webmOf(await Promise.all(pictures)), 'video/webm'),
    seconds: (FRAMES * FRAME_MS) / 1000,
  };
}
