/** A file's bytes, whole or as they are made. */
export type Content = Uint8Array | AsyncIterable<Uint8Array>;

export const chunksOf = (content: Content) => ('length' in content ? [content] : content);
