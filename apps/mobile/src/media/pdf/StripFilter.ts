import { OPS, Util, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

type Operations = Awaited<ReturnType<PDFPageProxy['getOperatorList']>>;
type Pen = Readonly<{ matrix: number[]; width: number; mitre: number }>;

const SAVES = [OPS.save, OPS.paintFormXObjectBegin, OPS.beginGroup];
const RESTORES = [OPS.restore, OPS.paintFormXObjectEnd, OPS.endGroup];
const INKS = [OPS.setStrokeRGBColor, OPS.setFillRGBColor, OPS.setLineCap, OPS.setLineJoin];
/** A hairline is drawn a pixel wide, and its edge is smoothed. */
const SPARE_PIXELS = 16;

/**
 * Spares pdf.js the lines that lie wholly above or below one strip of a page. A drawing has tens of
 * thousands, each of which costs as much off the canvas as on it. Whatever is in doubt is drawn.
 */
export class StripFilter {
  private pen: Pen;
  private readonly saved: Pen[] = [];
  private clipping = false;
  private annotating = false;
  private skippedTo = -1;

  constructor(
    matrix: number[],
    private readonly height: number,
  ) {
    this.pen = { matrix, width: 1, mitre: 10 };
  }

  /** pdf.js asks about each operation in turn. */
  readonly wants = (index: number, operations: Operations): boolean => {
    if (this.annotating) return true;
    if (index > this.skippedTo && !this.clipping)
      this.skippedTo = this.lastUnseen(index, operations);
    if (index > this.skippedTo) this.follow(index, operations);
    return index > this.skippedTo;
  };

  /** The end of one path that misses the strip, or of a saved state that holds only such paths. */
  private lastUnseen(first: number, { fnArray, argsArray }: Operations): number {
    let { width } = this.pen;
    const misses = (index: number) =>
      fnArray[index] === OPS.constructPath && this.misses(argsArray[index][2], width);
    if (fnArray[first] !== OPS.save) return misses(first) ? first : -1;
    for (let index = first + 1; ; index++) {
      const operation = fnArray[index] ?? 0;
      if (operation === OPS.restore) return index;
      if (operation === OPS.setLineWidth) [width] = argsArray[index];
      else if (!INKS.includes(operation) && !misses(index)) return -1;
    }
  }

  private misses(bounds: Float32Array | null, width: number): boolean {
    if (!bounds) return false;
    const { matrix, mitre } = this.pen;
    const box: [number, number, number, number] = [Infinity, Infinity, -Infinity, -Infinity];
    Util.axialAlignedBoundingBox(bounds, matrix, box);
    const scale = Math.hypot(matrix[1] ?? 0, matrix[3] ?? 0);
    const reach = Math.abs(width) * Math.max(1, mitre) * scale + SPARE_PIXELS;
    return box[1] <= box[3] && (box[3] < -reach || box[1] > this.height + reach);
  }

  private follow(index: number, { fnArray, argsArray }: Operations): void {
    const [operation = 0, given, { pen }] = [fnArray[index], argsArray[index], this];
    if (SAVES.includes(operation)) this.saved.push(pen);
    if (RESTORES.includes(operation)) this.pen = this.saved.pop() ?? pen;
    switch (operation) {
      case OPS.transform:
      case OPS.paintFormXObjectBegin: {
        const matrix = operation === OPS.transform ? given : given[0];
        if (matrix) this.pen = { ...pen, matrix: Util.transform(pen.matrix, matrix) };
        break;
      }
      case OPS.setLineWidth:
        this.pen = { ...pen, width: given[0] };
        break;
      case OPS.setMiterLimit:
        this.pen = { ...pen, mitre: given[0] };
        break;
      case OPS.setGState: {
        const { LW: width = pen.width, ML: mitre = pen.mitre } = Object.fromEntries(given[0]);
        this.pen = { ...pen, width, mitre };
        break;
      }
      case OPS.clip:
      case OPS.eoClip:
      case OPS.constructPath:
        this.clipping = operation !== OPS.constructPath;
        break;
      // These come last, and each places itself afresh.
      case OPS.beginAnnotation:
        this.annotating = true;
    }
  }
}
