import type { Size } from '@emberseal/domain/plans/model';

import type { Context } from './canvas';

/** Follows a file's name. */
export const DAMAGED = 'is damaged and cannot be opened.';

/** A page of a PDF, or an image, measured in the pixels at which a plan of it would be stored. */
export interface Page extends Size {
  draw(context: Context, transform: DOMMatrix): Promise<void>;
}

export interface OpenFile {
  pages: number;
  page(number: number): Promise<Page>;
  close(): void;
}

export function turned(page: Page, quarterTurns: number): Page {
  if (quarterTurns === 0) return page;
  const draw: Page['draw'] = (context, transform) =>
    page.draw(context, transform.translate(page.height, 0).rotate(90));
  return turned({ width: page.height, height: page.width, draw }, quarterTurns - 1);
}
