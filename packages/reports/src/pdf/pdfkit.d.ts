// Missing from @types/pdfkit: a picture that is opened once is stored once, however often it is drawn.
declare namespace PDFKit {
  interface OpenedImage {
    width: number;
    height: number;
  }

  namespace Mixins {
    interface PDFImage {
      openImage(source: Uint8Array): OpenedImage;
      image(source: OpenedImage, x: number, y: number, options: ImageOption): this;
    }
  }
}
