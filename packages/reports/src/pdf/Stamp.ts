import type { Point } from '@emberseal/domain/plans/model';

/** Room for the largest page. */
const BOUNDS = [-100, -100, 1200, 1200];

/** A drawing that a PDF holds once. Pages may show it before it has been drawn. */
export class Stamp {
  private readonly resources: object = {};
  private readonly form: PDFKit.PDFKitReference;

  constructor(private readonly doc: PDFKit.PDFDocument) {
    this.form = doc.ref({
      Type: 'XObject',
      Subtype: 'Form',
      BBox: BOUNDS,
      Resources: this.resources,
    });
  }

  private get name(): string {
    return `S${this.form.id}`;
  }

  /** What `draw` puts about the origin goes into the stamp, in place of the open page. */
  cut(draw: () => void): this {
    const { page } = this.doc;
    const { content } = page;
    page.content = this.form;
    draw();
    page.content = content;
    const { [this.name]: _itself, ...others } = page.xobjects;
    Object.assign(this.resources, { Font: page.fonts, XObject: others });
    this.form.end(undefined);
    return this;
  }

  press({ x, y }: Point, scale = 1): void {
    const { name } = this;
    this.doc.page.xobjects[name] = this.form;
    const matrix = [scale, 0, 0, scale, x, y].map((number) => +number.toFixed(2));
    this.doc.addContent(`q ${matrix.join(' ')} cm /${name} Do Q`);
  }
}
