/** An image element holds no pixels, which suits a phone: they are decoded as it is drawn. */
export async function imageElement(content: Blob): Promise<HTMLImageElement> {
  const [image, src] = [new Image(), URL.createObjectURL(content)];
  await new Promise((onload, onerror) => Object.assign(image, { onload, onerror, src })).finally(
    () => URL.revokeObjectURL(src),
  );
  return image;
}
