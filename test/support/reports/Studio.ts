import { buffer } from 'node:stream/consumers';

import sharp from 'sharp';

import { contentHash, readableBytes } from '@emberseal/domain/media/contentHash';
import type { Attachment, FileRef, FileType } from '@emberseal/domain/media/model';
import { makeReport } from '@emberseal/reports/makeReport';
import type { ReportFile, ReportRequest } from '@emberseal/reports/request';
import type { Source } from '@emberseal/reports/source';

import { sha256 } from '../../../dev/media/sha256';
import { tiledDrawing } from '../../../dev/seed/drawing';
import { interFonts } from './fonts';
import { ReportSite } from './ReportSite';

const svg = (width: number, height: number, body: string) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`,
  );

const rooms = Array.from({ length: 12 }, (_, room) => {
  const [x, y] = [100 + 300 * (room % 6), room < 6 ? 70 : 720];
  return `<rect x="${x}" y="${y}" width="300" height="500" fill="none" stroke="#222" stroke-width="7"/>
    <path d="M${x} ${y + 200}h140v-200" fill="none" stroke="#222" stroke-width="2"/>`;
});

export async function collect(files: AsyncIterable<ReportFile>) {
  const made: { name: string; bytes: Buffer }[] = [];
  for await (const { name, content } of files) made.push({ name, bytes: await buffer(content) });
  return made;
}

/** A device's files, drawn by code, and the reports that it makes with them. */
export class Studio {
  readonly files = new Map<string, Uint8Array>();

  readonly keep = async (bytes: Buffer, type: FileType = 'image/jpeg'): Promise<FileRef> => {
    const hash = await contentHash(readableBytes(bytes), type, sha256);
    this.files.set(hash, bytes);
    return { hash, type, bytes: bytes.length };
  };

  async photo(name: string, colour: string): Promise<Attachment> {
    const wall = `<rect width="800" height="600" fill="#B8B3A8"/>
      <rect x="150" y="150" width="500" height="300" fill="${colour}"/>
      <circle cx="320" cy="300" r="85" fill="#6E7679"/><circle cx="520" cy="300" r="40" fill="#B87333"/>`;
    const copy = async (width: number) =>
      this.keep(
        await sharp(svg(800, 600, wall))
          .resize(width)
          .jpeg()
          .toBuffer(),
      );
    return {
      id: name,
      kind: 'photo',
      name: `${name}.jpg`,
      by: { id: 'ann', name: 'Test ann' },
      at: Date.UTC(2027, 0, 7, 12),
      original: await copy(800),
      view: await copy(600),
      thumbnail: await copy(160),
    };
  }

  async site(): Promise<ReportSite> {
    const drawing = await tiledDrawing(svg(2000, 1290, rooms.join('')), this.keep);
    return new ReportSite(drawing, {
      beforePhoto: [await this.photo('before', '#2E2A27')],
      afterPhoto: [await this.photo('after', '#F3F1EA')],
    });
  }

  source(site: ReportSite, given: Partial<Source> = {}): Source {
    return {
      ...site.siteRows(),
      author: 'Test viewer',
      now: site.now,
      appUrl: 'https://emberseal.example',
      sync: { unsentChanges: 0, filesToCome: 0, behind: false },
      fonts: interFonts,
      open: async (_, { hash }) => {
        const bytes = this.files.get(hash);
        return bytes ? readableBytes(bytes) : null;
      },
      sha256,
      progress: async () => {},
      ...given,
    };
  }

  /** The bytes of a report that comes as one file. */
  async make(site: ReportSite, request: ReportRequest, given?: Partial<Source>): Promise<Buffer> {
    const [file, ...more] = await collect(makeReport(this.source(site, given), request));
    if (!file || more.length > 0) throw new Error('The report is not one file.');
    return file.bytes;
  }
}
