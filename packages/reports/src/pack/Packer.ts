import { bytesToHex } from '@noble/hashes/utils.js';

import { chunksOf, type Content } from '@emberseal/domain/media/chunks';
import { partsOf } from '@emberseal/domain/media/contentHash';
import { EXTENSIONS } from '@emberseal/domain/media/fileTypes';
import type { Attachment, FileRef } from '@emberseal/domain/media/model';
import { safeFileName } from '@emberseal/domain/media/safeFileName';

import { Chunks } from '../chunks';
import type { Source } from '../source';
import { distinctNames } from '../wording';
import type { ZipEntry } from '../zip/zipStream';
import { MANIFEST, MANIFEST_HASH, manifestHashLine, PART_BYTES } from './format';
import type { Manifest } from './Manifest';

const encoder = new TextEncoder();

const jsonBytes = (value: unknown) => encoder.encode(JSON.stringify(value, null, 1));

/** Names and hashes the files of one volume as they stream past, and ends with their manifest. */
export class Packer {
  readonly absent: Manifest['absent'] = [];
  private readonly files: Manifest['files'] = [];
  private readonly distinct = distinctNames();
  /** By hash. Null for one that could not be had. */
  private readonly originals = new Map<string, string | null>();

  constructor(private readonly source: Source) {}

  /** `folder` ends in a slash. A name is users' text, and can never lead out of its folder. */
  pathFor(folder: string, name: string, ending: string): string {
    const stem = safeFileName(`${name}.${ending}`).slice(0, -ending.length - 1);
    return this.distinct(folder + stem, `.${ending}`);
  }

  entry(path: string, content: Content, original?: FileRef): ZipEntry {
    const listed: Manifest['files'][number] = { path, bytes: 0, sha256: [], original };
    this.files.push(listed);
    return { path, content: this.hashing(listed, content) };
  }

  text = (path: string, text: string) => this.entry(path, encoder.encode(text));

  json = (path: string, value: unknown) => this.entry(path, jsonBytes(value));

  /** Each original, and its marked-up copy. Content that the volume has already is not repeated. */
  async *media(folder: string, attachments: readonly Attachment[], scope = this.source.site.id) {
    const wanted = attachments.flatMap(({ name, original, markup }) => {
      const stem = name.replace(/\.\w{2,4}$/, '');
      const marked = markup ? [{ stem: `${stem} marked up`, file: markup.flattened }] : [];
      return [{ stem, file: original }, ...marked];
    });
    for (const { stem, file } of wanted) {
      if (this.originals.has(file.hash)) continue;
      const path = this.pathFor(folder, stem, EXTENSIONS[file.type]);
      const readable = await this.source.open(scope, file);
      this.originals.set(file.hash, readable && path);
      if (readable) yield this.entry(path, partsOf(readable), file);
      else this.absent.push({ path, original: file });
    }
  }

  /** Where these attachments were put. */
  pathsOf(attachments: readonly Attachment[]): string[] {
    const files = attachments.flatMap(({ original, markup }) => [original, markup?.flattened]);
    return [...new Set(files.flatMap((file) => this.originals.get(file?.hash ?? '') ?? []))];
  }

  async *manifest(head: Omit<Manifest, 'files' | 'absent'>): AsyncGenerator<ZipEntry> {
    const content = jsonBytes({ ...head, files: this.files, absent: this.absent });
    const line = manifestHashLine(await this.hashOf(content));
    yield { path: MANIFEST, content };
    yield { path: MANIFEST_HASH, content: encoder.encode(line) };
  }

  private async hashOf(bytes: Uint8Array): Promise<string> {
    return bytesToHex(await this.source.sha256(bytes));
  }

  private async hashOfPart(part: Chunks): Promise<string> {
    await this.source.progress();
    const bytes = part.take();
    await this.source.progress();
    return this.hashOf(bytes);
  }

  private async *hashing(listed: Manifest['files'][number], content: Content) {
    const part = new Chunks();
    for await (const chunk of chunksOf(content)) {
      for (let rest = chunk; rest.length > 0;) {
        const piece = rest.subarray(0, PART_BYTES - part.size);
        part.add(piece);
        rest = rest.subarray(piece.length);
        if (part.size === PART_BYTES) listed.sha256.push(await this.hashOfPart(part));
      }
      listed.bytes += chunk.length;
      yield chunk;
    }
    if (part.size > 0) listed.sha256.push(await this.hashOfPart(part));
  }
}
