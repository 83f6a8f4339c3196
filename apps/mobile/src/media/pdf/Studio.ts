/** What differs between the two places that draw: a phone's web view and a browser's Worker. */
export interface Studio {
  /** A phone or tablet, whose canvases must be small. */
  handheld: boolean;
  decode(image: Blob): Promise<ImageBitmap | HTMLImageElement>;
  /** One that the app's own image views can show. */
  addressOf(jpeg: Blob): Promise<string>;
}
