type Reader = (bytes: Uint8Array) => string;

const singleBytes: Reader = (bytes) =>
  Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');

const bigEndianPairs: Reader = ({ buffer, byteOffset, length }) => {
  const view = new DataView(buffer, byteOffset, length);
  const letterAt = (_: unknown, pair: number) => String.fromCharCode(view.getUint16(2 * pair));
  return Array.from({ length: length >> 1 }, letterAt).join('');
};

const READERS: Partial<Record<string, Reader>> = {
  ascii: singleBytes,
  latin1: singleBytes,
  'utf-16be': bigEndianPairs,
};

/** Expo's decoder knows only UTF-8. A font's tags and names are in these other encodings. */
class WiderDecoder extends TextDecoder {
  private readonly reader: Reader | undefined;

  constructor(label = 'utf-8', options?: TextDecoderOptions) {
    const reader = READERS[label.toLowerCase()];
    super(reader ? 'utf-8' : label, options);
    this.reader = reader;
  }

  override decode(input?: AllowSharedBufferSource, options?: TextDecodeOptions): string {
    if (!this.reader || !input) return super.decode(input, options);
    return this.reader(
      ArrayBuffer.isView(input)
        ? new Uint8Array(input.buffer, input.byteOffset, input.byteLength)
        : new Uint8Array(input),
    );
  }
}

globalThis.TextDecoder = WiderDecoder;
