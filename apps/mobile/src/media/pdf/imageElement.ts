import type { Size } from '@emberseal/domain/plans/model';

/** An image element knows its size from the header, and decodes nothing until it is drawn. */
export async function imageElement(content: Blob): Promise<HTMLImageElement> {
  const [image, src] = [new Image(), URL.createObjectURL(content)];
  await new Promise((onload, onerror) => Object.assign(image, { onload, onerror, src })).finally(
    () => URL.revokeObjectURL(src),
  );
  return image;
}

export async function sizeOfImage(content: Blob): Promise<Size> {
  const { naturalWidth: width, naturalHeight: height } = await imageElement(content);
  return { width, height };
}
