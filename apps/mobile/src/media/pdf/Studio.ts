import type { Size } from '@emberseal/domain/plans/model';

/** What differs between the two places that draw: a phone's web view and a browser's Worker. */
export interface Studio {
  /** A phone or tablet, whose canvases must be small. */
  handheld: boolean;
  /** Decodes nothing, so that an image which is too large can be refused. */
  sizeOf(image: Blob): Promise<Size>;
  decode(image: Blob): Promise<ImageBitmap | HTMLImageElement>;
  /** One that the app's own image views can show. */
  addressOf(jpeg: Blob): Promise<string>;
}
