import type { Attachment, FileRef } from '@emberseal/domain/media/model';

import type { Source } from '../source';

export type Picture = PDFKit.OpenedImage;

const isPrintable = ({ type }: FileRef) => type === 'image/jpeg' || type === 'image/png';

/** The pictures of one PDF. Each is stored in it once, and its bytes are let go when it is drawn. */
export class Pictures {
  /** The hashes of those that could not be had. */
  readonly lacking = new Set<string>();
  private readonly opened = new Map<string, Promise<Picture | null>>();

  constructor(
    private readonly doc: PDFKit.PDFDocument,
    private readonly source: Source,
  ) {}

  async open(file: FileRef, scope = this.source.site.id): Promise<Picture | null> {
    const opening = this.opened.get(file.hash) ?? this.read(file, scope);
    this.opened.set(file.hash, opening);
    const picture = await opening;
    if (!picture) this.lacking.add(file.hash);
    return picture;
  }

  /** The viewing copy or, failing that, the thumbnail, which every device holds. */
  async photo({ view, original, thumbnail }: Attachment, scope?: string) {
    const full = await this.open(view ?? original, scope);
    const small = !full && thumbnail ? await this.read(thumbnail, scope) : null;
    return { picture: full ?? small, small: small !== null };
  }

  /** Any failure is met again by whoever asks for the photo. */
  fetchEarly({ view, original }: Attachment): void {
    this.open(view ?? original).catch(() => undefined);
  }

  private async read(file: FileRef, scope = this.source.site.id): Promise<Picture | null> {
    const readable = isPrintable(file) ? await this.source.open(scope, file) : null;
    const bytes = await readable?.read();
    try {
      return bytes ? this.doc.openImage(bytes) : null;
    } catch {
      // One damaged picture is declared as lacking, rather than costing the whole report.
      return null;
    }
  }
}
